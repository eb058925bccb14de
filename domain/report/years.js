import { getYear } from '../days.js';
import { isSigned } from '../tenancy/terms.js';
import { listYears } from '../periods.js';

/**
 * Returns every year from the first record to the last, newest first, always including the year
 * of `today`. A lease counts by its start date, so a long lease adds no future years.
 */
export const listReportYears = (books, today) => {
  let firstDay = today;
  let lastDay = today;
  const includeDays = (records, key) =>
    records.forEach((record) => {
      if (record[key] < firstDay) firstDay = record[key];
      if (record[key] > lastDay) lastDay = record[key];
    });

  includeDays(books.contracts.filter(isSigned), 'startDate');
  includeDays(books.shortTermRentals, 'startDate');
  includeDays(books.shortTermRentals, 'endDate');
  includeDays(books.otherIncomes, 'date');
  includeDays(books.expenses, 'date');
  includeDays(books.payments, 'date');
  includeDays(books.depreciationItems, 'purchaseDate');

  return listYears(getYear(firstDay), getYear(lastDay)).reverse();
};
