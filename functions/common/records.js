import { AppError } from '../../domain/errors.js';
import { loadAccountWithHouse } from './accounts.js';
import { createUpdatedAt } from './writeMetadata.js';

const TOMBSTONE_PAGE_SIZE = 200;

export const convertToRecord = (snapshot) => ({ ...snapshot.data(), id: snapshot.id });

export const isLiveRecord = (snapshot) => snapshot.exists && !snapshot.get('deleted');

/** Ids in a client's fields prove no ownership, so every lookup by field starts from this query. */
export const queryOwnedDocuments = (db, collection, userId) =>
  db.collection(collection).where('authUserId', '==', userId);

/**
 * Returns `{ reference, record }`. Throws `notFound` for a missing, deleted or foreign record, and
 * `houseDeleted` while its house is being deleted.
 */
export const loadOwnedRecord = async ({ db, transaction, userId }, collection, id) => {
  const snapshot = await transaction.get(db.collection(collection).doc(id));
  if (!isLiveRecord(snapshot) || snapshot.get('authUserId') !== userId) {
    throw new AppError('notFound');
  }
  const record = convertToRecord(snapshot);
  if (record.houseId) await loadAccountWithHouse({ db, transaction, userId }, record.houseId);
  return { reference: snapshot.ref, record };
};

export const assertRevision = (record, expectedRevision) => {
  if (record.revision !== expectedRevision) throw new AppError('staleRevision');
};

/** Returns the document to `set` in place of `record`. */
export const createTombstone = ({ authUserId, houseId, revision = 0, operationIds = [] }) => ({
  authUserId,
  houseId,
  deleted: true,
  revision: revision + 1,
  operationIds,
  ...createUpdatedAt(),
});

/** `query` must filter on a field that tombstones lack, so that each page leaves its results. */
export const tombstoneMatches = async (query) => {
  const tombstonePage = async (transaction) => {
    const page = await transaction.get(query.limit(TOMBSTONE_PAGE_SIZE));
    page.forEach((snapshot) => transaction.set(snapshot.ref, createTombstone(snapshot.data())));
    return page.size;
  };
  const tombstoneCount = await query.firestore.runTransaction(tombstonePage);
  if (tombstoneCount === TOMBSTONE_PAGE_SIZE) await tombstoneMatches(query);
};
