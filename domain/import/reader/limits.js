import { AppError } from '../../errors.js';
import { BYTES_PER_MEGABYTE } from '../../files.js';

const MAX_FILE_MEGABYTES = 10;
const MAX_DATA_ROW_COUNT = 50_000;

/** The header must be among this many leading non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export const assertFileSize = (sizeBytes) => {
  if (sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AppError('importFileTooLarge', { limit: MAX_FILE_MEGABYTES });
  }
};

export const assertDataRowCount = (rowCount) => {
  if (rowCount > MAX_DATA_ROW_COUNT) {
    throw new AppError('importTooManyRows', { limit: MAX_DATA_ROW_COUNT });
  }
};

/** Stops a parser early, while `rowCount` still includes the title and header rows. */
export const assertSheetRowCount = (rowCount) =>
  assertDataRowCount(rowCount - HEADER_SEARCH_ROW_COUNT);
