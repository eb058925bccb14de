import { detectAttachmentMime } from '../attachments/fileChecks.js';
import { AppError } from '../errors.js';
import { BYTES_PER_MEGABYTE, STORAGE_QUOTA_BYTES, sumFileSizes } from '../files.js';
import { BOOKS_FILE_FORMAT } from '../schemas/booksFile.js';
import { BOOKS_FILE_NAME, parseBackupBooks } from './backupBooks.js';
import { listRestorableAttachments } from './restorableAttachments.js';
import { hasZipSignature, listZipEntries, readZipEntry } from './zip/zipReader.js';

// About 500,000 records.
const MAX_BOOKS_FILE_BYTES = 200 * BYTES_PER_MEGABYTE;

const readEntries = async (source) => {
  if (!(await hasZipSignature(source))) throw new AppError('backupNotZip');
  const entries = await listZipEntries(source).catch((cause) => {
    throw new AppError('backupCorrupt', {}, { cause });
  });
  if (!entries.every((entry) => entry.isSupported)) throw new AppError('backupZipUnsupported');
  if (sumFileSizes(entries) > STORAGE_QUOTA_BYTES + MAX_BOOKS_FILE_BYTES) {
    throw new AppError('backupTooLarge');
  }
  return entries;
};

// An archive that was zipped again can have a top directory. PowerShell separates with backslashes.
const findBooksEntry = (entries) => {
  const matches = entries.filter(({ name }) => name.split(/[/\\]/).pop() === BOOKS_FILE_NAME);
  if (matches.length === 0) throw new AppError('backupBooksMissing');
  if (matches.length > 1) throw new AppError('backupAmbiguous');
  if (matches[0].sizeBytes > MAX_BOOKS_FILE_BYTES) throw new AppError('backupTooLarge');
  return matches[0];
};

const readJsonEntry = async (source, entry) => {
  try {
    const bytes = await readZipEntry(source, entry);
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new AppError('backupFileCorrupt', { path: BOOKS_FILE_NAME }, { cause });
  }
};

const getFingerprint = ({ sizeBytes, crc32 }) => `${sizeBytes}/${crc32}`;

// Unzipping and zipping can re-encode or normalise a name, so a file is located by its size and
// checksum. The path only decides between entries that share both.
const createEntryFinder = (entries) => {
  const entryByKey = new Map();
  for (const entry of entries) {
    entryByKey.set(getFingerprint(entry), entry);
    entryByKey.set(`${getFingerprint(entry)}/${entry.name}`, entry);
  }
  return (file) =>
    entryByKey.get(`${getFingerprint(file)}/${file.path}`) ?? entryByKey.get(getFingerprint(file));
};

/**
 * Reads and validates a backup's books, and checks that its files are present, without reading
 * them. Resolves to `{ books, readFile(attachment) }`. `books.attachments` includes the lease PDFs.
 */
export const readBackup = async (source) => {
  const entries = await readEntries(source);
  const json = await readJsonEntry(source, findBooksEntry(entries));
  if (json?.format > BOOKS_FILE_FORMAT) throw new AppError('backupFormatNewer');
  const books = parseBackupBooks({ ...json }, 'backupRecordInvalid');
  const attachments = listRestorableAttachments(books);

  const findEntry = createEntryFinder(entries);
  const missingFile = attachments.find((attachment) => !findEntry(attachment));
  if (missingFile) throw new AppError('backupFileMissing', { path: missingFile.path });

  const readFile = async (attachment) => {
    try {
      const bytes = await readZipEntry(source, findEntry(attachment));
      const mime = detectAttachmentMime({ name: '', bytes });
      if (mime !== attachment.mime) throw new Error(`Expected ${attachment.mime}, found ${mime}`);
      return bytes;
    } catch (cause) {
      throw new AppError('backupFileCorrupt', { path: attachment.path }, { cause });
    }
  };

  return { books: { ...books, attachments }, readFile };
};
