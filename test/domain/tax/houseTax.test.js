import { computeYearReport } from '../../../domain/report/yearReport.js';
import { computeTaxDue } from '../../../domain/tax/houseTax.js';
import { getTaxSetting } from '../../../domain/tax/taxSettings.js';
import {
  buildBooks,
  buildContract,
  buildDepreciationItem,
  buildEndChange,
  buildExpense,
  buildHouse,
  buildOtherIncome,
  buildStay,
  createId,
} from '../../support/books.js';
import { buildExpenses, buildHouseWithUse } from '../../support/taxBooks.js';

const computeHouse = (use, records, { year = 2026, sharePercent } = {}) => {
  const houses = [buildHouseWithUse(use, { sharePercent })];
  return computeYearReport(buildBooks({ houses, ...records }), { year }).houses[0];
};

const buildJanuaryLease = (monthlyRent) => buildContract({ endDate: '2026-01-31', monthlyRent });

describe('use of the house', () => {
  test.each([
    ['rental', 141_000_00],
    ['own_home_half', 8_500_00],
    ['own_home_most', 124_500_00],
    ['own_holiday_home', 110_500_00],
  ])('%s with long rent, a stay and costs has %i øre taxable', (use, expected) => {
    const records = {
      contracts: [buildContract()],
      shortTermRentals: [buildStay({ totalPrice: 25_000_00 })],
      expenses: [buildExpense()],
      depreciationItems: [buildDepreciationItem()],
    };
    expect(computeHouse(use, records)).toMatchObject({ net: 141_000_00, taxable: expected });
  });

  test("a basement flat in the owner's home is tax-free", () => {
    const books = buildBooks({
      houses: [buildHouseWithUse('own_home_half')],
      contracts: [buildContract({ monthlyRent: 8_500_00 })],
      expenses: buildExpenses({ other: 9_000_00 }),
    });
    expect(computeYearReport(books, { year: 2026 })).toMatchObject({
      net: 93_000_00,
      taxable: 0,
      taxDue: 0,
    });
  });

  test.each([
    [2023, 'rental', 100],
    [2024, 'own_home_half', 100],
    [2025, 'own_home_half', 100],
    [2026, 'rental', 50],
  ])('the setting for %i is %s with a share of %i', (year, use, sharePercent) => {
    const taxSettings = [
      { fromYear: 2026, use: 'rental', sharePercent: 50 },
      { fromYear: 2024, use: 'own_home_half', sharePercent: 100 },
    ];
    expect(getTaxSetting(buildHouse({ taxSettings }), year)).toEqual({ use, sharePercent });
  });
});

describe('standard method', () => {
  describe.each(['own_holiday_home', 'own_home_half', 'own_home_most'])('%s', (use) => {
    test.each([
      [2024, 10_000_00, 0],
      [2024, 10_000_01, 1],
      [2024, 15_000_00, 4_250_00],
      [2025, 15_000_00, 0],
      [2025, 15_000_01, 1],
      [2025, 50_000_00, 29_750_00],
      [2027, 50_000_00, 29_750_00],
    ])('in %i, three weeks for %i øre have %i øre taxable', (year, totalPrice, expected) => {
      const stay = buildStay({ startDate: `${year}-07-01`, endDate: `${year}-07-22`, totalPrice });
      expect(computeHouse(use, { shortTermRentals: [stay] }, { year }).taxable).toBe(expected);
    });
  });

  test('each house has its own allowance', () => {
    const houses = [createId(), createId()].map((id) =>
      buildHouseWithUse('own_holiday_home', { id }),
    );
    const shortTermRentals = houses.map(({ id }) =>
      buildStay({ houseId: id, totalPrice: 16_000_00 }),
    );
    expect(
      computeYearReport(buildBooks({ houses, shortTermRentals }), { year: 2026 }).taxable,
    ).toBe(1_700_00);
  });

  test('the report has the terms of the calculation', () => {
    const shortTermRentals = [buildStay({ totalPrice: 50_000_00 })];
    expect(computeHouse('own_holiday_home', { shortTermRentals }).standard).toEqual({
      income: 50_000_00,
      allowance: 15_000_00,
      excess: 35_000_00,
      percent: 85,
      result: 29_750_00,
    });
  });
});

