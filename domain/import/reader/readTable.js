import { AppError } from '../../errors.js';
import { getRowText } from './cells.js';
import { classifyRows } from './classifyRows.js';
import { isStayTable, listMissingManualRoles, listMissingRoles } from './columnRoles.js';
import { describeColumns, findTable } from './findTable.js';
import { assertDataRowCount } from './limits.js';
import { createStayReader } from './stayReader.js';
import { createTransactionReader } from './transactionReader.js';

const MIN_COLUMN_COUNT = 2;

const createColumnsQuestion = (table, missingRoles) => {
  const description = describeColumns(table);
  if (description.fileColumns.length < MIN_COLUMN_COUNT) throw new AppError('importNoTable');
  return { id: 'columns', type: 'columns', missingRoles, ...description };
};

const collectOutcomes = (table, getOutcome) => {
  const describeRow = (row, code) => ({ line: row.line, code, text: getRowText(row) });
  const rows = [];
  const unreadableRows = [];
  const skippedRows = table.titleRows.map((row) => describeRow(row, 'title'));
  for (const row of table.rows) {
    const { record, skipCode, errorCode, value } = getOutcome(row);
    if (record) rows.push(record);
    else if (skipCode) skippedRows.push(describeRow(row, skipCode));
    else unreadableRows.push({ ...describeRow(row, errorCode), value });
  }
  return { rows, unreadableRows, skippedRows };
};

/** Reads the non-empty rows of one sheet. Returns `{ questions }` or the table's contents. */
export const readTable = (sheetRows, answers) => {
  const table = findTable(sheetRows, answers.columns);

  const missingRoles = answers.columns
    ? listMissingManualRoles(table.columns)
    : listMissingRoles(table.columns);
  if (missingRoles.length > 0) return { questions: [createColumnsQuestion(table, missingRoles)] };

  const outcomes = classifyRows(table);
  const dataTable = { ...table, rows: table.rows.filter((row) => !outcomes.has(row)) };
  assertDataRowCount(dataTable.rows.length);
  const createReader = isStayTable(table.columns) ? createStayReader : createTransactionReader;
  const { questions, kind, readRow } = createReader(dataTable, answers);
  if (questions) return { questions };

  return {
    kind,
    ...collectOutcomes(table, (row) => outcomes.get(row) ?? readRow(row)),
    ...describeColumns(table),
  };
};
