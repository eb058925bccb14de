import { buildBooks, buildContract, buildExpense, buildStay } from '../../support/books.js';
import {
  expectRefusal,
  runBooksCommand,
  runBooksCommandOnFile,
} from '../../support/booksCommand.js';
import { buildFourHouseBooks, buildOneFlatBooks } from '../../support/taxBooks.js';

const runReport = (content) =>
  runBooksCommandOnFile('report', content, ['--year', '2026', '--today', '2026-03-15']);

test('prints only the report as JSON', () => {
  const { status, stdout, stderr } = runReport(buildOneFlatBooks());
  const month = { income: 10_000_00, expenses: 0, depreciation: 250_00 };
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  expect(JSON.parse(stdout)).toEqual({
    income: 120_000_00,
    expenses: 20_000_00,
    depreciation: 3_000_00,
    net: 97_000_00,
    taxable: 97_000_00,
    taxDue: 21_340_00,
    owed: 30_000_00,
    months: [month, month, { ...month, expenses: 20_000_00 }, ...Array(9).fill(month)],
  });
});

test('reads tax settings, tenancy changes and stays', () => {
  expect(JSON.parse(runReport(buildFourHouseBooks()).stdout)).toMatchObject({
    income: 467_804_19,
    taxDue: 37_568_00,
  });
});

test('treats a missing list as empty', () => {
  const { format, profile, houses, contracts } = buildOneFlatBooks();
  expect(JSON.parse(runReport({ format, profile, houses, contracts }).stdout).taxDue).toBe(
    26_400_00,
  );
});

test('reads a file with a byte order mark', () => {
  expect(JSON.parse(runReport(`\ufeff${JSON.stringify(buildOneFlatBooks())}`).stdout).taxDue).toBe(
    21_340_00,
  );
});

describe('invalid file', () => {
  const expense = buildExpense();

  test('refuses malformed JSON', () => {
    expectRefusal(runReport('{"format": 1,'), 'books.json as JSON');
  });

  test.each([
    ['format: Invalid literal value, expected 1', { format: 2 }],
    [
      'expenses.0.amount: expected øre as a JSON integer (received "1400")',
      { expenses: [buildExpense({ amount: '1400' })] },
    ],
    [
      'contracts.0.startDate: expected a valid day as YYYY-MM-DD (received "8/15/2026")',
      { contracts: [buildContract({ startDate: '8/15/2026' })] },
    ],
    [
      'contracts.0.status: expected one of draft',
      { contracts: [buildContract({ status: 'expired' })] },
    ],
    [
      'shortTermRentals.0: expected exactly one of monthlyRent and totalPrice',
      { shortTermRentals: [buildStay({ totalPrice: null })] },
    ],
    ['expenses.1.id: duplicate id', { expenses: [expense, expense] }],
    ['expenses.0.houseId: unknown house', { houses: [], expenses: [expense] }],
  ])('refuses with %p', (message, fields) => {
    expectRefusal(runReport(buildBooks(fields)), message);
  });
});

test.each([
  [['total'], 'Unknown command "total"'],
  [['report', '--year', '2026'], 'Expected one FILE, received 0'],
  [['report', 'books.json'], '--year is required'],
  [['report', 'books.json', '--year', '26'], '--year must be a year from 1970 to 2099'],
  [
    ['report', 'books.json', '--year', '2026', '--today', '7.1.2027'],
    '--today must be a valid day',
  ],
  [['report', 'missing.json', '--year', '2026'], 'no such file'],
])('refuses the arguments %j', (args, message) => {
  expectRefusal(runBooksCommand(args), message);
});
