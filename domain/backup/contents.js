import { HOUSE_RECORD_COLLECTIONS } from '../collections.js';
import { sumFileSizes } from '../files.js';

/** Returns `{ recordCount, fileCount, sizeBytes }` of one house, or of all without `houseId`. */
export const summarizeContents = (books, houseId) => {
  const listRecords = (collection) =>
    houseId ? books[collection].filter((record) => record.houseId === houseId) : books[collection];
  const attachments = listRecords('attachments');
  const recordCount = HOUSE_RECORD_COLLECTIONS.filter((name) => name !== 'attachments').reduce(
    (total, collection) => total + listRecords(collection).length,
    0,
  );
  return { recordCount, fileCount: attachments.length, sizeBytes: sumFileSizes(attachments) };
};
