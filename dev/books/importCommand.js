import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { AppError } from '../../domain/errors.js';
import { readImportFile } from '../../domain/import/reader/readImportFile.js';

const TRANSACTION_FIELDS = ['date', 'text', 'amount'];
const STAY_FIELDS = ['startDate', 'endDate', 'guestName', 'totalPrice', 'fee'];

const REFUSAL_MESSAGES = {
  importFileEmpty: () => 'the file is empty',
  importFileTooLarge: ({ limit }) => `the file is larger than ${limit} MB`,
  importTooManyRows: ({ limit }) => `the file has more than ${limit} rows`,
  importContentTooLarge: () => 'the uncompressed content or the cell range is too large',
  importFileUnsupported: () => 'the format is unsupported; save it as CSV or unencrypted xlsx',
  importFileCorrupt: () => 'the workbook is corrupt',
  importQuoteUnbalanced: ({ line }) => `line ${line} has an unbalanced quotation mark`,
  importNoTable: () => 'no table with delimited columns was found',
};

const formatOptions = (options) => options.map(({ answer }) => answer).join(' or ');

const describeAmbiguity = (subject, { line, value, columnName, options }) =>
  `line ${line}: the ${subject} of "${value}" in column "${columnName}" is ambiguous (${formatOptions(options)})`;

const QUESTION_MESSAGES = {
  sheet: ({ options }) => `the sheet to read is ambiguous (${formatOptions(options)})`,
  columns: ({ missingRoles }) => `the header has no unique column for: ${missingRoles.join(', ')}`,
  dateOrder: (question) => describeAmbiguity('day and month order', question),
  decimalMark: (question) => describeAmbiguity('decimal mark', question),
};

const describeQuestion = (question) => QUESTION_MESSAGES[question.type](question);

const describeUnreadableRow = ({ line, code, value, text }) =>
  `line ${line}: ${code}: "${value || text}"`;

/** Resolves to the rows as JSON and the warnings. Rejects where the app would ask or refuse. */
export const runImportCommand = async (filePath) => {
  const fileName = basename(filePath);
  const bytes = await readFile(filePath);
  const result = await readImportFile({ bytes, fileName }).catch((error) => {
    if (!(error instanceof AppError)) throw error;
    const message = REFUSAL_MESSAGES[error.code](error.details);
    throw new Error(`${fileName}: ${message}`, { cause: error });
  });
  if (result.questions) {
    throw new Error(`${fileName}: ${result.questions.map(describeQuestion).join('; ')}`);
  }

  const fields = result.kind === 'airbnb' ? STAY_FIELDS : TRANSACTION_FIELDS;
  return {
    output: JSON.stringify(result.rows, fields, 2),
    warnings: [
      ...result.unreadableRows.map(describeUnreadableRow),
      ...result.otherSheetNames.map((name) => `sheet "${name}" was not read: no known header`),
    ],
  };
};
