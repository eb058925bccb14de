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
    logError('Sending mail failed', { reason: cause.message });
    throw new AppError('mailFailed', {}, { cause });
  }
};
