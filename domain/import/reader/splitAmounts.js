// In a comma-separated file, an unquoted 499,50 or 1,249.90 becomes two cells, and the first of
// them is a valid but wrong amount.
import { getCellText } from './cells.js';
import { AMOUNT_ROLES } from './columnRoles.js';

const CHECKED_ROLES = [...AMOUNT_ROLES, 'totalPrice', 'fee', 'fastPayFee'];
const FREE_TEXT_ROLES = ['text', 'supplier', 'category', 'message'];

const ENDS_WITH_DIGIT = /\d$/;
const ENDS_WITH_DECIMALS = /[.,]\d\d?$/;
const DECIMALS_OR_THOUSANDS = /^(?:\d\d?|\d{3}(?:\.\d+)?)(?: ?(?:kr|nok))?[-)]?$/i;

const listColumnIndexes = (columns, roles) => roles.flatMap((role) => columns[role] ?? []);

const isSplitAt = (row, index) =>
  ENDS_WITH_DIGIT.test(getCellText(row, index)) &&
  !ENDS_WITH_DECIMALS.test(getCellText(row, index)) &&
  DECIMALS_OR_THOUSANDS.test(getCellText(row, index + 1));

/** Returns a function from a row to the text of an amount that its delimiter split, if any. */
export const createSplitAmountFinder = ({ header, rows, columns }) => {
  const amountIndexes = listColumnIndexes(columns, CHECKED_ROLES);
  const freeTextIndexes = listColumnIndexes(columns, FREE_TEXT_ROLES);
  const minCellCount = rows.reduce(
    (count, { cells }) => Math.min(count, cells.length),
    header.cells.length || Infinity,
  );

  // In a row with no extra cell, a short number after the amount can be a voucher or a balance.
  const hasExtraCell = (row, index) =>
    row.cells.length > minCellCount || freeTextIndexes.includes(index + 1);

  return (row) => {
    if (row.delimiter !== ',') return undefined;
    const splitIndex = amountIndexes.find(
      (index) => hasExtraCell(row, index) && isSplitAt(row, index),
    );
    if (splitIndex === undefined) return undefined;
    return `${row.cells[splitIndex]},${row.cells[splitIndex + 1]}`;
  };
};
