import { db } from '../../../dev/firebaseAdmin.js';
import { convertToRecord, queryOwnedDocuments } from '../../../functions/common/records.js';

/** Returns the document with its `id`, or undefined. */
export const readDocument = async (collection, id) => {
  const snapshot = await db.collection(collection).doc(id).get();
  return snapshot.exists ? convertToRecord(snapshot) : undefined;
};

/** Returns the user's documents in `collection`, without tombstones. */
export const listRecords = async ({ userId }, collection) => {
  const { docs } = await queryOwnedDocuments(db, collection, userId).get();
  return docs.map(convertToRecord).filter((record) => !record.deleted);
};

/** Returns `{ [collection]: count }` for every collection in which some `field` equals `value`. */
export const countDocumentsWith = async (field, value) => {
  const countByCollection = {};
  for (const collection of await db.listCollections()) {
    const { count } = (await collection.where(field, '==', value).count().get()).data();
    if (count > 0) countByCollection[collection.id] = count;
  }
  return countByCollection;
};
