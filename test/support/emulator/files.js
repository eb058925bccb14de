import { db } from '../../../dev/firebaseAdmin.js';
import { createMediaStore } from '../../../functions/files/mediaStore.js';

/** Stores each `{ fileKey, bytes, mime }` on the server. */
export const seedFiles = async ({ userId }, files) => {
  for (const { fileKey, bytes, mime } of files) {
    await createMediaStore(db, userId).put(fileKey, bytes, mime);
  }
};
