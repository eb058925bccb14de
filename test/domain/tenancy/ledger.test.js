/** @jest-environment ./test/support/timeZoneEnvironment.cjs */
import { computeYearReport } from '../../../domain/report/yearReport.js';
import { computeLedger, computeTotalOwed } from '../../../domain/tenancy/ledger.js';
import {
  buildBooks,
  buildContract,
  buildEndChange,
  buildPayment,
  buildStay,
} from '../../support/books.js';
import { describeInTimeZones } from '../../support/timeZones.js';

const buildTenancyBooks = (contractFields, ...payments) => {
  const contract = buildContract(contractFields);
  return buildBooks({
    contracts: [contract],
    payments: payments.map((fields) => buildPayment(contract, fields)),
  });
};

describeInTimeZones('rent owed', () => {
  test('arrears remain after the lease has ended', () => {
    const books = buildTenancyBooks(
      { endDate: '2028-12-31' },
      { date: '2026-04-01', amount: 40_000_00 },
    );
    books.tenancyChanges.push(buildEndChange(books.contracts[0], { date: '2026-05-31' }));
    expect(computeYearReport(books, { year: 2026 }).income).toBe(50_000_00);
    expect(computeTotalOwed(books, '2027-01-07')).toBe(10_000_00);
  });

  test("December's rent paid in January is December's income", () => {
    const books = buildTenancyBooks(
      { startDate: '2026-12-01', monthlyRent: 16_000_00 },
      { date: '2027-01-05', amount: 16_000_00 },
    );
    expect(computeYearReport(books, { year: 2026 }).income).toBe(16_000_00);
    expect(computeTotalOwed(books, '2027-01-07')).toBe(0);
  });

  test.each([
    [{}, '2025-12-31', 0],
    [{}, '2026-01-01', 10_000_00],
    [{ dueDay: 28 }, '2026-02-27', 10_000_00],
    [{ dueDay: 28 }, '2026-02-28', 20_000_00],
    [{ startDate: '2026-04-16' }, '2026-04-15', 0],
    [{ startDate: '2026-04-16' }, '2026-04-16', 5_000_00],
    [{ endDate: null }, '2027-01-07', 130_000_00],
    [{ status: 'draft' }, '2027-01-07', 0],
  ])('a contract with %j owes on %s: %i øre', (fields, today, expected) => {
    expect(computeTotalOwed(buildTenancyBooks(fields), today)).toBe(expected);
  });

  test.each([
    ['2026-01-09', 10_000_00],
    ['2026-01-10', 0],
  ])('with a payment dated 10 January, the arrears on %s are %i øre', (today, expected) => {
    expect(computeTotalOwed(buildTenancyBooks({}, { date: '2026-01-10' }), today)).toBe(expected);
  });

  test('a part payment settles the oldest month first', () => {
    const books = buildTenancyBooks({ dueDay: 15 }, { amount: 14_000_00 });
    expect(computeLedger(books.contracts[0], books, '2026-03-10').months).toEqual([
      {
        month: '2026-01',
        dueDate: '2026-01-15',
        isDue: true,
        due: 10_000_00,
        paid: 10_000_00,
        owed: 0,
      },
      {
        month: '2026-02',
        dueDate: '2026-02-15',
        isDue: true,
        due: 10_000_00,
        paid: 4_000_00,
        owed: 6_000_00,
      },
      { month: '2026-03', dueDate: '2026-03-15', isDue: false, due: 10_000_00, paid: 0, owed: 0 },
    ]);
  });
});

test('an overpayment is credit', () => {
  const books = buildTenancyBooks({}, { amount: 25_000_00 });
  expect(computeLedger(books.contracts[0], books, '2026-01-31')).toMatchObject({
    owed: 0,
    credit: 15_000_00,
  });
});

test("one tenant's credit does not offset another's arrears", () => {
  const books = buildTenancyBooks({}, { amount: 25_000_00 });
  books.contracts.push(buildContract());
  expect(computeTotalOwed(books, '2026-01-31')).toBe(10_000_00);
});

test('a stay is never owed', () => {
  expect(computeTotalOwed(buildBooks({ shortTermRentals: [buildStay()] }), '2027-01-07')).toBe(0);
});

describe.each([
  ['payment', 0],
  ['from_deposit', 0],
  ['write_off', 10_000_00],
])('a payment of kind %s', (kind, expenses) => {
  const books = buildTenancyBooks({}, { kind });

  test('settles the rent', () => {
    expect(computeTotalOwed(books, '2026-01-31')).toBe(0);
  });

  test(`adds no income and ${expenses} øre of expenses`, () => {
    expect(computeYearReport(books, { year: 2026 })).toMatchObject({
      income: 120_000_00,
      expenses,
    });
  });
});

test('a write-off is no expense while its contract is a draft', () => {
  expect(
    computeYearReport(buildTenancyBooks({ status: 'draft' }, { kind: 'write_off' }), { year: 2026 })
      .expenses,
  ).toBe(0);
});
