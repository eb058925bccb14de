import { z } from 'zod/v3';

import { convertToRestoredContract } from '../../domain/backup/restoredRecords.js';
import { AppError } from '../../domain/errors.js';
import { createFileKey } from '../../domain/files.js';
import { BACKUP_RECORD_SCHEMAS, getParentReference } from '../../domain/schemas/backup.js';
import { loadAccountWithHouse } from '../common/accounts.js';
import { parseInput } from '../common/defineCallable.js';
import { isLiveRecord, loadOwnedRecord } from '../common/records.js';
import { createInitialMetadata } from '../common/writeMetadata.js';
import { getFileReference } from '../files/fileReferences.js';

const readSnapshots = ({ transaction }, references) =>
  references.length > 0 ? transaction.getAll(...references) : [];

const assertRestoreInProgress = async (scope, houseId) => {
  await loadAccountWithHouse(scope, houseId);
  const { record: house } = await loadOwnedRecord(scope, 'houses', houseId);
  if (!house.isRestoring) throw new AppError('restoreFinished');
};

/** An existing document, edited or a tombstone, was written by an earlier attempt and stays. */
const omitExistingRecords = async (scope, collection, records) => {
  const references = records.map(({ id }) => scope.db.collection(collection).doc(id));
  const snapshots = await readSnapshots(scope, references);
  const isIdUsedInOtherHouse = ({ houseId }, index) =>
    snapshots[index].exists && snapshots[index].get('houseId') !== houseId;
  if (records.some(isIdUsedInOtherHouse)) throw new AppError('notFound');
  return records.filter((record, index) => !snapshots[index].exists);
};

/** Between two attempts, a parent can be deleted, or sent for signing, which locks its files. */
const omitRecordsWithoutParent = async (scope, collection, records) => {
  const parentReferences = records.map(getParentReference).filter(Boolean);
  if (parentReferences.length === 0) return records;
  const parents = await readSnapshots(
    scope,
    parentReferences.map((parent) => scope.db.collection(parent.collection).doc(parent.id)),
  );
  return records.filter(({ houseId }, index) => {
    const parent = parents[index];
    const isLocked = collection === 'attachments' && Boolean(parent.get('pdfKey'));
    return isLiveRecord(parent) && parent.get('houseId') === houseId && !isLocked;
  });
};

const assertFilesUploaded = async (scope, attachments) => {
  const files = await readSnapshots(
    scope,
    attachments.map(({ houseId, id }) => getFileReference(scope.db, createFileKey(houseId, id))),
  );
  const isUploaded = ({ fileKey, mime, sizeBytes }, index) =>
    files[index].id === fileKey &&
    files[index].get('isReady') &&
    files[index].get('mime') === mime &&
    files[index].get('sizeBytes') === sizeBytes;
  if (!attachments.every(isUploaded)) throw new AppError('fileMissing');
};

/** Creates those of `input.records` that do not exist yet, in a house that is being restored. */
export const restoreRecords = async (scope, input) => {
  const { houseId, collection } = input;
  const records = parseInput(z.array(BACKUP_RECORD_SCHEMAS[collection]), input.records);
  if (records.some((record) => record.houseId !== houseId)) throw new AppError('notFound');
  await assertRestoreInProgress(scope, houseId);

  const missingRecords = await omitExistingRecords(scope, collection, records);
  const newRecords = await omitRecordsWithoutParent(scope, collection, missingRecords);
  if (collection === 'attachments') await assertFilesUploaded(scope, newRecords);

  for (const record of newRecords) {
    const { id, ...fields } =
      collection === 'contracts' ? convertToRestoredContract(record) : record;
    scope.transaction.create(scope.db.collection(collection).doc(id), {
      ...fields,
      ...createInitialMetadata(scope.userId),
    });
  }
};
