import { listUploadsOf } from '../sync/attachmentEntries';

/** The choices for an outbox entry that the server refused. */
export const createFailedEntryService = ({ sync, records }) => {
  const listUploads = (entry) => listUploadsOf(entry, sync.getEngine().outbox.getEntries());

  const discardEntry = (entry) => {
    // After a conflicting edit the record still exists, so its new files are still sent.
    const uploads = entry.failureCode === 'changedElsewhere' ? [] : listUploads(entry);
    return sync.getEngine().discardEntries([entry, ...uploads]);
  };

  return {
    discardEntry,

    /** Queues the entry again, on top of the server's current version. */
    retryEntry: async (entry) => {
      const { collection, id, houseId, fields } = entry;
      await sync.commit([
        { collection, record: { ...fields, id, houseId }, isDelete: fields === null },
      ]);
      await sync.getEngine().outbox.remove([entry]);
    },

    /** Saves the entry and its queued files as a new record in `houseId`. */
    moveEntry: async (entry, houseId) => {
      const queuedFiles = listUploads(entry).map((upload) => upload.fields);
      await sync.commit(
        await records.createCopyChanges(
          entry.collection,
          { ...entry.fields, houseId },
          queuedFiles,
        ),
      );
      await discardEntry(entry);
    },
  };
};
