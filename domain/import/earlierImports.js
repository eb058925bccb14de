import { addDays } from '../days.js';
import { isInPeriod } from '../periods.js';

// A purchase in the last days of an export may still have been reserved, and so not offered.
const RESERVATION_DAYS = 10;

/**
 * Returns a predicate for the days of a bank statement that an earlier import covered. A row on
 * such a day that is not in the books was left out or deleted by the user. `importedRows` are the
 * statement's rows that are in the books, as `{ date, importId }`.
 */
export const createImportedDayPredicate = (importedRows) => {
  const periodsByImportId = new Map();
  for (const { date, importId } of importedRows) {
    const period = periodsByImportId.get(importId) ?? { startDate: date, endDate: date };
    if (date < period.startDate) period.startDate = date;
    if (date > period.endDate) period.endDate = date;
    periodsByImportId.set(importId, period);
  }
  const periods = [...periodsByImportId.values()].map(({ startDate, endDate }) => ({
    // An export can start in the middle of its first day.
    startDate: addDays(startDate, 1),
    endDate: addDays(endDate, -RESERVATION_DAYS),
  }));
  return (day) => periods.some((period) => isInPeriod(day, period));
};
