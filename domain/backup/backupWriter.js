import { strToU8 } from 'fflate';

import { BOOKS_FILE_FORMAT } from '../schemas/booksFile.js';
import { BOOKS_FILE_NAME, parseBackupBooks } from './backupBooks.js';
import { listFilePaths } from './filePaths.js';
import { createZipWriter } from './zip/zipWriter.js';

// Images and PDFs are already compressed.
const FILE_COMPRESSION_LEVEL = 0;
const BOOKS_COMPRESSION_LEVEL = 1;

/**
 * Starts a backup of `books`. The caller passes each of `files`, with its bytes, to `addFile`, and
 * then calls `end`. Books that a restore would refuse throw before anything is written.
 */
export const createBackupWriter = ({ books, createdAt, labels, writeChunk }) => {
  const { files: writtenFiles, ...backupBooks } = parseBackupBooks(
    { ...books, format: BOOKS_FILE_FORMAT, createdAt, files: [] },
    'backupSourceInvalid',
  );
  const zip = createZipWriter(writeChunk, createdAt);

  return {
    files: listFilePaths(backupBooks, labels),

    addFile: (file, bytes) => {
      writtenFiles.push({ ...file, ...zip.addEntry(file.path, bytes, FILE_COMPRESSION_LEVEL) });
    },

    end: () => {
      const json = JSON.stringify({ ...backupBooks, files: writtenFiles }, null, 2);
      zip.addEntry(BOOKS_FILE_NAME, strToU8(json), BOOKS_COMPRESSION_LEVEL);
      zip.end();
    },
  };
};
