import { MAX_AMOUNT, ORE_PER_KRONE } from '../../money.js';
import { normalizeAmountText } from '../../parseAmount.js';
import { hasForeignCurrency } from './currency.js';

export const DECIMAL_MARKS = ['comma', 'point'];

const MAX_AMOUNT_LENGTH = 40;
// Enough to round a workbook's number to øre, and few enough to drop its floating-point error.
const NUMBER_DECIMAL_PLACES = 6;

// Each pattern captures the kroner, with their group separators, and the decimals.
const UNSIGNED_PATTERNS = {
  comma: /^(\d*|\d{1,3}(?:[ '’]\d{3})+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
  point: /^(\d*|\d{1,3}(?:[ '’]\d{3})+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
};
const THREE_DECIMALS = {
  comma: /(?:^|\D)[1-9]\d{0,2},\d\d[1-9](?!\d)/,
  point: /(?:^|\D)[1-9]\d{0,2}\.\d\d[1-9](?!\d)/,
};
// A leading minus, a trailing minus, or the accounting format's parentheses.
const NEGATIVE = /^- ?(.+)$|^(.+?) ?-$|^\((.+)\)$/;
// The accounting format shows zero as a dash.
const ZERO_DASH = /^[-—]$/;
const DASH_AS_DECIMALS = /(\d[,.])[-\u2212\u2013]{1,2}/;

const convertToOre = (kroner, decimals, isNegative) => {
  const thousandths = Number(decimals.padEnd(3, '0').slice(0, 3));
  const amount = Number(kroner) * ORE_PER_KRONE + Math.round(thousandths / 10);
  if (amount > MAX_AMOUNT) return { errorCode: 'amountTooLarge' };
  return { value: isNegative && amount !== 0 ? -amount : amount };
};

const parseNumber = (number) => {
  // toFixed uses exponent notation from 1e21.
  if (Math.abs(number) > MAX_AMOUNT) return { errorCode: 'amountTooLarge' };
  const [kroner, decimals = ''] = Math.abs(number).toFixed(NUMBER_DECIMAL_PLACES).split('.');
  return convertToOre(kroner, decimals, number < 0);
};

const splitSign = (signedText) => {
  const isNegative = NEGATIVE.test(signedText);
  const text = isNegative
    ? normalizeAmountText(signedText.replace(NEGATIVE, '$1$2$3'))
    : signedText.replace(/^\+ ?| ?\+$/, '');
  return { isNegative, text };
};

const getErrorCode = (text) => {
  if (hasForeignCurrency(text)) return 'currencyNotNok';
  const matchesOtherMark = Object.values(UNSIGNED_PATTERNS).some((pattern) => pattern.test(text));
  return matchesOtherMark ? 'decimalMarkMismatch' : 'amountInvalid';
};

/**
 * Returns `{ value }` in signed øre, or `{ errorCode }`. Unlike a typed amount, a cell is parsed
 * with its column's `decimalMark`, and the long decimals of a formula are rounded half up.
 */
export const parseAmountCell = (cell, decimalMark) => {
  if (typeof cell === 'number') return parseNumber(cell);
  if (cell === '') return { errorCode: 'amountMissing' };
  if (cell.length > MAX_AMOUNT_LENGTH) return { errorCode: 'amountInvalid' };

  // Expanding ",-" keeps the decimal mark that normalizeAmountText would remove.
  const expandedText = cell.replace(DASH_AS_DECIMALS, (match, prefix) => `${prefix}00`);
  const { isNegative, text } = splitSign(normalizeAmountText(expandedText));
  if (text === '') return { errorCode: 'amountInvalid' };
  if (ZERO_DASH.test(text)) return { value: 0 };

  const match = UNSIGNED_PATTERNS[decimalMark].exec(text);
  if (!match) return { errorCode: getErrorCode(text) };
  const [, kroner, decimals = ''] = match;
  return convertToOre(kroner.replace(/\D/g, ''), decimals, isNegative);
};

/** Tells whether `cell`, such as 1.249 with a decimal point, may be thousands rounded to øre. */
export const hasAmbiguousDecimals = (cell, decimalMark) =>
  typeof cell === 'string' && THREE_DECIMALS[decimalMark].test(cell);

export const isAmountCell = (cell) =>
  DECIMAL_MARKS.some((decimalMark) => !parseAmountCell(cell, decimalMark).errorCode);
