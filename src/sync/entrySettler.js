import { getOwnerKey, getOwnerReference, isUpload } from './attachmentEntries';
import { getRecordKey } from './outbox';

/** The records that must exist for `entry` to be written. */
export const listRequiredRecords = (entry) =>
  isUpload(entry) ? [entry, getOwnerReference(entry.fields)] : [entry];

/** Compares outbox entries with the cache, and removes them or marks them as failed. */
export const createEntrySettler = ({ cache, outbox, files, commit }) => {
  /** After a lost response, the server already has the write, and perhaps later ones on top. */
  const isApplied = (entry) => {
    const document = cache.getDocument(entry.collection, entry.id);
    if (entry.fields === null) {
      return !document || document.deleted || cache.isHouseDeleted(entry.houseId);
    }
    if (!document) return false;
    return entry.baseRevision === 0 || Boolean(document.operationIds?.includes(entry.operationId));
  };

  const getConflictCode = (entry) => {
    if (cache.isHouseDeleted(entry.houseId)) return 'houseDeleted';
    const isDeleted = ({ collection, id }) => cache.getDocument(collection, id)?.deleted;
    if (listRequiredRecords(entry).some(isDeleted)) return 'deletedElsewhere';
    const revision = cache.getDocument(entry.collection, entry.id)?.revision ?? 0;
    return revision === entry.baseRevision ? null : 'changedElsewhere';
  };

  /** Removes entries from the outbox, and their queued files from the device. */
  const discardEntries = async (entries) => {
    await outbox.remove(entries);
    for (const upload of entries.filter(isUpload)) await files.remove(upload.fields.fileKey);
  };

  // This waits for the server, so that a record whose delete is refused keeps its receipts.
  const deleteAttachmentsOf = async (deletions) => {
    if (deletions.length === 0) return;
    const deletedKeys = new Set(deletions.map(getRecordKey));
    await discardEntries(
      outbox.getEntries().filter((entry) => isUpload(entry) && deletedKeys.has(getOwnerKey(entry))),
    );

    // A contract's attachments can be locked, so the server deletes those.
    const attachments = [...cache.getCollection('attachments').documents.values()].filter(
      (attachment) =>
        attachment.ownerType !== 'contract' &&
        deletedKeys.has(getRecordKey(getOwnerReference(attachment))),
    );
    if (attachments.length === 0) return;
    await commit(
      attachments.map((record) => ({ collection: 'attachments', record, isDelete: true })),
    );
  };

  const removeApplied = async (entries) => {
    const applied = entries.filter(isApplied);
    await deleteAttachmentsOf(applied.filter((entry) => entry.fields === null));
    await outbox.remove(applied);
  };

  /** Later edits build on a failed one, so the last of them fails instead. */
  const failEntry = async (entry, failureCode) => {
    const successor = outbox
      .getEntries()
      .find((other) => other.operationIds?.at(-2) === entry.operationId);
    if (successor) {
      await failEntry(successor, failureCode);
      await outbox.remove([entry]);
    } else if (isApplied(entry)) {
      await removeApplied([entry]);
    } else {
      await outbox.markFailed([entry], failureCode);
    }
  };

  return { isApplied, getConflictCode, discardEntries, removeApplied, failEntry };
};
