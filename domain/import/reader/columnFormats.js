// A column's date order or decimal mark is decided once, from all of its cells.
import { getCell, getCellText } from './cells.js';
import { DECIMAL_MARKS, hasAmbiguousDecimals, parseAmountCell } from './parseAmountCell.js';
import { DATE_ORDERS, isDateCell, parseDateCell } from './parseDateCell.js';

const isValid = (result) => result.errorCode === undefined;

const createCandidate = (format, cells, parseCell) => {
  const results = cells.map((cell) => parseCell(cell, format));
  return { format, results, validCount: results.filter(isValid).length };
};

/** Returns the index of a cell that both candidates parse, to different values, or -1. */
const findConflictIndex = (best, other) =>
  other.results.findIndex((result, index) => {
    const bestResult = best.results[index];
    return isValid(result) && isValid(bestResult) && result.value !== bestResult.value;
  });

const isPlausible = (best, other) =>
  other.validCount === best.validCount ||
  other.results.some((result, index) => isValid(result) && !isValid(best.results[index]));

/** Returns `{ format, resultsByCell }`, or `{ question }` if the format stays ambiguous. */
const resolveColumn = ({ type, formats, parseCell }, { header, rows }, columnIndex, answers) => {
  const id = `${type}:${columnIndex}`;
  const cells = [...new Set(rows.map((row) => getCell(row, columnIndex)))];
  const allowedFormats = formats.includes(answers[id]) ? [answers[id]] : formats;
  const candidates = allowedFormats.map((format) => createCandidate(format, cells, parseCell));
  const maxValidCount = Math.max(...candidates.map(({ validCount }) => validCount));
  const best = candidates.find(({ validCount }) => validCount === maxValidCount);
  const alternatives = candidates.filter(
    (other) => isPlausible(best, other) && findConflictIndex(best, other) !== -1,
  );

  if (alternatives.length === 0) {
    const resultsByCell = new Map(cells.map((cell, index) => [cell, best.results[index]]));
    return { format: best.format, resultsByCell };
  }

  const cell = cells[findConflictIndex(best, alternatives[0])];
  const { line } = rows.find((row) => getCell(row, columnIndex) === cell);
  const options = [best, ...alternatives].map(({ format }) => ({
    answer: format,
    preview: parseCell(cell, format).value,
  }));
  const columnName = getCellText(header, columnIndex);
  return { question: { id, type, columnIndex, columnName, line, value: cell, options } };
};

const DATE_COLUMN = { type: 'dateOrder', formats: DATE_ORDERS, parseCell: parseDateCell };
const AMOUNT_COLUMN = { type: 'decimalMark', formats: DECIMAL_MARKS, parseCell: parseAmountCell };

// A column reader is `{ role, question?, readCell }`. Unless it has a question, `readCell(row)` returns
// `{ value }` or `{ errorCode }`.

export const createDateReader = (table, role, answers) => {
  const columnIndex = table.columns[role];
  const { question, resultsByCell } = resolveColumn(DATE_COLUMN, table, columnIndex, answers);
  const readCell = (row) => {
    const cell = getCell(row, columnIndex);
    const result = resultsByCell.get(cell);
    return !isValid(result) && isDateCell(cell) ? { errorCode: 'dateOrderMismatch' } : result;
  };
  return { role, question, readCell };
};

/** An empty cell has the value null. */
export const createAmountReader = (table, role, answers) => {
  const columnIndex = table.columns[role];
  const column = resolveColumn(AMOUNT_COLUMN, table, columnIndex, answers);
  const readCell = (row) => {
    const cell = getCell(row, columnIndex);
    if (cell === '') return { value: null };
    const result = column.resultsByCell.get(cell);
    const isAmbiguous = isValid(result) && hasAmbiguousDecimals(cell, column.format);
    return isAmbiguous ? { errorCode: 'amountAmbiguous' } : result;
  };
  return { role, question: column.question, readCell };
};

export const listQuestions = (readers) => readers.flatMap(({ question }) => question ?? []);

/** Returns `{ values }` by role, or the first failure as `{ errorCode, value }`. */
export const readValues = (row, readers, columns) => {
  const values = {};
  for (const { role, readCell } of readers) {
    const { value, errorCode } = readCell(row);
    if (errorCode) return { errorCode, value: getCellText(row, columns[role]) };
    values[role] = value;
  }
  return { values };
};
