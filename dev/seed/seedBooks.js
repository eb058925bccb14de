import { BOOKS_COLLECTIONS, normalizeBooks } from '../../domain/collections.js';
import { deriveId } from '../../domain/ids.js';
import { getNextDueDate } from '../../domain/recurring.js';
import { createAccountDocument, getAccountReference } from '../../functions/common/accounts.js';
import { createInitialMetadata } from '../../functions/common/writeMetadata.js';
import { db } from '../firebaseAdmin.js';

const BATCH_SIZE = 500;

// The fields that the server would have written. A record's own values take precedence.
const SERVER_FIELD_FACTORIES = {
  profiles: () => ({ createdAt: new Date().toISOString() }),
  // Distinct instants keep the houses in the order of the list.
  houses: (house, index) => ({ createdAt: new Date(Date.now() + index).toISOString() }),
  contracts: ({ status, startDate }) =>
    status === 'signed' ? { signingMethod: 'paper', signedOn: startDate } : {},
  recurringRules: (rule) => ({ nextDueDate: getNextDueDate(rule) }),
};

/** Writes `records` under their own ids, without validation, as new documents of `userId`. */
export const seedRecords = async (userId, collection, records) => {
  for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
    const batch = db.batch();
    records.slice(startIndex, startIndex + BATCH_SIZE).forEach(({ id, ...fields }, index) =>
      batch.set(db.collection(collection).doc(id), {
        ...createInitialMetadata(userId),
        ...SERVER_FIELD_FACTORIES[collection]?.(fields, index),
        ...fields,
      }),
    );
    await batch.commit();
  }
};

/** Writes the account, the profile and every record of `books`. It stores no files. */
export const seedBooks = async (userId, books) => {
  const { profile, ...recordsByCollection } = normalizeBooks(books);
  const houseIds = recordsByCollection.houses.map((house) => house.id);
  await Promise.all([
    getAccountReference(db, userId).set({ ...createAccountDocument(userId), houseIds }),
    seedRecords(userId, 'profiles', [{ ...profile, id: deriveId('profile', userId) }]),
    ...BOOKS_COLLECTIONS.map((collection) =>
      seedRecords(userId, collection, recordsByCollection[collection]),
    ),
  ]);
};
