import pLimit from 'p-limit';

import { AppError } from '../../domain/errors';
import { RECORD_SCHEMAS } from '../../domain/schemas/recordSchemas';
import { createBooksView } from './booksView';
import { getRecordKey, isPending } from './outbox';

const MAX_OPERATION_IDS = 8;

const parseFields = (collection, record) => {
  const result = RECORD_SCHEMAS[collection].safeParse(record);
  if (!result.success) throw new AppError('invalidInput', {}, { cause: result.error });
  // Firestore refuses undefined, and the entry must be the same after a restart.
  return JSON.parse(JSON.stringify(result.data));
};

const listRemovedFields = (collection, currentRecord, fields) => {
  if (!currentRecord || !fields) return [];
  const currentFields = RECORD_SCHEMAS[collection].safeParse(currentRecord).data ?? {};
  return Object.keys(currentFields).filter((name) => name in currentRecord && !(name in fields));
};

const createEntry = ({ collection, record, isDelete }, view, operationId) => {
  const latestRecord = view.getRecord({ collection, id: record.id });
  // A record whose create failed has never existed on the server.
  const currentRecord = latestRecord?.syncState === 'failed' ? undefined : latestRecord;
  const fields = isDelete ? null : parseFields(collection, record);
  return {
    operationId,
    operationIds: [...(currentRecord?.operationIds ?? []), operationId].slice(-MAX_OPERATION_IDS),
    collection,
    id: record.id,
    houseId: collection === 'houses' ? record.id : record.houseId,
    baseRevision: currentRecord?.revision ?? 0,
    fields,
    removedFields: listRemovedFields(collection, currentRecord, fields),
  };
};

/** Returns `commit(changes)`, where a change is `{ collection, record, isDelete? }`. */
export const createChangeWriter = ({ cache, outbox, createId }) => {
  const listReplacedFailures = (oldEntries, newEntries) => {
    const changedKeys = new Set(newEntries.map(getRecordKey));
    return oldEntries.filter(
      (entry) =>
        !isPending(entry) &&
        changedKeys.has(getRecordKey(entry)) &&
        !cache.getDocument(entry.collection, entry.id),
    );
  };

  const commit = async (changes) => {
    const oldEntries = outbox.getEntries();
    const view = createBooksView(cache, oldEntries);
    // The last group of a random UUID holds 48 random bits.
    const commitId = createId().slice(-12);
    const newEntries = changes.map((change, index) =>
      createEntry(change, view, `${commitId}-${index}`),
    );
    await outbox.add(newEntries);
    await outbox.remove(listReplacedFailures(oldEntries, newEntries));
  };

  // Each commit takes its base revisions from the result of the one before.
  const runExclusively = pLimit(1);
  return (changes) => runExclusively(commit, changes);
};
