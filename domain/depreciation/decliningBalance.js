// Skatteloven §§ 14-40 to 14-47, balance group d.
import { getYear } from '../days.js';
import { scaleAmount, sumAmounts } from '../money.js';
import { DECLINING_BALANCE_PERCENT, getRates } from '../tax/rates.js';
import { getValueBeforeYear } from './straightLine.js';

const MIN_POOL_LIFETIME_YEARS = 3;

const isSmallItem = ({ cost, purchaseDate, lifetimeYears }) =>
  cost < getRates(getYear(purchaseDate)).furnitureLimit || lifetimeYears < MIN_POOL_LIFETIME_YEARS;

/** An item enters in its purchase year at cost, or in `fromYear` at its straight-line value. */
const createEntry = (item, fromYear) => {
  const year = Math.max(getYear(item.purchaseDate), fromYear);
  return { item, year, amount: getValueBeforeYear(item, year), isSmall: isSmallItem(item) };
};

const EMPTY_POOL = { items: [], basis: 0, percent: DECLINING_BALANCE_PERCENT, amount: 0 };

const advancePool = (previousPool, newEntries, year) => {
  const openingValue = previousPool.basis - previousPool.amount;
  const carriedItems = openingValue > 0 ? previousPool.items : [];
  const basis = openingValue + sumAmounts(newEntries);
  const percent = basis < getRates(year).furnitureLimit ? 100 : DECLINING_BALANCE_PERCENT;
  return {
    items: [...carriedItems, ...newEntries.map(({ item }) => item)],
    basis,
    percent,
    amount: scaleAmount(basis, percent, 100),
  };
};

/**
 * Returns the charges in `year` for the `items` of a house that switched method in `fromYear`:
 * `{ smallItems: [{ item, amount }], pool: { items, basis, percent, amount }, total }`.
 */
export const computeDecliningBalance = (items, { fromYear, year }) => {
  const entries = items
    .map((item) => createEntry(item, fromYear))
    .filter(({ amount }) => amount > 0);

  let pool = EMPTY_POOL;
  for (let poolYear = fromYear; poolYear <= year; poolYear += 1) {
    const newEntries = entries.filter((entry) => !entry.isSmall && entry.year === poolYear);
    pool = advancePool(pool, newEntries, poolYear);
  }

  const smallItems = entries.filter((entry) => entry.isSmall && entry.year === year);
  return { smallItems, pool, total: sumAmounts(smallItems) + pool.amount };
};
