// The reader's only entry point. Load it with import(): its libraries are large.
import { AppError } from '../../errors.js';
import { hasKnownHeader } from './findTable.js';
import { assertFileSize } from './limits.js';
import { readSheets } from './readSheets.js';
import { readTable } from './readTable.js';

const selectSheet = (sheets, sheetName) => {
  if (sheets.length === 1) return sheets[0];
  if (sheetName !== undefined) return sheets.find(({ name }) => name === sheetName);
  const recognizedSheets = sheets.filter(({ rows }) => hasKnownHeader(rows));
  return recognizedSheets.length === 1 ? recognizedSheets[0] : undefined;
};

const createSheetQuestion = (sheets) => ({
  id: 'sheet',
  type: 'sheet',
  options: sheets.map(({ name, rows }) => ({ answer: name, rowCount: rows.length })),
});

/**
 * Reads a CSV, TSV, TXT or xlsx file. The format is detected from `bytes`, a Uint8Array, because
 * exports are often misnamed.
 *
 * Resolves to `{ fileName, questions }` while something is ambiguous: call again with
 * `answers[question.id]` added for each question. Otherwise resolves to `{ fileName, kind, rows,
 * unreadableRows, skippedRows, columns, fileColumns, sheetName, otherSheetNames }`, in which every
 * non-empty row except the header is in exactly one of the three lists.
 *
 * Rejects with an AppError if the file as a whole cannot be read.
 */
export const readImportFile = async ({ bytes, fileName }, answers = {}) => {
  assertFileSize(bytes.length);
  const sheets = (await readSheets(bytes)).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new AppError('importFileEmpty');

  const sheet = selectSheet(sheets, answers.sheet);
  if (!sheet) return { fileName, questions: [createSheetQuestion(sheets)] };

  const table = readTable(sheet.rows, answers);
  if (table.questions) return { fileName, questions: table.questions };
  const otherSheetNames = sheets.filter((other) => other !== sheet).map(({ name }) => name);
  return { fileName, ...table, sheetName: sheet.name, otherSheetNames };
};
