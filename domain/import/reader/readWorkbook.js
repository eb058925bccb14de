import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { createDay } from '../../days.js';
import { AppError } from '../../errors.js';
import { BYTES_PER_MEGABYTE } from '../../files.js';
import { cleanText, hasValue } from './cells.js';
import { inlineForeignCurrencies } from './currencyFormats.js';
import { assertSheetRowCount } from './limits.js';
import { findHeaderDelimiter, parseDelimitedText } from './parseDelimitedText.js';

// 50,000 rows of Airbnb's 21 columns stay within both limits.
const MAX_UNCOMPRESSED_BYTES = 64 * BYTES_PER_MEGABYTE;
const MAX_GRID_CELL_COUNT = 5_000_000;

const WORKBOOK_PATH = 'xl/workbook.xml';
const XML_PATH = /\.(?:xml|rels)$/;
// Captures the column letters and the row number of a cell that has a value or a formula.
const CELL_ADDRESS = /\sr=["']([A-Z]+)(\d+)["'][^<>]{0,200}>\s*<(?:\w+:)?(?:v|f|is)\b/g;

const extractXmlEntries = (bytes) => {
  let uncompressedBytes = 0;
  // A filter that rejects every entry reads the declared sizes and inflates nothing.
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (XML_PATH.test(name)) uncompressedBytes += originalSize;
      return false;
    },
  });
  if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) throw new AppError('importContentTooLarge');
  return unzipSync(bytes, { filter: ({ name }) => XML_PATH.test(name) });
};

/** Returns 1 for 'A' and 27 for 'AA'. */
const getColumnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

const countGridCells = (xml) => {
  const rowNumbers = new Set();
  let lastRowNumber = 0;
  let lastColumnNumber = 0;
  for (const [, letters, rowNumber] of xml.matchAll(CELL_ADDRESS)) {
    assertSheetRowCount(rowNumbers.add(rowNumber).size);
    lastRowNumber = Math.max(lastRowNumber, Number(rowNumber));
    lastColumnNumber = Math.max(lastColumnNumber, getColumnNumber(letters));
  }
  return lastRowNumber * lastColumnNumber;
};

// read-excel-file allocates the full grid, so one value in a distant cell can exhaust memory.
const assertGridSize = (entries) => {
  const cellCounts = Object.values(entries).map((entry) => countGridCells(strFromU8(entry)));
  if (cellCounts.reduce((sum, count) => sum + count, 0) > MAX_GRID_CELL_COUNT) {
    throw new AppError('importContentTooLarge');
  }
};

const convertValue = (value) => {
  if (typeof value === 'number') return value;
  if (value instanceof Date) {
    return createDay(value.getUTCFullYear(), value.getUTCMonth() + 1, value.getUTCDate());
  }
  return cleanText(String(value ?? ''));
};

const convertRows = (grid) => {
  // A workbook that was saved from a CSV file can have each whole line in its first column.
  const text = grid[0]?.length === 1 ? grid.map(([value]) => value).join('\n') : '';
  if (findHeaderDelimiter(text)) return parseDelimitedText(text);
  return grid
    .map((values, index) => ({ line: index + 1, cells: values.map(convertValue) }))
    .filter(({ cells }) => cells.some(hasValue));
};

// A chart sheet has no `data`.
const convertSheet = ({ sheet, data = [] }) => ({ name: sheet, rows: convertRows(data) });

/** Resolves to the sheets of an xlsx file as `{ name, rows }`, without their empty rows. */
export const readWorkbook = async (bytes) => {
  try {
    const entries = extractXmlEntries(bytes);
    if (!entries[WORKBOOK_PATH]) throw new AppError('importFileUnsupported');
    assertGridSize(entries);
    // read-excel-file inflates large entries in a Worker, which Hermes lacks; stored ones need none.
    const sheets = await readXlsxFile(zipSync(inlineForeignCurrencies(entries), { level: 0 }));
    return sheets.map(convertSheet);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('importFileCorrupt', {}, { cause: error });
  }
};
