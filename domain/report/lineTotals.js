import { getMonthNumber, MONTHS_PER_YEAR } from '../days.js';
import { sortBy } from '../sortBy.js';
import { isDeductibleCategory } from '../tax/categories.js';

const createTotals = () => ({ income: 0, expenses: 0, depreciation: 0 });

/** Totals by month, January first, and by category. sumLines adds to it. */
export const createBreakdown = () => ({
  months: Array.from({ length: MONTHS_PER_YEAR }, createTotals),
  totalByCategory: new Map(),
});

/** Returns the totals of `lines` and, in the same pass, adds the lines to `breakdown`. */
export const sumLines = (lines, { months, totalByCategory } = createBreakdown()) => {
  let income = 0;
  let shortIncome = 0;
  let expenses = 0;
  let depreciation = 0;

  lines.forEach(({ kind, date, amount, category, isShort }) => {
    const month = months[getMonthNumber(date) - 1];
    if (kind === 'expense') {
      expenses += amount;
      month.expenses += amount;
    } else if (kind === 'income') {
      income += amount;
      month.income += amount;
      if (isShort) shortIncome += amount;
    } else if (kind === 'depreciation') {
      depreciation += amount;
      month.depreciation += amount;
    }

    const categoryTotal = totalByCategory.get(category);
    if (categoryTotal) categoryTotal.amount += amount;
    else if (category) totalByCategory.set(category, { category, amount });
  });

  const net = income - expenses - depreciation;
  return { income, expenses, depreciation, net, longIncome: income - shortIncome, shortIncome };
};

/** Returns `{ deductible, nonDeductible }`, each `[{ category, amount }]` with the largest first. */
export const listCategoryTotals = ({ totalByCategory }) => {
  const totals = sortBy([...totalByCategory.values()], 'amount', 'category').reverse();
  return {
    deductible: totals.filter(({ category }) => isDeductibleCategory(category)),
    nonDeductible: totals.filter(({ category }) => !isDeductibleCategory(category)),
  };
};
