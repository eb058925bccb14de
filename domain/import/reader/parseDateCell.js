import { createDay, getOsloDay, isInYearRange, isValidDay, MIN_YEAR } from '../../days.js';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'];

const MAX_DATE_LENGTH = 60;
const MONTH_NAMES = [
  /^jan(?:uary?)?$/i,
  /^feb(?:r|ruary?)?$/i,
  /^mar(?:s|ch)?$/i,
  /^apr(?:il)?$/i,
  /^ma[iy]$/i,
  /^jun[ie]?$/i,
  /^jul[iy]?$/i,
  /^aug(?:ust)?$/i,
  /^sep(?:t|tember)?$/i,
  /^o[kc]t(?:ober)?$/i,
  /^nov(?:ember)?$/i,
  /^de[sc](?:ember)?$/i,
];

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d[\d:.]*(?:Z|[+-]\d\d:\d\d)$/;
const WEEKDAY_PREFIX =
  /^(?:m[aåo]n|tir|tys|ons|tor|fre|lør|lau|s[øu]n|tue|wed|thu|fri|sat)[a-z]*\.?,? /i;
const TIME_SUFFIX =
  /(?:T|,? (?:kl\.? ?|at )?)\d\d?[:.]\d\d(?:[:.]\d\d(?:[.,]\d+)?)?(?: ?[ap]m)?(?: ?(?:Z|UTC|CES?T|[+-]\d\d:?\d\d))?$/i;

const YEAR_FIRST = /^(\d{4})[-/. ](\d\d?|[a-z]+)[-/. ](\d\d?)$/i;
const COMPACT_YEAR_FIRST = /^(\d{4})(0\d|1[0-2])(\d\d)$/;
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)\.?$/;
const DAY_BEFORE_MONTH_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]+)[-/., ]*(\d{4}|\d\d)$/i;
const MONTH_NAME_BEFORE_DAY = /^([a-z]+)\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/i;
const ORDER_DEPENDENT = /^(\d\d?)[-/ ](\d\d?)[-/ ](\d{4}|\d\d)$/;
const SHORT_YEAR_FIRST = /^(\d\d)-(\d\d)-(\d\d)$/;
const NUMBER = /^\d{5,}(?:[.,]\d+)?$/;

const FIXED_ORDER_FORMATS = [
  { pattern: DOTTED, order: 'dayFirst' },
  { pattern: YEAR_FIRST, order: 'yearFirst' },
  { pattern: COMPACT_YEAR_FIRST, order: 'yearFirst' },
  { pattern: DAY_BEFORE_MONTH_NAME, order: 'dayFirst' },
  { pattern: MONTH_NAME_BEFORE_DAY, order: 'monthFirst' },
];

const GROUP_NUMBERS = {
  dayFirst: { day: 1, month: 2, year: 3 },
  monthFirst: { month: 1, day: 2, year: 3 },
  yearFirst: { year: 1, month: 2, day: 3 },
};

const parseYear = (text) => {
  if (text.length === 4) return Number(text);
  const year = 1900 + Number(text);
  return year < MIN_YEAR ? year + 100 : year;
};

export const isMonthName = (text) => MONTH_NAMES.some((name) => name.test(text));

const parseMonth = (text) => Number(text) || MONTH_NAMES.findIndex((name) => name.test(text)) + 1;

const findFormat = (text, columnOrder) =>
  FIXED_ORDER_FORMATS.find(({ pattern }) => pattern.test(text)) ?? {
    pattern: columnOrder === 'yearFirst' ? SHORT_YEAR_FIRST : ORDER_DEPENDENT,
    order: columnOrder,
  };

const extractDateText = (text) =>
  INSTANT.test(text) && isValidDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text))
    ? getOsloDay(text)
    : text.replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');

/**
 * Returns `{ value }`, a day, or `{ errorCode }`. `columnOrder`, one of DATE_ORDERS, applies only
 * to spellings that do not fix the order themselves, such as 03/04/2026.
 */
export const parseDateCell = (cell, columnOrder) => {
  const cellText = String(cell);
  if (cellText === '') return { errorCode: 'dateMissing' };
  if (cellText.length > MAX_DATE_LENGTH) return { errorCode: 'dateInvalid' };

  const text = extractDateText(cellText);
  const { pattern, order } = findFormat(text, columnOrder);
  const match = pattern.exec(text);
  if (!match) return { errorCode: NUMBER.test(text) ? 'dateIsNumber' : 'dateInvalid' };

  const { year, month, day } = GROUP_NUMBERS[order];
  const value = createDay(parseYear(match[year]), parseMonth(match[month]), Number(match[day]));
  if (!isValidDay(value)) return { errorCode: 'dateInvalid' };
  return isInYearRange(value) ? { value } : { errorCode: 'yearOutOfRange' };
};

export const isDateCell = (cell) =>
  DATE_ORDERS.some((order) => !parseDateCell(cell, order).errorCode);
