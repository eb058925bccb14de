import { createFileKey } from '../../../domain/files.js';
import { createTombstone } from '../../../functions/common/records.js';
import { createMediaStore } from '../../../functions/files/mediaStore.js';
import { buildAttachment, createId } from '../../support/books.js';
import { db, readDocument, seedRecords } from '../../support/emulator.js';

const FILE_SIZE_BYTES = 1000;

export const createList = (length, createItem) =>
  Array.from({ length }, (_, index) => createItem(index));

/** Returns the sorted outcomes of `calls`: 'ok' or the refusal's code. */
export const collectOutcomes = async (calls) =>
  (await Promise.allSettled(calls))
    .map(({ status, reason }) => (status === 'fulfilled' ? 'ok' : (reason.code ?? reason.message)))
    .sort();

export const readStorageBytes = async ({ userId }) =>
  (await readDocument('accounts', userId)).storageBytes;

export const updateDocument = (collection, id, fields) =>
  db.collection(collection).doc(id).update(fields);

/** Deletes a record the way the app does. */
export const tombstoneRecord = async (collection, id, fields) => {
  const tombstone = createTombstone(await readDocument(collection, id));
  await db.doc(`${collection}/${id}`).set({ ...tombstone, ...fields });
};

/** Stores a file of FILE_SIZE_BYTES and returns its key. */
export const storeFile = async ({ userId, houseId }) => {
  const fileKey = createFileKey(houseId, createId());
  await createMediaStore(db, userId).put(fileKey, Buffer.alloc(FILE_SIZE_BYTES), 'image/jpeg');
  return fileKey;
};

export const attachFile = async ({ userId }, owner, ownerType = 'expense') => {
  const fileKey = await storeFile({ userId, houseId: owner.houseId });
  const attachment = buildAttachment(owner, { ownerType, fileKey });
  await seedRecords(userId, 'attachments', [attachment]);
  return attachment;
};
