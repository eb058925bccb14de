import fc from 'fast-check';

import { BOOKS_COLLECTIONS } from '../../../domain/collections.js';
import { listDepreciationLines } from '../../../domain/depreciation/houseDepreciation.js';
import { formatAmountForInput, LANGUAGES } from '../../../domain/format.js';
import { computeStayIncome } from '../../../domain/income/stayIncome.js';
import { divideAmount, scaleAmount, sumAmounts } from '../../../domain/money.js';
import { parseAmount } from '../../../domain/parseAmount.js';
import { listYears } from '../../../domain/periods.js';
import { listYearLines } from '../../../domain/report/yearLines.js';
import { computeYearReport } from '../../../domain/report/yearReport.js';
import { computeLedger } from '../../../domain/tenancy/ledger.js';
import { buildBooks, buildHouse } from '../../support/books.js';
import {
  amountArbitrary,
  booksArbitrary,
  itemArbitrary,
  pricedStayArbitrary,
  yearArbitrary,
} from '../../support/booksArbitraries.js';
import { prepareReturn } from '../../support/taxBooks.js';

const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 2026, numRuns: 200 });

test('the months sum to the year', () => {
  assertProperty(booksArbitrary, yearArbitrary, (books, year) => {
    const report = computeYearReport(books, { year });
    for (const key of ['income', 'expenses', 'depreciation']) {
      expect(sumAmounts(report.months, (month) => month[key])).toBe(report[key]);
    }
  });
});

test('the lines sum to their totals', () => {
  assertProperty(booksArbitrary, yearArbitrary, (books, year) => {
    const report = computeYearReport(books, { year });
    const lines = listYearLines(books, { year });
    const sumKind = (kind) => sumAmounts(lines.filter((line) => line.kind === kind));
    expect(sumKind('income')).toBe(report.income);
    expect(sumKind('expense')).toBe(report.expenses);
    expect(sumKind('expense')).toBe(sumAmounts(report.expensesByCategory));
    expect(sumKind('depreciation')).toBe(report.depreciation);
    expect(sumKind('nonDeductible')).toBe(sumAmounts(report.nonDeductibleByCategory));
  });
});

test.each([
  ['straight line', fc.constant(undefined)],
  ['a switch to the declining balance', yearArbitrary],
])('depreciation sums to the cost with %s', (_, switchYearArbitrary) => {
  assertProperty(itemArbitrary, switchYearArbitrary, (item, decliningFromYear) => {
    const house = buildHouse({ id: item.houseId, decliningFromYear });
    const books = buildBooks({ houses: [house], depreciationItems: [item] });
    const lines = listYears(2022, 2070).flatMap((year) =>
      listDepreciationLines(books, house, year),
    );
    expect(sumAmounts(lines)).toBe(item.cost);
  });
});

test("a stay's months sum to its price", () => {
  assertProperty(pricedStayArbitrary, (stay) => {
    expect(computeStayIncome(stay)).toBe(stay.totalPrice);
  });
});

test("a ledger's months sum to its arrears", () => {
  assertProperty(booksArbitrary, (books) => {
    for (const contract of books.contracts) {
      const ledger = computeLedger(contract, books, '2026-06-15');
      expect(sumAmounts(ledger.months, (month) => month.owed)).toBe(ledger.owed);
    }
  });
});

test('the return does not depend on the order of the records', () => {
  assertProperty(booksArbitrary, yearArbitrary, (books, year) => {
    const reversedLists = BOOKS_COLLECTIONS.map((name) => [name, [...books[name]].reverse()]);
    const reversedBooks = { ...books, ...Object.fromEntries(reversedLists) };
    expect(prepareReturn(reversedBooks, { year })).toEqual(prepareReturn(books, { year }));
  });
});

test("the return's closing value is its basis less its charge", () => {
  assertProperty(booksArbitrary, yearArbitrary, (books, year) => {
    const balances = prepareReturn(books, { year })
      .payload.fastEiendom.flatMap((property) => property.fastEiendomSomUtleieobjekt)
      .flatMap((element) => element.avskrivningAvAnleggsmiddel ?? []);
    for (const balance of balances) {
      const basis = balance.inngaaendeVerdi + balance.anskaffelseskost;
      expect(basis - balance.avskrivning).toBe(balance.utgaaendeVerdi);
    }
  });
});

test('divideAmount agrees with decimal arithmetic', () => {
  const dayCountArbitrary = fc.integer({ min: 1, max: 50_000 });
  assertProperty(
    amountArbitrary,
    dayCountArbitrary,
    dayCountArbitrary,
    (amount, numerator, denominator) => {
      expect(divideAmount(amount * numerator, denominator)).toBe(
        scaleAmount(amount, numerator, denominator),
      );
    },
  );
});

test('an amount shown in a field parses to itself', () => {
  assertProperty(amountArbitrary, fc.constantFrom(...LANGUAGES), (amount, language) => {
    expect(parseAmount(formatAmountForInput(amount, language))).toEqual({ amount });
  });
});
