import { requestStandIn } from '../../../dev/standIns/requestStandIn.js';
import { waitUntil } from '../../../dev/waitUntil.js';

/** Returns `[{ to, subject, text, attachments: [{ filename, contentType, base64 }] }]`, oldest first. */
export const readMail = (email) =>
  requestStandIn(`/mailbox/messages?to=${encodeURIComponent(email)}`);

/** Waits until `email` has received `minCount` sign-in codes, and returns the newest. */
export const readSignInCode = (email, { minCount = 1 } = {}) =>
  waitUntil(
    async () => {
      const messages = await readMail(email);
      const codes = messages.flatMap((message) => message.text.match(/^\d{6}$/m) ?? []);
      return codes.length >= minCount && codes.at(-1);
    },
    { description: `sign-in code ${minCount} to ${email}` },
  );

/** Makes the mail port fail, or work again, for one recipient. */
export const setMailRejected = (email, isRejected) =>
  requestStandIn('/mailbox/rejections', { to: email, isRejected });
