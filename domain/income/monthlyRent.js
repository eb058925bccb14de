import { getDayOfMonth } from '../days.js';
import { divideAmount } from '../money.js';
import { isInPeriod, splitIntoMonths } from '../periods.js';
import { getRentOnDay } from '../tenancy/terms.js';

/** Returns Σ(rent × days) for the let days of one month. */
const sumRentDays = (terms, month) => {
  let rent = getRentOnDay(terms, month.startDate);
  let rentDays = rent * month.dayCount;
  for (const change of terms.rentChanges) {
    if (!isInPeriod(change.date, month)) continue;
    const remainingDayCount = getDayOfMonth(month.endDate) - getDayOfMonth(change.date) + 1;
    rentDays += (change.monthlyRent - rent) * remainingDayCount;
    rent = change.monthlyRent;
  }
  return rentDays;
};

/** Returns `{ date, amount }` for each let month of `year`, dated its first let day. */
export const listMonthlyRents = (terms, year) =>
  splitIntoMonths(terms, year).map((month) => ({
    date: month.startDate,
    amount: divideAmount(sumRentDays(terms, month), month.daysInMonth),
  }));
