import { listDepreciationLines } from '../depreciation/houseDepreciation.js';
import { listIncomeLines } from '../income/incomeLines.js';
import { isDeductibleCategory, WRITE_OFF_CATEGORY } from '../tax/categories.js';
import { isSigned } from '../tenancy/terms.js';
import { filterByYear } from '../periods.js';
import { sortBy } from '../sortBy.js';

const createExpenseLine = (expense) => ({
  kind: isDeductibleCategory(expense.category) ? 'expense' : 'nonDeductible',
  date: expense.date,
  amount: expense.amount,
  houseId: expense.houseId,
  collection: 'expenses',
  recordId: expense.id,
  label: expense.supplier,
  category: expense.category,
});

const createWriteOffLine = (writeOff, contract) => ({
  kind: 'expense',
  date: writeOff.date,
  amount: writeOff.amount,
  houseId: contract.houseId,
  collection: 'payments',
  recordId: writeOff.id,
  label: contract.tenantName,
  category: WRITE_OFF_CATEGORY,
});

const listWriteOffLines = ({ contracts, payments }, year) => {
  const writeOffs = payments.filter((payment) => payment.kind === 'write_off');
  return filterByYear(writeOffs, year).flatMap((writeOff) => {
    const contract = contracts.find(({ id }) => id === writeOff.contractId);
    return contract && isSigned(contract) ? [createWriteOffLine(writeOff, contract)] : [];
  });
};

/** Returns `[{ house, lines }]` in the order of `books.houses`. The lines are not sorted. */
export const groupYearLinesByHouse = (books, { year, houseId, throughDay }) => {
  const houses = books.houses.filter((house) => !houseId || house.id === houseId);
  const linesByHouseId = new Map(houses.map((house) => [house.id, []]));
  const addLine = (line) => {
    if (!throughDay || line.date <= throughDay) linesByHouseId.get(line.houseId)?.push(line);
  };

  listIncomeLines(books, year).forEach(addLine);
  filterByYear(books.expenses, year).forEach((expense) => addLine(createExpenseLine(expense)));
  listWriteOffLines(books, year).forEach(addLine);
  houses.forEach((house) => listDepreciationLines(books, house, year).forEach(addLine));

  return houses.map((house) => ({ house, lines: linesByHouseId.get(house.id) }));
};

/** Returns the lines behind the totals of computeYearReport for the same options, oldest first. */
export const listYearLines = (books, options) => {
  const lines = groupYearLinesByHouse(books, options).flatMap((group) => group.lines);
  return sortBy(lines, 'date', 'label', 'recordId');
};
