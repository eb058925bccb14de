// A period is { startDate, endDate }, both included. An endDate of null means that it has no end.
import { countDaysInMonth, createDay, getDayOfMonth, getMonthNumber } from './days.js';

export const getYearPeriod = (year) => ({ startDate: `${year}-01-01`, endDate: `${year}-12-31` });

export const isInPeriod = (day, { startDate, endDate }) =>
  day >= startDate && (endDate === null || day <= endDate);

/** Returns the records whose `date` is in `year`. */
export const filterByYear = (records, year) => {
  const prefix = String(year);
  return records.filter(({ date }) => date.startsWith(prefix));
};

/** Returns the days that both periods include, or null if there are none. */
export const intersectPeriods = (first, second) => {
  const startDate = first.startDate > second.startDate ? first.startDate : second.startDate;
  if (!isInPeriod(startDate, first) || !isInPeriod(startDate, second)) return null;
  const firstEndsEarlier = first.endDate !== null && isInPeriod(first.endDate, second);
  return { startDate, endDate: firstEndsEarlier ? first.endDate : second.endDate };
};

/** Returns `{ startDate, endDate, dayCount, daysInMonth }` for each month of `period` in `year`. */
export const splitIntoMonths = (period, year) => {
  const overlap = intersectPeriods(period, getYearPeriod(year));
  if (!overlap) return [];

  const firstMonthNumber = getMonthNumber(overlap.startDate);
  const lastMonthNumber = getMonthNumber(overlap.endDate);
  const months = [];
  for (let monthNumber = firstMonthNumber; monthNumber <= lastMonthNumber; monthNumber += 1) {
    const firstDay = monthNumber === firstMonthNumber ? getDayOfMonth(overlap.startDate) : 1;
    const startDate = createDay(year, monthNumber, firstDay);
    const daysInMonth = countDaysInMonth(startDate);
    const lastDay = monthNumber === lastMonthNumber ? getDayOfMonth(overlap.endDate) : daysInMonth;
    const endDate = createDay(year, monthNumber, lastDay);
    months.push({ startDate, endDate, dayCount: lastDay - firstDay + 1, daysInMonth });
  }
  return months;
};

/** Returns the years from `firstYear` through `lastYear`, oldest first. */
export const listYears = (firstYear, lastYear) =>
  Array.from({ length: Math.max(0, lastYear - firstYear + 1) }, (_, index) => firstYear + index);
