/** @jest-environment ./test/support/timeZoneEnvironment.cjs */
import {
  getRemainingValue,
  getYearlyAmount,
  listStraightLineCharges,
} from '../../../domain/depreciation/straightLine.js';
import { computeYearReport } from '../../../domain/report/yearReport.js';
import { buildBooks, buildDepreciationItem } from '../../support/books.js';
import { describeInTimeZones } from '../../support/timeZones.js';

const sofa = buildDepreciationItem({
  cost: 30_000_00,
  purchaseDate: '2026-01-15',
  lifetimeYears: 10,
});
const washer = buildDepreciationItem({
  cost: 10_000_00,
  purchaseDate: '2023-10-05',
  lifetimeYears: 3,
});

describeInTimeZones('straight line', () => {
  test('30,000 kr over ten years is 3,000 kr a year', () => {
    expect(getYearlyAmount(sofa)).toBe(3_000_00);
  });

  test.each([
    [2022, 0],
    [2023, 833_33],
    [2024, 3_333_34],
    [2025, 3_333_33],
    [2026, 2_500_00],
    [2027, 0],
  ])('an item bought in October 2023 is charged in %i: %i øre', (year, expected) => {
    expect(
      computeYearReport(buildBooks({ depreciationItems: [washer] }), { year }).depreciation,
    ).toBe(expected);
  });

  test('a month is charged the difference between two rounded totals', () => {
    expect(listStraightLineCharges(washer, 2023)).toEqual([
      { date: '2023-10-05', amount: 277_78 },
      { date: '2023-11-01', amount: 277_78 },
      { date: '2023-12-01', amount: 277_77 },
    ]);
  });

  test.each([
    ['2026-01-14', 30_000_00],
    ['2026-01-15', 29_750_00],
    ['2026-12-31', 27_000_00],
    ['2035-11-30', 250_00],
    ['2035-12-01', 0],
    ['2050-01-01', 0],
  ])('the remaining value on %s is %i øre', (day, expected) => {
    expect(getRemainingValue(sofa, day)).toBe(expected);
  });
});
