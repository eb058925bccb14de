import { getAffectedYears } from '../../../domain/contracts/affectedYears.js';
import { buildBooks, buildContract, buildEndChange, buildPayment } from '../../support/books.js';

const contract = buildContract({ startDate: '2025-08-01', endDate: '2026-07-31' });

test('the years run from the start date to the end date', () => {
  expect(getAffectedYears(contract, buildBooks())).toEqual({ firstYear: 2025, lastYear: 2026 });
});

test('a contract without an end date has no last year', () => {
  expect(getAffectedYears({ ...contract, endDate: null }, buildBooks()).lastYear).toBeNull();
});

test('an extension moves the last year', () => {
  const tenancyChanges = [buildEndChange(contract, { date: '2028-01-31' })];
  expect(getAffectedYears(contract, buildBooks({ tenancyChanges })).lastYear).toBe(2028);
});

test('a write-off after the end moves the last year', () => {
  const payments = [buildPayment(contract, { kind: 'write_off', date: '2027-03-01' })];
  expect(getAffectedYears(contract, buildBooks({ payments })).lastYear).toBe(2027);
});
