import { getYear } from '../days.js';
import { sumAmounts } from '../money.js';
import { getYearPeriod } from '../periods.js';
import { computeDecliningBalance } from './decliningBalance.js';
import { getValueBeforeYear, listStraightLineCharges } from './straightLine.js';

export const usesDecliningBalance = (house, year) => year >= (house.decliningFromYear ?? Infinity);

const listItemsOwned = (books, house, year) =>
  books.depreciationItems.filter(
    (item) => item.houseId === house.id && getYear(item.purchaseDate) <= year,
  );

const createItemLine = (item, method, { date, amount }) => ({
  kind: 'depreciation',
  date,
  amount,
  houseId: item.houseId,
  collection: 'depreciationItems',
  recordId: item.id,
  label: item.name,
  method,
});

// The pool is not a record, so its line refers to the house and is labelled with the item names.
const createPoolLine = (house, pool, date) => ({
  kind: 'depreciation',
  date,
  amount: pool.amount,
  houseId: house.id,
  collection: 'houses',
  recordId: house.id,
  label: pool.items
    .map(({ name }) => name)
    .sort()
    .join(', '),
  method: 'pool',
});

/** Returns a house's charges in `year`. `method` is 'straightLine', 'immediate' or 'pool'. */
export const listDepreciationLines = (books, house, year) => {
  const items = listItemsOwned(books, house, year);
  if (!usesDecliningBalance(house, year)) {
    return items.flatMap((item) =>
      listStraightLineCharges(item, year).map((charge) =>
        createItemLine(item, 'straightLine', charge),
      ),
    );
  }

  const fromYear = house.decliningFromYear;
  const { smallItems, pool } = computeDecliningBalance(items, { fromYear, year });
  const date = getYearPeriod(year).endDate;
  const lines = smallItems.map(({ item, amount }) =>
    createItemLine(item, 'immediate', { date, amount }),
  );
  return pool.amount > 0 ? [...lines, createPoolLine(house, pool, date)] : lines;
};

/**
 * Returns the whole year's `{ straightLine, ceiling }` if straight line exceeds what the declining
 * balance would give when started in `year`, and null otherwise.
 */
export const findExceededCeiling = (books, house, year) => {
  if (usesDecliningBalance(house, year)) return null;
  const items = listItemsOwned(books, house, year);
  const straightLine = sumAmounts(
    items,
    (item) => getValueBeforeYear(item, year) - getValueBeforeYear(item, year + 1),
  );
  if (straightLine === 0) return null;
  const ceiling = computeDecliningBalance(items, { fromYear: year, year }).total;
  return straightLine > ceiling ? { straightLine, ceiling } : null;
};

/**
 * Returns `{ openingValue, purchases, percent }` for the items that are depreciated over time.
 * `percent` is null under straight line, where the items have no common rate.
 */
export const computeDepreciationBasis = (books, house, year) => {
  const items = listItemsOwned(books, house, year);
  const balance = usesDecliningBalance(house, year)
    ? computeDecliningBalance(items, { fromYear: house.decliningFromYear, year }).pool
    : { items, basis: sumAmounts(items, (item) => getValueBeforeYear(item, year)), percent: null };
  const newItems = balance.items.filter((item) => getYear(item.purchaseDate) === year);
  const purchases = sumAmounts(newItems, (item) => item.cost);
  return { openingValue: balance.basis - purchases, purchases, percent: balance.percent };
};
