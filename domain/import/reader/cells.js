// A row is `{ line, cells, delimiter? }`. A cell is a cleaned string or, in a workbook, a number.

const NEEDS_CLEANING = /[^ -~\u00a1-\u00ff]| {2}/;
const ZERO_WIDTH_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;

/** Returns `text` on one line, trimmed, in Unicode NFC and without invisible characters. */
export const cleanText = (text) => {
  if (!NEEDS_CLEANING.test(text)) return text.trim();
  return text
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .normalize('NFC')
    .trim();
};

/** Returns '' if `columnIndex` is undefined or past the end of `row`. */
export const getCell = (row, columnIndex) =>
  columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');

export const getCellText = (row, columnIndex) => String(getCell(row, columnIndex));

export const hasValue = (cell) => cell !== '';

export const getRowText = (row) => row.cells.filter(hasValue).join(' · ');
