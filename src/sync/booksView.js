// The books as the user sees them: the cached documents with the outbox applied on top.
import { BOOKS_COLLECTIONS } from '../../domain/collections';
import { COLLECTION_BY_OWNER_TYPE } from '../../domain/schemas/attachment';
import { getOwnerReference, isUpload } from './attachmentEntries';
import { isPending } from './outbox';

// A change in the key's collection can change what these other collections show.
const DEPENDENT_COLLECTIONS = {
  accounts: BOOKS_COLLECTIONS,
  houses: BOOKS_COLLECTIONS,
  contracts: ['attachments', 'signatures', 'tenancyChanges', 'payments'],
  expenses: ['attachments'],
  depreciationItems: ['attachments'],
  attachments: Object.values(COLLECTION_BY_OWNER_TYPE),
};

const applyEntry = (document, entry) => {
  const { id, fields, removedFields, operationIds, baseRevision } = entry;
  const revision = baseRevision + 1;
  if (fields === null) return { id, revision, operationIds, deleted: true };

  const syncState = isPending(entry) ? 'pending' : 'failed';
  const record = { ...document, ...fields, id, revision, operationIds, syncState };
  removedFields.forEach((name) => delete record[name]);
  return record;
};

const buildLocalRecords = (cache, entries) => {
  const localRecords = Object.fromEntries(
    ['profiles', ...BOOKS_COLLECTIONS].map((name) => [name, new Map()]),
  );
  for (const entry of entries.filter(({ collection }) => collection)) {
    const { collection, id } = entry;
    const document = cache.getDocument(collection, id);
    // Where the server has a version of its own, that version stands until the user decides.
    if (isPending(entry) || !document) {
      localRecords[collection].set(
        id,
        applyEntry(localRecords[collection].get(id) ?? document, entry),
      );
    }
  }
  return localRecords;
};

export const createBooksView = (cache, entries) => {
  const localRecords = buildLocalRecords(cache, entries);

  /** Returns the latest known version of a record, which may be a tombstone. */
  const getRecord = ({ collection, id }) =>
    localRecords[collection].get(id) ?? cache.getDocument(collection, id);

  const isLive = (reference) => {
    const record = getRecord(reference);
    return Boolean(record) && !record.deleted;
  };

  const liveHouseIds = new Set(
    [...cache.getCollection('houses').documents.keys()].filter((id) => !cache.isHouseDeleted(id)),
  );

  const isVisible = (collection, record) => {
    if (record.deleted) return false;
    if (collection === 'houses') return liveHouseIds.has(record.id);
    if (record.houseId && !liveHouseIds.has(record.houseId)) return false;
    if (record.contractId) return isLive({ collection: 'contracts', id: record.contractId });
    return collection !== 'attachments' || isLive(getOwnerReference(record));
  };

  // A record is not synced until its files are.
  for (const upload of entries.filter(isUpload).filter(isPending)) {
    const owner = getOwnerReference(upload.fields);
    if (isLive(owner))
      localRecords[owner.collection].set(owner.id, { syncState: 'pending', ...getRecord(owner) });
  }

  const listRecords = (collection) => {
    const local = localRecords[collection];
    const unchanged = [...cache.getCollection(collection).documents.values()].filter(
      ({ id }) => !local.has(id),
    );
    return [...unchanged, ...local.values()].filter((record) => isVisible(collection, record));
  };

  /** Returns the parts of the books that a change in `changedCollections` can affect. */
  const getAffectedBooks = (changedCollections) => {
    const affected = changedCollections.flatMap((name) => [
      name,
      ...(DEPENDENT_COLLECTIONS[name] ?? []),
    ]);
    const books = Object.fromEntries(
      BOOKS_COLLECTIONS.filter((name) => affected.includes(name)).map((name) => [
        name,
        listRecords(name),
      ]),
    );
    if (affected.includes('profiles')) books.profile = listRecords('profiles')[0] ?? null;
    return books;
  };

  return { getRecord, getAffectedBooks };
};
