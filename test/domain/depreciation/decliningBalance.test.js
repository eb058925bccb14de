import { computeYearReport } from '../../../domain/report/yearReport.js';
import { buildBooks, buildDepreciationItem, buildHouse } from '../../support/books.js';
import { buildHouseWithUse } from '../../support/taxBooks.js';

const computeReport = (house, items, year) => {
  const depreciationItems = items.map((fields) => buildDepreciationItem(fields));
  return computeYearReport(buildBooks({ houses: [house], depreciationItems }), { year });
};

const listCharges = (items, { decliningFromYear = 2020, years }) =>
  years.map((year) => computeReport(buildHouse({ decliningFromYear }), items, year).depreciation);

describe('declining balance', () => {
  test('a pooled sofa and a small washer are both charged in December', () => {
    const items = [
      { cost: 36_000_00, purchaseDate: '2026-08-10' },
      { cost: 8_000_00, purchaseDate: '2026-10-05', lifetimeYears: 8 },
    ];
    const report = computeReport(buildHouse({ decliningFromYear: 2026 }), items, 2026);
    expect([report.depreciation, report.months[11].depreciation]).toEqual([15_200_00, 15_200_00]);
  });

  // The item of 100,000 kr keeps the pool above the limit and is charged 20,000 kr.
  test.each([
    [2023, 14_999_99, 10, 34_999_99],
    [2023, 15_000_00, 10, 23_000_00],
    [2024, 15_000_00, 10, 35_000_00],
    [2024, 29_999_99, 10, 49_999_99],
    [2024, 30_000_00, 10, 26_000_00],
    [2026, 50_000_00, 2, 70_000_00],
    [2026, 50_000_00, 3, 30_000_00],
  ])(
    'in %i, an item of %i øre that lasts %i years brings the charge to %i øre',
    (year, cost, lifetimeYears, expected) => {
      const purchaseDate = `${year}-12-31`;
      const items = [
        { cost: 100_000_00, purchaseDate },
        { cost, purchaseDate, lifetimeYears },
      ];
      expect(listCharges(items, { years: [year] })).toEqual([expected]);
    },
  );

  test('a pool at exactly the limit is charged 20%, and in full the year after', () => {
    expect(listCharges([{ cost: 37_500_00 }], { years: [2026, 2027, 2028, 2029] })).toEqual([
      7_500_00, 6_000_00, 24_000_00, 0,
    ]);
  });

  test('a pool one øre under the limit is charged in full', () => {
    expect(listCharges([{ cost: 37_499_99 }], { years: [2026, 2027] })).toEqual([
      7_500_00, 29_999_99,
    ]);
  });

  test('the pool is compared with the limit of the year charged', () => {
    const items = [{ cost: 25_000_00, purchaseDate: '2022-06-01' }];
    expect(listCharges(items, { years: [2022, 2023, 2024] })).toEqual([
      5_000_00, 4_000_00, 16_000_00,
    ]);
  });

  test('an older item enters the pool at its straight-line value', () => {
    const items = [{ cost: 60_000_00, purchaseDate: '2024-01-10' }];
    expect(listCharges(items, { decliningFromYear: 2026, years: [2025, 2026, 2027] })).toEqual([
      6_000_00, 9_600_00, 7_680_00,
    ]);
  });

  test('an older small item is deducted in the year of the switch', () => {
    const items = [{ cost: 10_000_00, purchaseDate: '2024-01-10' }];
    expect(listCharges(items, { decliningFromYear: 2026, years: [2025, 2026, 2027] })).toEqual([
      1_000_00, 8_000_00, 0,
    ]);
  });

  test('the limit of the purchase year decides whether an older item is small', () => {
    const items = [{ cost: 20_000_00, purchaseDate: '2023-01-10' }, { cost: 100_000_00 }];
    expect(listCharges(items, { decliningFromYear: 2026, years: [2026] })).toEqual([22_800_00]);
  });
});

describe('legal ceiling for an item of 60,000 kr', () => {
  const getExceededCeiling = (house, lifetimeYears) =>
    computeReport(house, [{ cost: 60_000_00, lifetimeYears }], 2026).houses[0].exceededCeiling;

  test('straight line over three years exceeds it', () => {
    expect(getExceededCeiling(buildHouse(), 3)).toEqual({
      straightLine: 20_000_00,
      ceiling: 12_000_00,
    });
  });

  test('straight line over five years equals it', () => {
    expect(getExceededCeiling(buildHouse(), 5)).toBeNull();
  });

  test('it does not apply after the switch', () => {
    expect(getExceededCeiling(buildHouse({ decliningFromYear: 2026 }), 3)).toBeNull();
  });

  test('it does not apply where depreciation is not deducted', () => {
    expect(getExceededCeiling(buildHouseWithUse('own_holiday_home'), 3)).toBeNull();
  });
});
