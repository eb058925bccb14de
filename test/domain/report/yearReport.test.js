/** @jest-environment ./test/support/timeZoneEnvironment.cjs */
import { sortBy } from '../../../domain/sortBy.js';
import { listYearLines } from '../../../domain/report/yearLines.js';
import { computeYearReport } from '../../../domain/report/yearReport.js';
import { listReportYears } from '../../../domain/report/years.js';
import {
  buildBooks,
  buildContract,
  buildExpense,
  buildHouse,
  createId,
  HOUSE_ID,
} from '../../support/books.js';
import { buildExpenses, buildFourHouseBooks, buildOneFlatBooks } from '../../support/taxBooks.js';
import { describeInTimeZones } from '../../support/timeZones.js';

const year = 2026;

const buildProfitAndLossBooks = () => {
  const vacantHouse = buildHouse({ id: createId() });
  return buildBooks({
    houses: [buildHouse(), vacantHouse],
    contracts: [buildContract()],
    expenses: [buildExpense({ houseId: vacantHouse.id, amount: 60_000_00 })],
  });
};

describeInTimeZones('year report', () => {
  test('120,000 − 20,000 − 3,000 kr at 22% gives 21,340 kr of tax', () => {
    expect(computeYearReport(buildOneFlatBooks(), { year })).toMatchObject({
      income: 120_000_00,
      expenses: 20_000_00,
      depreciation: 3_000_00,
      net: 97_000_00,
      taxable: 97_000_00,
      taxDue: 21_340_00,
    });
  });

  test('a loss keeps its size and gives no tax', () => {
    const books = buildBooks({ expenses: [buildExpense({ amount: 50_000_00 })] });
    expect(computeYearReport(books, { year })).toMatchObject({
      net: -50_000_00,
      taxable: -50_000_00,
      taxDue: 0,
    });
  });

  test("one house's loss offsets another's profit", () => {
    expect(computeYearReport(buildProfitAndLossBooks(), { year }).taxDue).toBe(13_200_00);
  });

  test('houseId gives the tax of that house alone', () => {
    expect(computeYearReport(buildProfitAndLossBooks(), { year, houseId: HOUSE_ID }).taxDue).toBe(
      26_400_00,
    );
  });

  test('two flats, a basement and a cabin give 37,568 kr of tax', () => {
    expect(computeYearReport(buildFourHouseBooks(), { year })).toMatchObject({
      income: 467_804_19,
      taxable: 170_764_19,
      taxDue: 37_568_00,
    });
  });

  test.each([
    ['2026-02-28', { income: 20_000_00, expenses: 0, depreciation: 500_00 }],
    ['2026-03-01', { income: 30_000_00, expenses: 20_000_00, depreciation: 750_00 }],
  ])('throughDay %s counts the lines dated by then', (throughDay, expected) => {
    expect(computeYearReport(buildOneFlatBooks(), { year, throughDay })).toMatchObject(expected);
  });

  test('the lines of a year run from 1 January to 31 December, oldest first', () => {
    const dates = ['2027-01-01', '2026-12-31', '2026-01-01', '2025-12-31'];
    const books = buildBooks({ expenses: dates.map((date) => buildExpense({ date })) });
    expect(listYearLines(books, { year }).map(({ date }) => date)).toEqual([
      '2026-01-01',
      '2026-12-31',
    ]);
  });
});

test('improvements and loans are listed apart from the expenses', () => {
  const expenses = buildExpenses({
    cleaning: 100_00,
    insurance: 200_00,
    improvement: 300_00,
    loan: 400_00,
  });
  expect(computeYearReport(buildBooks({ expenses }), { year })).toMatchObject({
    expenses: 300_00,
    expensesByCategory: [
      { category: 'insurance', amount: 200_00 },
      { category: 'cleaning', amount: 100_00 },
    ],
    nonDeductibleByCategory: [
      { category: 'loan', amount: 400_00 },
      { category: 'improvement', amount: 300_00 },
    ],
  });
});

test('the records of a deleted house do not count', () => {
  expect(computeYearReport(buildOneFlatBooks({ houses: [] }), { year })).toMatchObject({
    income: 0,
    expenses: 0,
    depreciation: 0,
  });
});

describe('listReportYears', () => {
  test('empty books have the current year', () => {
    expect(listReportYears(buildBooks(), '2027-01-07')).toEqual([2027]);
  });

  test('a lease adds its past years and no future ones', () => {
    const contracts = [buildContract({ startDate: '2025-06-01', endDate: '2030-05-31' })];
    expect(listReportYears(buildBooks({ contracts }), '2027-01-07')).toEqual([2027, 2026, 2025]);
  });

  test('a future expense adds its year', () => {
    const expenses = [buildExpense({ date: '2028-01-01' })];
    expect(listReportYears(buildBooks({ expenses }), '2027-01-07')).toEqual([2028, 2027]);
  });
});

test('sortBy orders a frozen list by each key in turn', () => {
  const items = Object.freeze([
    { amount: 10, id: 'b' },
    { amount: 10, id: 'a' },
    { amount: 9, id: 'c' },
  ]);
  expect(sortBy(items, 'amount', 'id').map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});
