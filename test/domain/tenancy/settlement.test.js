import { computeSettlement, suggestArrears } from '../../../domain/tenancy/settlement.js';
import { buildBooks, buildContract, buildPayment } from '../../support/books.js';

test.each([
  [12_360_00, 2_500_00, { coveredArrears: 12_360_00, refund: 21_140_00, shortfall: 0 }],
  [0, 0, { coveredArrears: 0, refund: 36_000_00, shortfall: 0 }],
  [30_000_00, 10_000_00, { coveredArrears: 30_000_00, refund: 0, shortfall: 4_000_00 }],
  [40_000_00, 2_500_00, { coveredArrears: 36_000_00, refund: 0, shortfall: 6_500_00 }],
])(
  '36,000 kr less %i øre of arrears and %i øre of damage gives %j',
  (arrears, damage, expected) => {
    expect(computeSettlement(36_000_00, { arrears, damage })).toEqual(expected);
  },
);

describe('the suggested arrears', () => {
  const contract = buildContract({ endDate: '2026-04-15', dueDay: 28 });

  const suggestWithPayments = (...payments) =>
    suggestArrears(
      contract,
      buildBooks({ payments: payments.map((fields) => buildPayment(contract, fields)) }),
      '2026-04-20',
    );

  test('include a last month that is not due yet', () => {
    expect(suggestWithPayments({ amount: 30_000_00 })).toBe(5_000_00);
  });

  test('include what was taken from the deposit before', () => {
    expect(
      suggestWithPayments({ amount: 30_000_00 }, { kind: 'from_deposit', amount: 5_000_00 }),
    ).toBe(5_000_00);
  });

  test('are 0 when the landlord records no payments', () => {
    expect(suggestWithPayments()).toBe(0);
  });
});
