/** @jest-environment ./test/support/timeZoneEnvironment.cjs */
import { computeYearReport } from '../../../domain/report/yearReport.js';
import {
  getCurrentRent,
  getEffectiveEndDate,
  getNextCreatedAt,
  getTenancyTerms,
} from '../../../domain/tenancy/terms.js';
import { buildBooks, buildContract, buildEndChange, buildRentChange } from '../../support/books.js';
import { describeInTimeZones } from '../../support/timeZones.js';

const EARLIER_INSTANT = '2026-02-01T10:00:00.000Z';
const LATER_INSTANT = '2026-02-02T10:00:00.000Z';

const contract = buildContract({ startDate: '2025-03-01', endDate: null, monthlyRent: 12_000_00 });

const computeReport = (tenancyChanges, contracts = [contract]) =>
  computeYearReport(buildBooks({ contracts, tenancyChanges }), { year: 2026 });

describeInTimeZones('tenancy changes', () => {
  test('an index rise applies from its date', () => {
    const rise = buildRentChange(contract, { date: '2026-03-01', monthlyRent: 12_360_00 });
    expect(computeReport([rise]).income).toBe(147_600_00);
  });

  test('a month with several rents is weighted by days and rounded once', () => {
    const changes = [
      buildRentChange(contract, { date: '2026-01-21', monthlyRent: 14_000_00 }),
      buildRentChange(contract, { date: '2026-01-11', monthlyRent: 13_000_00 }),
    ];
    expect(computeReport(changes).months[0].income).toBe(13_032_26);
  });

  test('rent stops after a move-out', () => {
    expect(computeReport([buildEndChange(contract, { date: '2026-04-15' })]).income).toBe(
      42_000_00,
    );
  });

  test('rent continues through an extension', () => {
    const fixedTerm = { ...contract, endDate: '2026-02-28' };
    expect(
      computeReport([buildEndChange(fixedTerm, { date: '2026-06-30' })], [fixedTerm]).income,
    ).toBe(72_000_00);
  });
});

test.each([
  ['2027-06-30', '2026-05-31'],
  ['2026-05-31', '2027-06-30'],
])('an end on %s is replaced by a newer end on %s', (oldDate, newDate) => {
  const changes = [
    buildEndChange(contract, { date: newDate, createdAt: LATER_INSTANT }),
    buildEndChange(contract, { date: oldDate, createdAt: EARLIER_INSTANT }),
  ];
  expect(getEffectiveEndDate(contract, changes)).toBe(newDate);
});

test('of two end changes without createdAt, the one listed last applies', () => {
  const changes = ['2026-05-31', '2027-06-30'].map((date) => buildEndChange(contract, { date }));
  expect(getEffectiveEndDate(contract, changes)).toBe('2027-06-30');
});

test('of two rent changes for one day, the newer applies', () => {
  const date = '2026-01-01';
  const changes = [
    buildRentChange(contract, { date, monthlyRent: 13_000_00, createdAt: LATER_INSTANT }),
    buildRentChange(contract, { date, monthlyRent: 31_000_00, createdAt: EARLIER_INSTANT }),
  ];
  expect(computeReport(changes).income).toBe(156_000_00);
});

test('changes do not apply while the contract is a draft', () => {
  expect(
    getEffectiveEndDate({ ...contract, status: 'draft' }, [buildEndChange(contract)]),
  ).toBeNull();
});

test('an end change with a null date removes the end date', () => {
  const fixedTerm = { ...contract, endDate: '2026-02-28' };
  const changes = [buildEndChange(fixedTerm, { date: null })];
  expect(computeReport(changes, [fixedTerm]).income).toBe(144_000_00);
});

test('the current rent of an ended tenancy ignores a change after its end', () => {
  const terms = getTenancyTerms(contract, [
    buildEndChange(contract, { date: '2026-05-31' }),
    buildRentChange(contract, { date: '2026-07-01' }),
  ]);
  expect(getCurrentRent(terms, '2026-08-01')).toBe(12_000_00);
});

test.each([
  [EARLIER_INSTANT, LATER_INSTANT, LATER_INSTANT],
  [LATER_INSTANT, EARLIER_INSTANT, '2026-02-02T10:00:00.001Z'],
  [undefined, EARLIER_INSTANT, EARLIER_INSTANT],
])('after a change created at %s, the clock %s gives createdAt %s', (createdAt, now, expected) => {
  expect(getNextCreatedAt([buildEndChange(contract, { createdAt })], now)).toBe(expected);
});
