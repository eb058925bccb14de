// An outcome is `{ record }`, `{ skipCode }` or `{ errorCode, value }`.
import { splitWords } from '../words.js';
import { getCell, getCellText, hasValue } from './cells.js';
import { AMOUNT_ROLES, isStayTable } from './columnRoles.js';
import { isKnownHeader } from './findTable.js';
import { isDateCell, isMonthName } from './parseDateCell.js';
import { createSplitAmountFinder } from './splitAmounts.js';

const TOTAL_LABEL =
  /^(?:(?:del|total|slutt)?sum|(?:sub|grand )?totals?|totalt|totalbeløp|i alt|til sam(?:men|an)|saldo|balance)(?![a-zæøå])/i;
const BALANCE_LABEL = /^(?:(?:inn|ut)gå[ea]nde (?:saldo|balanse)|(?:opening|closing) balance)/i;
// These two patterns apply to the output of splitWords, which has no æ, ø or å.
const TOTAL_WORD = /^(?:(?:del|total|slutt)?sum|(?:sub)?totalt?|saldo)$/;
const TOTAL_QUALIFIER =
  /^(?:for|i|pe?r|hittil|alt|ar(?:et)?|maned(?:en)?|kvartal|utgifter|kostnad[ea]r|inntekter|expenses|q?\d+)$/;
const RESERVED_STATUS = /^(?:reservert|reserved|pending|vent[ea]r|vent[ea]nde)\.?$/i;
const RESERVED_TEXT = /reservert transaksjon|(?:reserved|pending) transaction|\(reservert\)/i;
const CANCELLED_STATUS =
  /^(?:avvist|kansellert|annullert|slettet|stoppet|cancell?ed|declined|rejected|reverted)\.?$/i;
const PAYOUT_TYPE = /^(?:payout|utbetaling)\.?$/i;
const DATE_START = /^\d{1,4}[-./]\d\d?[-./]\d/;
const DIGIT = /\d/;

const isTotalLabel = (cell) => TOTAL_LABEL.test(cell) || BALANCE_LABEL.test(cell);

// In a dated row every word must belong to the label, because a supplier can be "Total Renhold".
const isDatedTotalLabel = (text) =>
  TOTAL_LABEL.test(text) &&
  splitWords(text).every(
    (word) => TOTAL_WORD.test(word) || TOTAL_QUALIFIER.test(word) || isMonthName(word),
  );

const isSameHeader = (row, { header, columns }) =>
  Object.values(columns).every(
    (index) => getCellText(row, index).toLowerCase() === getCellText(header, index).toLowerCase(),
  );

const hasAmount = (row, columns) =>
  [...AMOUNT_ROLES, 'totalPrice'].some((role) => DIGIT.test(getCell(row, columns[role])));

const findStatusSkipCode = (row, columns) => {
  const status = getCellText(row, columns.status);
  const text = getCellText(row, columns.text ?? columns.supplier);
  const label = text || getCellText(row, columns.supplier) || getCellText(row, columns.category);
  const isReserved =
    RESERVED_STATUS.test(status) ||
    RESERVED_STATUS.test(getCell(row, columns.date)) ||
    RESERVED_STATUS.test(getCell(row, columns.type)) ||
    RESERVED_TEXT.test(text);
  if (isReserved) return 'reserved';
  if (CANCELLED_STATUS.test(status)) return 'cancelled';
  return BALANCE_LABEL.test(label) || isDatedTotalLabel(label) ? 'total' : undefined;
};

const findPayoutSkipCode = (row, columns) =>
  PAYOUT_TYPE.test(getCell(row, columns.type)) ? 'payout' : undefined;

const classifyUndatedRow = (row, table) => {
  if (isSameHeader(row, table)) return { skipCode: 'repeatedHeader' };
  if (isKnownHeader(row)) return { errorCode: 'otherTable', value: '' };
  if (row.cells.some(isTotalLabel)) return { skipCode: 'total' };
  const mayBeData =
    hasAmount(row, table.columns) || row.cells.some((cell) => DATE_START.test(cell));
  return mayBeData ? undefined : { skipCode: 'note' };
};

// An unquoted delimiter in a field shifts the cells after it.
const hasExtraCells = (row, header) =>
  header.cells.length > 0 && row.cells.slice(header.cells.length).some(hasValue);

/**
 * Returns a Map from each row that is not data to its outcome. These rows are set aside first, so
 * that they do not influence a column's date order or decimal mark.
 */
export const classifyRows = (table) => {
  const { header, rows, columns } = table;
  const dateIndex = isStayTable(columns) ? columns.startDate : columns.date;
  const findSkipCode = isStayTable(columns) ? findPayoutSkipCode : findStatusSkipCode;

  const isDated = (row) => {
    const dateCell = getCell(row, dateIndex);
    return DATE_START.test(dateCell) || isDateCell(dateCell);
  };
  const findSplitAmount = createSplitAmountFinder({ ...table, rows: rows.filter(isDated) });

  const classifyRow = (row) => {
    const skipCode = findSkipCode(row, columns);
    if (skipCode) return { skipCode };
    const outcome = isDated(row) ? undefined : classifyUndatedRow(row, table);
    if (outcome) return outcome;
    const splitAmount = findSplitAmount(row);
    if (splitAmount) return { errorCode: 'amountSplit', value: splitAmount };
    return hasExtraCells(row, header) ? { errorCode: 'tooManyCells', value: '' } : undefined;
  };

  const outcomes = new Map();
  let outcome;
  for (const row of rows) {
    // Every row below a different header belongs to that table, whose columns are not mapped.
    if (outcome?.errorCode !== 'otherTable' || isSameHeader(row, table)) outcome = classifyRow(row);
    if (outcome) outcomes.set(row, outcome);
  }
  return outcomes;
};
