import { getToday } from '../../domain/days';
import { AppError } from '../../domain/errors';
import { deriveInstanceId } from '../../domain/recurring';
import { selectBooks } from '../store/booksSelectors';
import { splitIntoChunks } from '../utils/splitIntoChunks';
import { startProgressPhase } from './progressPhase';

const FILES_IN_MEMORY = 3;

export const createBackupService = ({ adapters, store, i18n, sync, server, attachments }) => {
  const { clock, filePicker, fileReader, sharing } = adapters;

  // In a browser, the import is a request.
  const loadArchiveModule = () =>
    import('../../domain/backup/archive').catch((cause) => {
      server.assertOnline();
      throw new AppError('unavailable', {}, { cause });
    });

  /** Resolves to whether it succeeded. Unsynced entries need a backup most when it does not. */
  const tryRefreshBooks = async () => {
    try {
      server.assertOnline();
      await sync.refresh();
      return true;
    } catch {
      return false;
    }
  };

  // A backup has no tombstones, so only `lastGenerated` keeps a deleted instance from returning.
  const skipDeletedFirstInstance = (rule) => {
    if (rule.lastGenerated) return rule;
    const instance = { collection: 'expenses', id: deriveInstanceId(rule.id, rule.startDate) };
    const isDeleted = sync.getEngine().getRecord(instance)?.deleted;
    return isDeleted ? { ...rule, lastGenerated: rule.startDate } : rule;
  };

  const getBooksToBackUp = () => {
    const books = selectBooks(store.getState());
    return { ...books, recurringRules: books.recurringRules.map(skipDeletedFirstInstance) };
  };

  const fetchFile = ({ fileKey, path }) =>
    attachments.getBytes({ fileKey }, { shouldCache: false }).catch((cause) => {
      if (cause.code === 'offline') throw cause;
      const code = cause.code === 'fileMissing' ? 'backupSourceMissing' : 'backupDownloadFailed';
      throw new AppError(code, { path }, { cause });
    });

  const writeBackup = async (writeChunk, task) => {
    const { createBackupWriter } = await loadArchiveModule();
    const writer = createBackupWriter({
      books: getBooksToBackUp(),
      createdAt: clock.now().toISOString(),
      labels: i18n.t('backup.pathLabels', { returnObjects: true }),
      writeChunk: (bytes) => {
        try {
          writeChunk(bytes);
        } catch (cause) {
          throw new AppError('deviceStorageFailed', {}, { cause });
        }
      },
    });
    const addProgress = startProgressPhase(task, 'download', writer.files.length);
    for (const files of splitIntoChunks(writer.files, FILES_IN_MEMORY)) {
      const contents = await Promise.all(files.map(fetchFile));
      files.forEach((file, index) => writer.addFile(file, contents[index]));
      addProgress(files.length);
    }
    writer.end();
  };

  return {
    /** Shares one ZIP. `isUpToDate` is false if other devices' changes could not be fetched. */
    shareBackup: async (task = {}) => {
      const isUpToDate = await tryRefreshBooks();
      const name = i18n.t('backup.fileName', { day: getToday(clock) });
      await sharing.shareStreamedFile({ name, mime: 'application/zip' }, (writeChunk) =>
        writeBackup(writeChunk, task),
      );
      return { name, isUpToDate };
    },

    /** Resolves to the picked file, or undefined. ZIPs have several MIME types, so any is allowed. */
    pickBackupFile: async () => (await filePicker.pickFiles())[0],

    openBackup: async (pickedFile) => {
      const { readBackup } = await loadArchiveModule();
      return readBackup({
        sizeBytes: pickedFile.file.size,
        readBytes: (offset, length) => fileReader.readBytes(pickedFile, offset, length),
      });
    },
  };
};
