import { error as logError } from 'firebase-functions/logger';

import { AppError } from '../../domain/errors.js';

/**
 * Sends `{ to, replyTo?, subject, text, attachments?: [{ filename, contentType, content }] }`,
 * where `content` is a Buffer. Any failure becomes `mailFailed`.
 */
export const sendMail = async ({ mail }, message) => {
  try {
    await mail.send(message);
  } catch (cause) {
    // The mail server's response can quote the recipient, the sign-in code or the signing link.
    const reason = cause.responseCode ? `SMTP status ${cause.responseCode}` : cause.message;
    logError('Sending mail failed', { code: cause.code, reason });
    throw new AppError('mailFailed', {}, { cause });
  }
};
