import { addWriteOffAdjustments } from '../../../domain/tenancy/writeOffs.js';
import { buildBooks, buildContract, buildEndChange, buildPayment } from '../../support/books.js';

const contract = buildContract({ endDate: '2026-06-30' });
const januaryPayment = buildPayment(contract);
const februaryWriteOff = buildPayment(contract, { kind: 'write_off', date: '2026-02-05' });
const marchWriteOff = buildPayment(contract, { kind: 'write_off', date: '2026-03-05' });
const books = buildBooks({
  contracts: [contract],
  payments: [januaryPayment, februaryWriteOff, marchWriteOff],
});

const listReductions = (collection, record) =>
  addWriteOffAdjustments(books, [{ collection, record }])
    .slice(1)
    .map(({ record: { date, amount }, isDelete }) => [date, isDelete ? 'deleted' : amount]);

test.each([
  [
    'a part payment reduces the newest write-off',
    '2026-03-10',
    4_000_00,
    [['2026-03-05', 6_000_00]],
  ],
  [
    'a larger payment continues with the older write-off',
    '2026-03-10',
    13_000_00,
    [
      ['2026-03-05', 'deleted'],
      ['2026-02-05', 7_000_00],
    ],
  ],
  [
    'a payment in a later year covers the rent that is owed first',
    '2027-02-01',
    31_000_00,
    [['2026-03-05', 9_000_00]],
  ],
  ['rent paid 15 days early reduces nothing', '2026-03-17', 10_000_00, []],
  [
    'a payment 16 days before the due date is no advance',
    '2026-03-16',
    10_000_00,
    [['2026-03-05', 'deleted']],
  ],
  ['rent paid early through the last day reduces nothing', '2026-03-10', 30_000_00, []],
])('%s', (title, date, amount, expected) => {
  expect(listReductions('payments', buildPayment(contract, { date, amount }))).toEqual(expected);
});

test('an earlier last day deletes the write-off of the rent that it removes', () => {
  expect(
    listReductions('tenancyChanges', buildEndChange(contract, { date: '2026-02-28' })),
  ).toEqual([['2026-03-05', 'deleted']]);
});

test('a lower rent on a draft whose signing was undone reduces the write-off', () => {
  const draft = { ...contract, status: 'draft', monthlyRent: 9_000_00 };
  expect(listReductions('contracts', draft)).toEqual([['2026-03-05', 7_000_00]]);
});

test("another tenant's payment reduces nothing", () => {
  expect(listReductions('payments', buildPayment(buildContract()))).toEqual([]);
});

describe('a payment that has recovered both write-offs', () => {
  const recoveredWriteOffs = [
    { date: '2026-03-05', amount: 10_000_00 },
    { date: '2026-02-05', amount: 10_000_00 },
  ];
  const payment = buildPayment(contract, { date: '2026-03-10', amount: 20_000_00 });
  const storedPayment = { ...payment, recoveredWriteOffs };

  const listRestoredWriteOffs = (change) =>
    addWriteOffAdjustments({ ...books, payments: [januaryPayment, storedPayment] }, [
      { collection: 'payments', ...change },
    ])
      .slice(1)
      .map(({ record: { kind, date, amount } }) => [kind, date, amount]);

  test('records them', () => {
    const [{ record }] = addWriteOffAdjustments(books, [
      { collection: 'payments', record: payment },
    ]);
    expect(record.recoveredWriteOffs).toEqual(recoveredWriteOffs);
  });

  test('restores them when it is deleted', () => {
    expect(listRestoredWriteOffs({ record: storedPayment, isDelete: true })).toEqual([
      ['write_off', '2026-03-05', 10_000_00],
      ['write_off', '2026-02-05', 10_000_00],
    ]);
  });

  test('restores the difference when its amount is corrected', () => {
    expect(listRestoredWriteOffs({ record: { ...storedPayment, amount: 12_000_00 } })).toEqual([
      ['write_off', '2026-02-05', 8_000_00],
    ]);
  });
});
