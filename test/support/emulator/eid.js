import { requestStandIn } from '../../../dev/standIns/requestStandIn.js';
import { readMail } from './mailbox.js';

/** `behavior` is a key of BEHAVIORS in dev/standIns/eid/behaviors.js. */
export const setEidBehavior = ({ email }, behavior) =>
  requestStandIn('/eid/behaviors', { email, behavior });

/** Submits the stand-in's form. `state` is 'signed' or 'rejected'. Returns the redirect's URL. */
export const answerAtProvider = async (signerUrl, state) => {
  const body = new URLSearchParams({ state });
  const response = await fetch(signerUrl, { method: 'POST', body, redirect: 'manual' });
  return response.headers.get('location');
};

/** Returns the newest link to the Signing page that `email` has received. */
export const readSigningLink = async (email) =>
  (await readMail(email)).flatMap(({ text }) => text.match(/^http\S+$/m) ?? []).at(-1);
