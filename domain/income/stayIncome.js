import { addDays, countDaysBetween, getYear } from '../days.js';
import { divideAmount, sumAmounts } from '../money.js';
import { listYears, splitIntoMonths } from '../periods.js';
import { listMonthlyRents } from './monthlyRent.js';

const hasTotalPrice = (stay) => typeof stay.totalPrice === 'number';

/** Returns the days that earn income. The checkout day of a priced stay is not one of them. */
export const getStayPeriod = (stay) => ({
  startDate: stay.startDate,
  endDate: hasTotalPrice(stay) ? addDays(stay.endDate, -1) : stay.endDate,
});

// Rounding the running total, not each month, makes the months sum to the price.
const spreadTotalPrice = (stay, year) => {
  const nightCount = countDaysBetween(stay.startDate, stay.endDate);
  const getRunningTotal = (nights) => divideAmount(stay.totalPrice * nights, nightCount);
  return splitIntoMonths(getStayPeriod(stay), year).map((month) => {
    const nightsBefore = countDaysBetween(stay.startDate, month.startDate);
    return {
      date: month.startDate,
      amount: getRunningTotal(nightsBefore + month.dayCount) - getRunningTotal(nightsBefore),
    };
  });
};

/** Returns `{ date, amount }` for each month of `stay` in `year`. */
export const listStayAmounts = (stay, year) => {
  if (hasTotalPrice(stay)) return spreadTotalPrice(stay, year);
  const { startDate, endDate, monthlyRent } = stay;
  return listMonthlyRents({ startDate, endDate, monthlyRent, rentChanges: [] }, year);
};

export const computeStayIncome = (stay) => {
  const years = listYears(getYear(stay.startDate), getYear(stay.endDate));
  return sumAmounts(years.flatMap((year) => listStayAmounts(stay, year)));
};
