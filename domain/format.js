// Screens, documents and mail share these formats, so a figure reads the same everywhere.
import BigNumber from 'bignumber.js';

import { getDayOfMonth, getMonthNumber, getOsloDay, getOsloTime, getYear } from './days.js';
import { BYTES_PER_MEGABYTE } from './files.js';
import { assertAmount, ORE_PER_KRONE } from './money.js';

export const LANGUAGES = ['nb', 'en'];

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';
const MAX_DECIMAL_PLACES = 10;

const NUMBER_FORMATS = {
  nb: { decimalSeparator: ',', groupSeparator: NO_BREAK_SPACE, groupSize: 3 },
  en: { decimalSeparator: '.', groupSeparator: ',', groupSize: 3 },
};

// prettier-ignore
const MONTH_NAMES = {
  nb: ['januar', 'februar', 'mars', 'april', 'mai', 'juni',
    'juli', 'august', 'september', 'oktober', 'november', 'desember'],
  en: ['January', 'February', 'March', 'April', 'May', 'June',
    'July', 'August', 'September', 'October', 'November', 'December'],
};

const formatKroner = (amount, numberFormat) => {
  const decimalPlaces = assertAmount(amount) % ORE_PER_KRONE === 0 ? 0 : 2;
  const kroner = new BigNumber(Math.abs(amount)).dividedBy(ORE_PER_KRONE);
  return `${amount < 0 ? MINUS_SIGN : ''}${kroner.toFormat(decimalPlaces, numberFormat)}`;
};

/** "12,345.50". Øre are omitted when they are zero. */
export const formatAmount = (amount, language) => formatKroner(amount, NUMBER_FORMATS[language]);

/** "12,345.50 kr" */
export const formatMoney = (amount, language) =>
  `${formatAmount(amount, language)}${NO_BREAK_SPACE}kr`;

/** Groups with spaces in both languages, so that parseAmount never finds the text ambiguous. */
export const formatAmountForInput = (amount, language) =>
  formatKroner(amount, { ...NUMBER_FORMATS[language], groupSeparator: ' ' });

/** "18.5". Rounding removes floating-point error: 0.28 * 100 is 28.000000000000004. */
export const formatDecimal = (number, language) =>
  new BigNumber(number)
    .decimalPlaces(MAX_DECIMAL_PLACES)
    .toFixed()
    .replace('.', NUMBER_FORMATS[language].decimalSeparator);

/** "18.5%" for percent = 18.5 */
export const formatPercent = (percent, language) =>
  `${formatDecimal(percent, language)}${language === 'nb' ? NO_BREAK_SPACE : ''}%`;

/** "12.5 MB". It rounds up, so that a small file is not shown as 0. */
export const formatFileSize = (sizeBytes, language) => {
  const megabytes = Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10;
  return `${formatDecimal(megabytes, language)}${NO_BREAK_SPACE}MB`;
};

/** "January" for monthNumber = 1 */
export const getMonthName = (monthNumber, language) => MONTH_NAMES[language][monthNumber - 1];

/** "January 2026" */
export const formatMonth = (dayOrMonth, language) =>
  `${getMonthName(getMonthNumber(dayOrMonth), language)} ${getYear(dayOrMonth)}`;

/** "5 Jan 2026" or "05.01.2026" */
export const formatDay = (day, language) => {
  if (language === 'nb') return day.split('-').reverse().join('.');
  const monthAbbreviation = getMonthName(getMonthNumber(day), language).slice(0, 3);
  return `${getDayOfMonth(day)} ${monthAbbreviation} ${getYear(day)}`;
};

/** "5 January 2026" or "5. januar 2026" */
export const formatLongDay = (day, language) =>
  `${getDayOfMonth(day)}${language === 'nb' ? '.' : ''} ${formatMonth(day, language)}`;

/** "5 Jan 2026 14:30", in Europe/Oslo */
export const formatInstant = (instant, language) =>
  `${formatDay(getOsloDay(instant), language)} ${getOsloTime(instant)}`;

/** "8601 11 17947" */
export const formatAccountNumber = (digits) =>
  `${digits.slice(0, 4)} ${digits.slice(4, 6)} ${digits.slice(6)}`;
