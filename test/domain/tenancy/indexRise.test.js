import {
  computeMaxRent,
  getBaseRent,
  getEarliestRiseDate,
  suggestRiseDate,
} from '../../../domain/tenancy/indexRise.js';
import { getTenancyTerms } from '../../../domain/tenancy/terms.js';
import { buildContract, buildRentChange } from '../../support/books.js';

test.each([
  [12_000_00, 100, 103, 12_360_00],
  [14_000_00, 130.9, 138.9, 14_855_00],
  [10_000_00, 100, 102.1, 10_210_00],
  [9_999_99, 100, 100, 9_999_00],
])('%i øre from index %d to %d is at most %i øre', (monthlyRent, oldIndex, newIndex, expected) => {
  expect(computeMaxRent(monthlyRent, { oldIndex, newIndex })).toBe(expected);
});

describe.each([
  ['2025-03-01', '2025-12-01', '2026-03-01', '2026-03-01'],
  ['2025-03-01', '2026-02-01', '2026-03-01', '2026-03-01'],
  ['2025-03-01', '2026-02-02', '2026-03-02', '2026-04-01'],
  ['2025-08-15', '2026-01-10', '2026-08-15', '2026-09-01'],
])('rent set on %s with notice on %s', (date, noticeDate, earliestDate, suggestedDate) => {
  test(`can rise from ${earliestDate}`, () => {
    expect(getEarliestRiseDate({ date }, noticeDate)).toBe(earliestDate);
  });

  test(`is suggested to rise from ${suggestedDate}`, () => {
    expect(suggestRiseDate({ date }, noticeDate)).toBe(suggestedDate);
  });
});

describe('the base rent', () => {
  const contract = buildContract();
  const terms = getTenancyTerms(contract, [
    buildRentChange(contract, { date: '2026-07-01', monthlyRent: 11_000_00 }),
    buildRentChange(contract, { date: '2027-07-01', monthlyRent: 12_000_00 }),
  ]);

  test('is the last rent set within the tenancy', () => {
    expect(getBaseRent(terms)).toEqual({ date: '2026-07-01', monthlyRent: 11_000_00 });
  });

  test('of a saved rise is the rent before it', () => {
    expect(getBaseRent(terms, '2026-07-01')).toEqual({
      date: '2026-01-01',
      monthlyRent: 10_000_00,
    });
  });
});
