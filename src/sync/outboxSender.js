import { AppError } from '../../domain/errors';
import { getOwnerKey, isUpload } from './attachmentEntries';
import { listRequiredRecords } from './entrySettler';
import { getRecordKey, isPending } from './outbox';

const MAX_BATCH_SIZE = 200;

// Sending the same request again cannot fix these. Every other error is retried.
const PERMANENT_ERROR_CODES = [
  'permissionDenied',
  'invalidInput',
  'notFound',
  'houseDeleted',
  'storageFull',
  'fileMismatch',
  'fileMissing',
];

const isPermanentError = (error) => PERMANENT_ERROR_CODES.includes(error.code);

const listCollections = (entries) => [...new Set(entries.map((entry) => entry.collection))];

/** Returns the oldest pending entry of each record; later ones depend on its revision. */
const listSendableEntries = (entries) => {
  const firstEntryByRecord = new Map();
  for (const entry of entries.filter(isPending)) {
    if (!firstEntryByRecord.has(getRecordKey(entry)))
      firstEntryByRecord.set(getRecordKey(entry), entry);
  }
  return [...firstEntryByRecord.values()];
};

export const createOutboxSender = ({
  database,
  mediaStore,
  files,
  settler,
  outbox,
  puller,
  userId,
  onUploadProgress,
}) => {
  const { isApplied, getConflictCode, removeApplied, failEntry } = settler;

  const handleRefusal = async (entries, error) => {
    const collections = ['accounts', ...listCollections(entries.flatMap(listRequiredRecords))];
    await Promise.all(collections.map((collection) => puller.verify(collection)));
    const unapplied = entries.filter((entry) => !isApplied(entry));
    await removeApplied(entries);

    const unexplained = [];
    for (const entry of unapplied) {
      const conflictCode = getConflictCode(entry);
      if (conflictCode || entries.length === 1) await failEntry(entry, conflictCode ?? error.code);
      else unexplained.push(entry);
    }
    // One refused write fails its whole batch, so bisect until it is alone.
    const middleIndex = Math.ceil(unexplained.length / 2);
    await sendEntries(unexplained.slice(0, middleIndex));
    await sendEntries(unexplained.slice(middleIndex));
  };

  const uploadFile = async ({ id, fields: { fileKey, mime } }) => {
    const bytes = await files.get(fileKey);
    if (!bytes) throw new AppError('fileMissing');
    try {
      await mediaStore.put(fileKey, bytes, mime, (fraction) =>
        onUploadProgress({ attachmentId: id, fraction }),
      );
    } finally {
      onUploadProgress(null);
    }
  };

  const sendEntries = async (entries) => {
    if (entries.length === 0) return;
    try {
      for (const upload of entries.filter(isUpload)) await uploadFile(upload);
      await database.commitEntries(userId, entries);
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      await handleRefusal(entries, error);
      return;
    }
    // The cache must hold the new versions before the outbox stops showing them.
    await Promise.all(listCollections(entries).map(puller.pull));
    await removeApplied(entries);
  };

  const sendUnlessApplied = async (entries) => {
    const unapplied = entries.filter((entry) => !entry.fields || !isApplied(entry));
    await outbox.remove(entries.filter((entry) => !unapplied.includes(entry)));
    await sendEntries(unapplied);
    return entries.length > 0;
  };

  return {
    /** Sends one batch of records. Returns false when there was nothing to send. */
    sendNextBatch: () =>
      sendUnlessApplied(
        listSendableEntries(outbox.getEntries())
          .filter((entry) => !isUpload(entry))
          .slice(0, MAX_BATCH_SIZE),
      ),

    /** Sends one attachment whose owner is on the server. Returns false when there was none. */
    sendNextUpload: () => {
      const entries = outbox.getEntries();
      const unsyncedKeys = new Set(
        entries.filter((entry) => entry.failureCode !== 'changedElsewhere').map(getRecordKey),
      );
      const uploads = listSendableEntries(entries).filter(
        (entry) => isUpload(entry) && !unsyncedKeys.has(getOwnerKey(entry)),
      );
      return sendUnlessApplied(uploads.slice(0, 1));
    },
  };
};
