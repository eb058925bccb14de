// Norwegian Excel expects semicolons and a decimal comma, whatever the language of the texts, and
// reads UTF-8 only after a byte order mark.
import BigNumber from 'bignumber.js';
import Papa from 'papaparse';

import { ORE_PER_KRONE } from '../../money.js';
import { listStatementEntries, TEXT_KEY_BY_AMOUNT_KIND } from './statementEntries.js';

// Papa Parse's own pattern misses text with a line break or a leading space.
const FORMULA_PATTERN = /^\s*[=+\-@\t\r]/;

// One column for each kind keeps every amount positive, and each column's sum equal to its total.
const HEADER_TEXT_KEYS = [
  'fields.date',
  'fields.house',
  'statement.type',
  'statement.text',
  ...Object.values(TEXT_KEY_BY_AMOUNT_KIND),
];

const formatCsvAmount = (amount) =>
  new BigNumber(amount).dividedBy(ORE_PER_KRONE).toFixed(2).replace('.', ',');

/** Returns the entries of `year` as CSV text. `locale` is `{ t, language }`. */
export const createYearCsv = (books, year, locale) => {
  const nameByHouseId = new Map(books.houses.map(({ id, name }) => [id, name]));
  const rows = listStatementEntries(books, year, locale).map((entry) => [
    entry.date,
    nameByHouseId.get(entry.houseId),
    entry.type,
    entry.label,
    ...Object.keys(TEXT_KEY_BY_AMOUNT_KIND).map((kind) =>
      kind === entry.kind ? formatCsvAmount(entry.amount) : '',
    ),
  ]);
  const header = HEADER_TEXT_KEYS.map((textKey) => locale.t(textKey));
  const text = Papa.unparse([header, ...rows], { delimiter: ';', escapeFormulae: FORMULA_PATTERN });
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
};
