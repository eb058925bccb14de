import { createHash } from 'node:crypto';

/** Returns the SHA-256 of a string or bytes, in hexadecimal. */
export const computeSha256 = (data) => createHash('sha256').update(data).digest('hex');
