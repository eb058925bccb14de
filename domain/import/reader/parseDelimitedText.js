import Papa from 'papaparse';

import { AppError } from '../../errors.js';
import { cleanText, hasValue } from './cells.js';
import { assertSheetRowCount, HEADER_SEARCH_ROW_COUNT } from './limits.js';
import { matchColumns } from './matchColumns.js';

const DELIMITERS = [';', '\t', ',', '|'];
const HEADER_SEARCH_LENGTH = 8192;

// Excel's grid, which bounds the empty rows and columns that a saved sheet can contain.
const MAX_LINE_COUNT = 1_048_576;
const MAX_COLUMN_COUNT = 16_384;

// Exports write ="0123" or '0123 to make a spreadsheet keep a value as text.
const TEXT_ESCAPE = /^="(.*)"$|^'([-+=@\d].*)$/;

/**
 * Returns the delimiter that splits a line into the most known column names, or undefined to let
 * Papa Parse guess. Its guess counts fields, so title rows and decimal commas mislead it.
 */
export const findHeaderDelimiter = (text) => {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n', HEADER_SEARCH_ROW_COUNT);
  const roleCounts = DELIMITERS.map((delimiter) => {
    const candidateLines = lines.filter((line) => line.includes(delimiter));
    const countRoles = (line) => Object.keys(matchColumns(line.split(delimiter))).length;
    return Math.max(0, ...candidateLines.map(countRoles));
  });
  const maxRoleCount = Math.max(...roleCounts);
  return maxRoleCount >= 2 ? DELIMITERS[roleCounts.indexOf(maxRoleCount)] : undefined;
};

// Papa Parse recognises an opening quote only directly after the delimiter.
const removeSpaceBeforeQuotes = (text, delimiter) =>
  delimiter ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text;

const countLineBreaks = (fields) =>
  fields.reduce((sum, field) => sum + (field.includes('\n') ? field.split('\n').length - 1 : 0), 0);

const convertField = (field) => field && cleanText(field).replace(TEXT_ESCAPE, '$1$2');

// Excel opens a file with another locale's delimiter as one column, and saves each line as a field.
const unwrapLine = (fields, delimiter) => {
  if (fields.length > 1 || !delimiter || !fields[0].includes(delimiter)) return fields;
  const { data, errors } = Papa.parse(fields[0], { delimiter });
  return data.length === 1 && errors.length === 0 ? data[0] : fields;
};

/** Returns the non-empty rows of CSV or TSV text. A row's `line` is the line that it starts on. */
export const parseDelimitedText = (rawText) => {
  const text = rawText.replace(/\r\n?/g, '\n').trimEnd();
  const delimiter = findHeaderDelimiter(text);
  const rows = [];
  let line = 1;

  Papa.parse(removeSpaceBeforeQuotes(text, delimiter), {
    delimiter,
    delimitersToGuess: DELIMITERS,
    // Fast mode splits the whole text before the first step can enforce a limit.
    fastMode: false,
    step: ({ data, errors, meta }) => {
      // An unbalanced quote merges the following rows into one field.
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new AppError('importQuoteUnbalanced', { line });
      }
      const fields = unwrapLine(data, delimiter);
      if (line > MAX_LINE_COUNT || fields.length > MAX_COLUMN_COUNT) {
        throw new AppError('importContentTooLarge');
      }
      const cells = fields.map(convertField);
      if (cells.some(hasValue)) rows.push({ line, cells, delimiter: meta.delimiter });
      assertSheetRowCount(rows.length);
      line += 1 + countLineBreaks(fields);
    },
  });
  return rows;
};
