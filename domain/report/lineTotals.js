import { getMonthNumber, MONTHS_PER_YEAR } from '../days.js';
import { isDeductibleCategory } from '../tax/categories.js';
import { sortBy } from '../sortBy.js';

const createTotals = () => ({ income: 0, expenses: 0, depreciation: 0 });

const addToTotals = (totals, { kind, amount }) => {
  if (kind === 'expense') totals.expenses += amount;
  else if (kind === 'income') totals.income += amount;
  else if (kind === 'depreciation') totals.depreciation += amount;
};

export const sumLines = (lines) => {
  const totals = createTotals();
  let shortIncome = 0;
  lines.forEach((line) => {
    addToTotals(totals, line);
    if (line.isShort) shortIncome += line.amount;
  });
  const { income, expenses, depreciation } = totals;
  const net = income - expenses - depreciation;
  return { income, expenses, depreciation, net, longIncome: income - shortIncome, shortIncome };
};

/** Returns `{ income, expenses, depreciation }` for each month, January first. */
export const sumLinesByMonth = (lines) => {
  const months = Array.from({ length: MONTHS_PER_YEAR }, createTotals);
  lines.forEach((line) => addToTotals(months[getMonthNumber(line.date) - 1], line));
  return months;
};

/** Returns `{ deductible, nonDeductible }`, each `[{ category, amount }]` with the largest first. */
export const sumLinesByCategory = (lines) => {
  const totalByCategory = new Map();
  lines.forEach(({ category, amount }) => {
    if (!category) return;
    const total = totalByCategory.get(category);
    if (total) total.amount += amount;
    else totalByCategory.set(category, { category, amount });
  });
  const totals = sortBy([...totalByCategory.values()], 'amount', 'category').reverse();
  return {
    deductible: totals.filter(({ category }) => isDeductibleCategory(category)),
    nonDeductible: totals.filter(({ category }) => !isDeductibleCategory(category)),
  };
};
