import { isSnoozed, listTodos } from '../../../domain/tenancy/todos.js';
import {
  buildBooks,
  buildContract,
  buildEndChange,
  buildPayment,
  buildRentChange,
} from '../../support/books.js';

const listTodoTypes = (contract, today, otherBooks) =>
  listTodos(buildBooks({ contracts: [contract], ...otherBooks }), today).map(({ type }) => type);

describe('late rent', () => {
  const contract = buildContract();

  test('has the amount owed and the oldest unpaid due date', () => {
    const payments = [buildPayment(contract, { amount: 14_000_00 })];
    expect(listTodos(buildBooks({ contracts: [contract], payments }), '2026-03-10')).toEqual([
      { type: 'lateRent', contract, date: '2026-02-01', amount: 16_000_00 },
    ]);
  });

  test.each([[[]], [['write_off']], [['from_deposit']]])(
    'is not listed when the only payment kinds are %j',
    (kinds) => {
      const payments = kinds.map((kind) => buildPayment(contract, { kind }));
      expect(listTodoTypes(contract, '2026-03-10', { payments })).toEqual([]);
    },
  );

  test('is listed after the lease has ended', () => {
    const payments = [buildPayment(contract)];
    expect(listTodoTypes(contract, '2028-01-01', { payments })).toEqual(['lateRent']);
  });
});

describe('a lease that ends on 31 December', () => {
  const contract = buildContract();

  test.each([
    ['2026-09-30', []],
    ['2026-10-01', ['leaseEnding']],
    ['2026-12-31', ['leaseEnding']],
    ['2027-01-01', []],
  ])('gives on %s: %j', (today, expected) => {
    expect(listTodoTypes(contract, today)).toEqual(expected);
  });

  test('is not listed once it is extended', () => {
    const tenancyChanges = [buildEndChange(contract, { date: '2027-12-31' })];
    expect(listTodoTypes(contract, '2026-10-01', { tenancyChanges })).toEqual([]);
  });
});

describe('an index rise on a lease from 1 January 2026', () => {
  const contract = buildContract({ endDate: null });

  test.each([
    ['2026-10-31', []],
    ['2026-11-01', ['indexRise']],
  ])('gives on %s: %j', (today, expected) => {
    expect(listTodoTypes(contract, today)).toEqual(expected);
  });

  test('is not listed once it is scheduled', () => {
    const tenancyChanges = [buildRentChange(contract, { date: '2027-01-01' })];
    expect(listTodoTypes(contract, '2026-11-01', { tenancyChanges })).toEqual([]);
  });

  test('is not listed when the lease waives it', () => {
    const waivingContract = { ...contract, terms: { hasIndexRises: false } };
    expect(listTodoTypes(waivingContract, '2026-11-01')).toEqual([]);
  });
});

test.each([
  ['sent', ['signatureWaiting']],
  ['partially_signed', ['signatureWaiting']],
  ['draft', []],
  ['cancelled', []],
  ['rejected', []],
])('a contract with status %s gives %j', (status, expected) => {
  const contract = buildContract({ status, startDate: '2024-01-01' });
  expect(listTodoTypes(contract, '2026-11-01')).toEqual(expected);
});

test.each([
  ['indexRise', '2027-02-28', true],
  ['indexRise', '2027-03-01', false],
  ['lateRent', '2026-03-02', false],
])('after a snooze on 1 March 2026, %s on %s is snoozed: %s', (type, today, expected) => {
  const contract = buildContract();
  expect(isSnoozed({ type, contract }, { [contract.id]: '2026-03-01' }, today)).toBe(expected);
});
