import { defineSecret, defineString } from 'firebase-functions/params';

import { assertHttpsUrl } from '../domain/endpoints.js';

const publicUrl = defineString('PUBLIC_URL', {
  description: 'Base URL of the functions, such as https://europe-west1-PROJECT.cloudfunctions.net',
});
const mailFrom = defineString('MAIL_FROM', { description: 'Sender address of all mail' });
const smtpUrl = defineSecret('SMTP_URL');

export const SECRETS = [smtpUrl];

/** Returns the base of links to HTTP functions, without a trailing slash. */
export const getPublicUrl = () =>
  assertHttpsUrl(publicUrl.name, publicUrl.value()).replace(/\/$/, '');

export const getSmtpSettings = () => ({ url: smtpUrl.value(), from: mailFrom.value() });
