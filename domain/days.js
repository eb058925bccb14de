// A day is a 'YYYY-MM-DD' string and a month a 'YYYY-MM' string, so both compare with < and >.
// This is the only module that converts between days and Date objects.
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';

export const MONTHS_PER_YEAR = 12;
export const MIN_YEAR = 1970;
export const MAX_YEAR = 2099;

const TIME_ZONE = 'Europe/Oslo';
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const ZERO_CHAR_CODE = '0'.charCodeAt(0);
const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const osloDateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

const padTwoDigits = (number) => (number < 10 ? `0${number}` : `${number}`);

// Faster than Number(text.slice(...)), and a report calls it for every line.
const parseTwoDigits = (text, index) =>
  (text.charCodeAt(index) - ZERO_CHAR_CODE) * 10 + (text.charCodeAt(index + 1) - ZERO_CHAR_CODE);

export const createMonth = (year, monthNumber) => `${year}-${padTwoDigits(monthNumber)}`;

export const createDay = (year, monthNumber, dayOfMonth) =>
  `${createMonth(year, monthNumber)}-${padTwoDigits(dayOfMonth)}`;

export const getYear = (dayOrMonth) =>
  parseTwoDigits(dayOrMonth, 0) * 100 + parseTwoDigits(dayOrMonth, 2);

/** Returns 1 for January. */
export const getMonthNumber = (dayOrMonth) => parseTwoDigits(dayOrMonth, 5);

export const getDayOfMonth = (day) => parseTwoDigits(day, 8);

export const getMonth = (day) => day.slice(0, 7);

/** Returns local noon, which no daylight saving transition moves to another day. */
export const convertDayToDate = (day) =>
  new Date(getYear(day), getMonthNumber(day) - 1, getDayOfMonth(day), 12);

export const convertDateToDay = (date) =>
  createDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

/** Returns the day in Europe/Oslo at `instant`, a Date or an ISO 8601 string. */
export const getOsloDay = (instant) => {
  const [monthNumber, dayOfMonth, year] = osloDateFormat
    .format(new Date(instant))
    .split('/')
    .map(Number);
  return createDay(year, monthNumber, dayOfMonth);
};

/** Returns 'HH:mm' in Europe/Oslo at `instant`. */
export const getOsloTime = (instant) =>
  new Date(instant).toLocaleTimeString('en-GB', {
    timeZone: TIME_ZONE,
    hour: '2-digit',
    minute: '2-digit',
  });

export const getToday = (clock) => getOsloDay(clock.now());

export const isValidDay = (text) =>
  DAY_PATTERN.test(text) && isExists(getYear(text), getMonthNumber(text) - 1, getDayOfMonth(text));

export const isInYearRange = (day) => getYear(day) >= MIN_YEAR && getYear(day) <= MAX_YEAR;

export const addDays = (day, dayCount) =>
  convertDateToDay(addDaysToDate(convertDayToDate(day), dayCount));

/** Clamps to the last day of a shorter month: 31 January + 1 is 28 February. */
export const addMonths = (day, monthCount) =>
  convertDateToDay(addMonthsToDate(convertDayToDate(day), monthCount));

// Every UTC day has 24 hours, so counting in UTC needs no time zone lookup, which is slow.
const countDaysSinceEpoch = (year, monthNumber, dayOfMonth) =>
  Date.UTC(year, monthNumber - 1, dayOfMonth) / MILLISECONDS_PER_DAY;

const getEpochDay = (day) =>
  countDaysSinceEpoch(getYear(day), getMonthNumber(day), getDayOfMonth(day));

/** Returns endDay − startDay, which is 0 for the same day. */
export const countDaysBetween = (startDay, endDay) => getEpochDay(endDay) - getEpochDay(startDay);

export const countDaysInMonth = (dayOrMonth) => {
  const year = getYear(dayOrMonth);
  const monthNumber = getMonthNumber(dayOrMonth);
  return countDaysSinceEpoch(year, monthNumber + 1, 1) - countDaysSinceEpoch(year, monthNumber, 1);
};

export const getLastDayOfMonth = (dayOrMonth) =>
  `${getMonth(dayOrMonth)}-${countDaysInMonth(dayOrMonth)}`;
