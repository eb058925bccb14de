import { getYear } from '../days.js';
import { ORE_PER_KRONE } from '../money.js';
import { parseAmount } from '../parseAmount.js';
import { normalizeSupplier } from './suppliers.js';

/** Returns a predicate over `{ supplier, category, amount }`. */
export const createQueryMatcher = (query, categoryLabels) => {
  const text = normalizeSupplier(query);
  if (text === '') return () => true;

  const { amount } = parseAmount(query);
  const categories = Object.keys(categoryLabels).filter((category) =>
    categoryLabels[category].toLowerCase().includes(text),
  );
  return (expense) =>
    expense.supplier.toLowerCase().includes(text) ||
    categories.includes(expense.category) ||
    // A search for whole kroner ignores the øre.
    [expense.amount, expense.amount - (expense.amount % ORE_PER_KRONE)].includes(amount);
};

/** `query` matches the supplier, the category's label or the amount. A null filter matches all. */
export const filterExpenses = (
  expenses,
  { query, year, category, isMissingReceipt },
  { categoryLabels, attachmentOwnerIds },
) => {
  const matchesQuery = createQueryMatcher(query, categoryLabels);
  return expenses.filter(
    (expense) =>
      (year === null || getYear(expense.date) === year) &&
      (category === null || expense.category === category) &&
      !(isMissingReceipt && attachmentOwnerIds.has(expense.id)) &&
      matchesQuery(expense),
  );
};
