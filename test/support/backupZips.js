import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readBackup } from '../../domain/backup/backupReader.js';
import { createBackupWriter } from '../../domain/backup/backupWriter.js';
import { createFilesOf } from './backupBooks.js';

/** Written by format 1 of the app from buildCompleteBooks. It must never be regenerated. */
export const FORMAT_1_BACKUP_PATH = 'test/fixtures/backups/format-1.zip';

export const BACKUP_CREATED_AT = '2027-01-08T12:00:00.000Z';

const PATH_LABELS = {
  expense: 'Expenses',
  depreciation: 'Depreciation',
  contract: 'Contracts',
  photo: 'Photo',
  lease: 'Lease',
  signedLease: 'Signed lease',
};

/** Returns the bytes of a backup of `books`. */
export const writeBackupZip = (books, files = createFilesOf(books)) => {
  const chunks = [];
  const writer = createBackupWriter({
    books,
    createdAt: BACKUP_CREATED_AT,
    labels: PATH_LABELS,
    writeChunk: (chunk) => chunks.push(chunk),
  });
  const bytesByFileKey = new Map(files.map(({ fileKey, bytes }) => [fileKey, bytes]));
  writer.files.forEach((file) => writer.addFile(file, bytesByFileKey.get(file.fileKey)));
  writer.end();
  return new Uint8Array(Buffer.concat(chunks));
};

export const createZipSource = (zip) => ({
  sizeBytes: zip.length,
  readBytes: async (offset, length) => zip.subarray(offset, offset + length),
});

export const readBackupZip = (zip) => readBackup(createZipSource(zip));

export const extractBooksFile = (zip) => strFromU8(unzipSync(zip)['books.json']);

/** Unzips, lets `editEntries` mutate the `{ [path]: bytes }` object, and zips again. */
export const editZip = (zip, editEntries, zipOptions) => {
  const entries = { ...unzipSync(zip) };
  editEntries(entries);
  return zipSync(entries, zipOptions);
};

export const editBooksFile = (zip, editBooks) =>
  editZip(zip, (entries) => {
    const books = JSON.parse(extractBooksFile(zip));
    editBooks(books);
    entries['books.json'] = strToU8(JSON.stringify(books));
  });

/** Returns a copy of `zip` in which the first byte of `text` is inverted. */
export const corruptByteAt = (zip, text) => {
  const copy = new Uint8Array(zip);
  copy[Buffer.from(zip).indexOf(text)] ^= 0xff;
  return copy;
};
