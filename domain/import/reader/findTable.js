import { getCellText, hasValue } from './cells.js';
import { listMissingRoles } from './columnRoles.js';
import { HEADER_SEARCH_ROW_COUNT } from './limits.js';
import { matchColumns } from './matchColumns.js';
import { isAmountCell } from './parseAmountCell.js';
import { isDateCell } from './parseDateCell.js';

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_VALUE_COUNT = 3;
const NO_HEADER = { cells: [] };

export const isKnownHeader = (row) => listMissingRoles(matchColumns(row.cells)).length === 0;

export const hasKnownHeader = (rows) => rows.slice(0, HEADER_SEARCH_ROW_COUNT).some(isKnownHeader);

const isLabelRow = ({ cells }) => cells.filter(hasValue).length >= 2 && !cells.some(isAmountCell);

/** Without known names, the header is the last row of labels before the first date, or -1. */
const findHeaderIndex = (rows) => {
  const knownIndex = rows.findIndex(isKnownHeader);
  if (knownIndex !== -1) return knownIndex;
  const datedIndex = rows.findIndex(({ cells }) => cells.some(isDateCell));
  if (datedIndex === -1) return rows.findIndex(isLabelRow);
  return rows.slice(0, datedIndex).map(isLabelRow).lastIndexOf(true);
};

/** Splits a sheet at its header. `mappedColumns`, if given, replaces the columns found by name. */
export const findTable = (sheetRows, mappedColumns) => {
  const headerIndex = findHeaderIndex(sheetRows.slice(0, HEADER_SEARCH_ROW_COUNT));
  const header = sheetRows[headerIndex] ?? NO_HEADER;
  return {
    titleRows: sheetRows.slice(0, Math.max(headerIndex, 0)),
    header,
    rows: sheetRows.slice(headerIndex + 1),
    columns: mappedColumns ?? matchColumns(header.cells),
  };
};

/** Returns the data that a screen needs to map the table's columns by hand. */
export const describeColumns = ({ header, rows, columns }) => {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(...[header, ...sampleRows].map(({ cells }) => cells.length));
  const fileColumns = Array.from({ length: columnCount }, (_, index) => ({
    index,
    name: getCellText(header, index),
    samples: sampleRows
      .map((row) => getCellText(row, index))
      .filter(hasValue)
      .slice(0, SAMPLE_VALUE_COUNT),
  })).filter(({ name, samples }) => name !== '' || samples.length > 0);
  return { columns, fileColumns };
};
