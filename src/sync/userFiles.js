import { getFileId, getHouseIdOfFile } from '../../domain/files';
import { isUpload } from './attachmentEntries';
import { readOutboxGroups } from './outbox';
import { throwStorageError } from './throwStorageError';

const MAX_CACHED_BYTES = 200 * 1024 * 1024;

/** One user's files on the device: those queued for upload, and recently opened ones. */
export const createUserFiles = ({ deviceFiles, outboxStorage, userId }) => {
  const prefix = `${userId}_`;

  /** Lists the files that no outbox entry needs, newest first. */
  const listRemovableFiles = async () => {
    const storedFiles = (await deviceFiles.list()).filter(({ name }) => name.startsWith(prefix));
    // The stored outbox includes the entries of other browser tabs.
    const entries = (await readOutboxGroups(outboxStorage)).flatMap(([, group]) => group);
    const queuedKeys = new Set(entries.filter(isUpload).map((entry) => entry.fields.fileKey));
    return storedFiles
      .map((file) => ({ ...file, fileKey: file.name.slice(prefix.length) }))
      .filter(({ fileKey }) => !queuedKeys.has(fileKey))
      .sort((first, second) => second.modifiedAt - first.modifiedAt);
  };

  return {
    put: (fileKey, bytes) => deviceFiles.put(prefix + fileKey, bytes).catch(throwStorageError),
    get: (fileKey) => deviceFiles.get(prefix + fileKey),
    getUri: (fileKey) => deviceFiles.getUri(prefix + fileKey),
    remove: (fileKey) => deviceFiles.remove(prefix + fileKey),

    /** Removes the files of deleted records and houses, and the oldest beyond the size limit. */
    prune: async (cache) => {
      let cachedBytes = 0;
      for (const { name, fileKey, sizeBytes } of await listRemovableFiles()) {
        cachedBytes += sizeBytes;
        const isDeleted =
          cache.isHouseDeleted(getHouseIdOfFile(fileKey)) ||
          cache.getDocument('attachments', getFileId(fileKey))?.deleted;
        if (isDeleted || cachedBytes > MAX_CACHED_BYTES) await deviceFiles.remove(name);
      }
    },

    removeAllButQueued: async () => {
      for (const { name } of await listRemovableFiles()) await deviceFiles.remove(name);
    },
  };
};
