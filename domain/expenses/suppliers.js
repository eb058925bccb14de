import { sortBy } from '../sortBy.js';

export const normalizeSupplier = (text) => text.trim().replace(/\s+/g, ' ').toLowerCase();

const keepLatestByKey = (expenses, getKey) => {
  const latestByKey = new Map();
  for (const expense of expenses) {
    const key = getKey(expense);
    const latest = latestByKey.get(key);
    if (!latest || expense.date >= latest.date) latestByKey.set(key, expense);
  }
  return [...latestByKey.values()];
};

/** Returns each supplier with the house and category of its latest expense, most recent first. */
export const listKnownSuppliers = (expenses) => {
  // The first pass leaves one expense per spelling, so few names need normalising.
  const latestBySpelling = keepLatestByKey(expenses, (expense) => expense.supplier);
  const latest = keepLatestByKey(latestBySpelling, ({ supplier }) => normalizeSupplier(supplier));
  return sortBy(latest, 'date')
    .reverse()
    .map(({ supplier, houseId, category }) => ({ supplier, houseId, category }));
};