describe('own home, mostly let', () => {
  test.each([
    [20_000_00, 0],
    [20_000_01, 19_000_01],
  ])('%i øre of rent with 1,000 kr of costs has %i øre taxable', (rent, expected) => {
    const records = { contracts: [buildJanuaryLease(rent)], expenses: [buildExpense()] };
    expect(computeHouse('own_home_most', records).taxable).toBe(expected);
  });

  test('the limit is tested before the share', () => {
    const contracts = [buildJanuaryLease(30_000_00)];
    expect(computeHouse('own_home_most', { contracts }, { sharePercent: 50 }).taxable).toBe(
      15_000_00,
    );
  });

  test('short lettings do not count towards the limit', () => {
    const records = { contracts: [buildJanuaryLease(20_000_00)], shortTermRentals: [buildStay()] };
    expect(computeHouse('own_home_most', records).taxable).toBe(0);
  });

  test('other income counts towards the limit', () => {
    const records = {
      contracts: [buildJanuaryLease(20_000_00)],
      otherIncomes: [buildOtherIncome()],
    };
    expect(computeHouse('own_home_most', records).taxable).toBe(20_500_00);
  });
});

describe('a letting from 1 January is short under 30 days', () => {
  const isShort = (records) => computeHouse('own_home_half', records).shortIncome > 0;

  describe.each([
    ['2026-01-29', true],
    ['2026-01-30', false],
  ])('through %s: %p', (endDate, expected) => {
    test('contract', () => {
      expect(isShort({ contracts: [buildContract({ endDate })] })).toBe(expected);
    });

    test('contract with a changed end', () => {
      const contract = buildContract({ endDate: null });
      const tenancyChanges = [buildEndChange(contract, { date: endDate })];
      expect(isShort({ contracts: [contract], tenancyChanges })).toBe(expected);
    });

    test('stay with a monthly rent', () => {
      const stay = buildStay({ startDate: '2026-01-01', endDate, monthlyRent: 10_000_00 });
      expect(isShort({ shortTermRentals: [stay] })).toBe(expected);
    });
  });

  test.each([
    ['2026-01-30', true],
    ['2026-01-31', false],
  ])('priced stay with checkout on %s: %p', (endDate, expected) => {
    expect(isShort({ shortTermRentals: [buildStay({ startDate: '2026-01-01', endDate })] })).toBe(
      expected,
    );
  });
});

describe('ownership share', () => {
  test('half a flat is taxed on half its result, with no deduction for an improvement', () => {
    const records = {
      contracts: [buildContract()],
      expenses: buildExpenses({ common_costs: 30_000_00, improvement: 40_000_00 }),
    };
    expect(computeHouse('rental', records, { sharePercent: 50 })).toMatchObject({
      expenses: 30_000_00,
      net: 90_000_00,
      taxable: 45_000_00,
    });
  });

  test.each([
    ['profit', { otherIncomes: [buildOtherIncome({ amount: 1_01 })] }, 51],
    ['loss', { expenses: [buildExpense({ amount: 1_01 })] }, -51],
  ])('half an øre of %s rounds away from zero', (_, records, expected) => {
    expect(computeHouse('rental', records, { sharePercent: 50 }).taxable).toBe(expected);
  });
});

test.each([
  [24_99, 0.22, 5_00],
  [25_00, 0.22, 6_00],
  [97_000_00, 0.185, 17_945_00],
  [100_00, 0.185, 19_00],
  [-1, 0.22, 0],
])('%i øre at a rate of %p gives %i øre of tax', (taxable, taxRate, expected) => {
  expect(computeTaxDue(taxable, taxRate)).toBe(expected);
});

test.each([
  [2026, true],
  [2027, false],
])('areRatesConfirmed for %i is %p', (year, expected) => {
  expect(computeYearReport(buildBooks(), { year }).areRatesConfirmed).toBe(expected);
});
