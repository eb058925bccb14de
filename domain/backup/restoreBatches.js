import { HOUSE_RECORD_COLLECTIONS } from '../collections.js';

export const MAX_RESTORE_BATCH_SIZE = 400;

// A batch of attachments is stored only after all its files are uploaded.
const ATTACHMENT_BATCH_SIZE = 20;

/**
 * Returns `{ houseId, collection, records }` batches in the order of HOUSE_RECORD_COLLECTIONS: a
 * parent precedes its dependents, instances precede the rule that could generate them, and every
 * house has its figures before the first file is uploaded.
 */
export const listRestoreBatches = (backupBooks, houseIds) => {
  const batches = [];
  for (const collection of HOUSE_RECORD_COLLECTIONS) {
    const batchSize = collection === 'attachments' ? ATTACHMENT_BATCH_SIZE : MAX_RESTORE_BATCH_SIZE;
    for (const houseId of houseIds) {
      const records = backupBooks[collection].filter((record) => record.houseId === houseId);
      while (records.length > 0) {
        batches.push({ houseId, collection, records: records.splice(0, batchSize) });
      }
    }
  }
  return batches;
};
