import { sumAmounts } from '../../../domain/money.js';
import { filterLines } from '../../../domain/report/filterLines.js';
import { listYearLines } from '../../../domain/report/yearLines.js';
import { computeYearReport } from '../../../domain/report/yearReport.js';
import { explainHouseTax, explainTaxDue } from '../../../domain/tax/explanation.js';
import { buildBooks, buildExpense, buildProfile, buildStay } from '../../support/books.js';
import { createLocale, replaceNoBreakSpaces } from '../../support/locale.js';
import { buildHouseWithUse, buildOneFlatBooks } from '../../support/taxBooks.js';

const locale = createLocale();
const year = 2026;

// 120,000 kr of long rent, 50,000 kr of short rent, 20,000 kr of costs and 3,000 kr of depreciation.
const buildMixedBooks = (use, sharePercent) =>
  buildOneFlatBooks({
    houses: [buildHouseWithUse(use, { sharePercent })],
    shortTermRentals: [buildStay({ totalPrice: 50_000_00 })],
  });

const listRows = (books) => explainHouseTax(computeYearReport(books, { year }).houses[0], locale);

const listLabelsAndAmounts = (books) =>
  listRows(books).map(({ label, amount }) => [replaceNoBreakSpaces(label), amount]);

test('half a rental flat shows the whole house before the share', () => {
  expect(listLabelsAndAmounts(buildMixedBooks('rental', 50))).toEqual([
    ['Rent that is taxed', 170_000_00],
    ['Deducted costs', -20_000_00],
    ['Deducted depreciation', -3_000_00],
    ['The whole house', 147_000_00],
    ['Taxable', 73_500_00],
  ]);
});

test('a basement flat shows its tax-free rent and the costs that give no deduction', () => {
  expect(listLabelsAndAmounts(buildMixedBooks('own_home_half'))).toEqual([
    ['120,000 kr is tax-free', 0],
    ['85% of 50,000 − 15,000', 29_750_00],
    ['20,000 kr of costs gives no deduction', 0],
    ['3,000 kr of depreciation gives no deduction', 0],
    ['Taxable', 29_750_00],
  ]);
});

test('a cabin within the allowance is tax-free', () => {
  const books = buildBooks({
    houses: [buildHouseWithUse('own_holiday_home')],
    shortTermRentals: [buildStay({ totalPrice: 15_000_00 })],
  });
  expect(listLabelsAndAmounts(books)).toEqual([
    ['15,000 kr is tax-free', 0],
    ['Taxable', 0],
  ]);
});

test.each([
  ['rental', 'taxedIncome', 170_000_00],
  ['rental', 'deductedExpenses', 20_000_00],
  ['own_home_half', 'taxFree', 120_000_00],
  ['own_home_most', 'taxedIncome', 120_000_00],
  ['own_home_most', 'standard', 50_000_00],
  ['own_holiday_home', 'standard', 170_000_00],
])('for %s, the row %s opens lines that sum to %d', (use, rowKey, expected) => {
  const books = buildMixedBooks(use);
  const { lineFilters } = listRows(books).find(({ key }) => key === rowKey);
  expect(sumAmounts(filterLines(listYearLines(books, { year }), lineFilters))).toBe(expected);
});

test.each([
  ['18.5% of 97,000 kr', buildOneFlatBooks({ profile: buildProfile({ taxRate: 0.185 }) })],
  ['Costs exceed the rent by 1,000 kr', buildBooks({ expenses: [buildExpense()] })],
])('the tax is explained as "%s"', (expected, books) => {
  const { caption } = explainTaxDue(computeYearReport(books, { year }), locale);
  expect(replaceNoBreakSpaces(caption)).toContain(expected);
});
