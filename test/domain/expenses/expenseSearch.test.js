import { filterExpenses } from '../../../domain/expenses/filterExpenses.js';
import { listKnownSuppliers } from '../../../domain/expenses/suppliers.js';
import { buildExpense } from '../../support/books.js';

const expenses = [
  buildExpense({ supplier: 'Rørlegger AS', amount: 1_250_50, date: '2026-01-01' }),
  buildExpense({ supplier: 'ELVIA', category: 'other', amount: 300_00, date: '2026-02-01' }),
  buildExpense({ supplier: 'Elvia', category: 'electricity', amount: 400_00, date: '2026-03-01' }),
];

test.each([
  [' RØR ', [1_250_50]],
  ['strøm', [400_00]],
  ['1 250', [1_250_50]],
  ['1250,50', [1_250_50]],
  ['1250,40', []],
  ['(', []],
])('a search for "%s" finds %j', (query, expected) => {
  const filters = { query, year: null, category: null, isMissingReceipt: false };
  const matches = filterExpenses(expenses, filters, {
    categoryLabels: { electricity: 'Strøm' },
    attachmentOwnerIds: new Set(),
  });

  expect(matches.map(({ amount }) => amount)).toEqual(expected);
});

test('a supplier is recalled once, from its latest expense', () => {
  expect(listKnownSuppliers(expenses)).toMatchObject([
    { supplier: 'Elvia', category: 'electricity' },
    { supplier: 'Rørlegger AS', category: 'maintenance' },
  ]);
});
