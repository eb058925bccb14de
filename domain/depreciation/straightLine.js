import { createDay, getMonthNumber, getYear, MONTHS_PER_YEAR } from '../days.js';
import { divideAmount } from '../money.js';

/** Counts the months from the purchase month, which counts in full, through the given month. */
const countMonthsOwned = ({ purchaseDate }, year, monthNumber) =>
  (year - getYear(purchaseDate)) * MONTHS_PER_YEAR + monthNumber - getMonthNumber(purchaseDate) + 1;

const getAccumulatedAmount = ({ cost, lifetimeYears }, monthsOwned) => {
  const lifetimeMonths = lifetimeYears * MONTHS_PER_YEAR;
  if (monthsOwned <= 0) return 0;
  return monthsOwned >= lifetimeMonths ? cost : divideAmount(cost * monthsOwned, lifetimeMonths);
};

export const getYearlyAmount = ({ cost, lifetimeYears }) => divideAmount(cost, lifetimeYears);

/** Returns the value that is left after the charge for the month of `day`. */
export const getRemainingValue = (item, day) => {
  if (day < item.purchaseDate) return item.cost;
  const monthsOwned = countMonthsOwned(item, getYear(day), getMonthNumber(day));
  return item.cost - getAccumulatedAmount(item, monthsOwned);
};

/** Returns the value before any charge of `year`, which is the cost in the purchase year. */
export const getValueBeforeYear = (item, year) =>
  item.cost - getAccumulatedAmount(item, countMonthsOwned(item, year - 1, MONTHS_PER_YEAR));

/** Returns `{ date, amount }` for each month of `year` in which `item` is charged. */
export const listStraightLineCharges = (item, year) => {
  const monthsBeforeYear = countMonthsOwned(item, year - 1, MONTHS_PER_YEAR);
  const charges = [];
  for (let monthNumber = 1; monthNumber <= MONTHS_PER_YEAR; monthNumber += 1) {
    const monthsOwned = monthsBeforeYear + monthNumber;
    const amount =
      getAccumulatedAmount(item, monthsOwned) - getAccumulatedAmount(item, monthsOwned - 1);
    if (amount === 0) continue;
    const date = monthsOwned === 1 ? item.purchaseDate : createDay(year, monthNumber, 1);
    charges.push({ date, amount });
  }
  return charges;
};
