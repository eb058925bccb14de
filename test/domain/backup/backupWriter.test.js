import { unzipSync } from 'fflate';

import { buildCompleteBooks, createFileBytes } from '../../support/backupBooks.js';
import { extractBooksFile, writeBackupZip } from '../../support/backupZips.js';
import {
  buildAttachment,
  buildBooks,
  buildExpense,
  buildHouse,
  createId,
} from '../../support/books.js';
import { runBooksCommandOnFile } from '../../support/booksCommand.js';

const listFilePaths = (books) =>
  Object.keys(unzipSync(writeBackupZip(books))).filter((path) => path !== 'books.json');

const buildBooksWithReceipts = (houses, expenses) =>
  buildBooks({
    houses,
    expenses,
    attachments: expenses.map((expense) => buildAttachment(expense)),
  });

test('names each file after its house and record', () => {
  expect(listFilePaths(buildCompleteBooks())).toEqual([
    'Storgata 1/Expenses/2026/2026-03-01 Rørlegger AS.pdf',
    'Storgata 1/Depreciation/2026-01-15 Sofa.jpg',
    'Storgata 1/Contracts/2026-01-01 Ola Hansen/Photo.jpg',
    'Storgata 1/Contracts/2026-01-01 Ola Hansen/Lease.pdf',
    'Storgata 1/Contracts/2026-01-01 Ola Hansen/Signed lease.pdf',
    'Storgata 1/Contracts/2027-01-01 Åse Lie/Lease.pdf',
  ]);
});

test('stores a file byte for byte', () => {
  const entries = unzipSync(writeBackupZip(buildCompleteBooks()));
  expect(entries['Storgata 1/Expenses/2026/2026-03-01 Rørlegger AS.pdf']).toEqual(
    createFileBytes('invoice.pdf'),
  );
});

test.each([
  ['Lia 1/2: "A" <B>?', 'Lia 1 2 A B'],
  ['..\\..\\Windows', 'Windows'],
  ['..', '_'],
  ['St. Olavs gt.', 'St Olavs gt'],
  ['Nul', 'Nul_'],
  ['COM1', 'COM1_'],
  ['books.json', 'books json'],
  ['🏠', '_'],
  ['A\u030asen', 'Åsen'],
  ['a'.repeat(60), 'a'.repeat(50)],
])('the house %j gets the directory %j', (name, expectedDirectory) => {
  const [path] = listFilePaths(buildBooksWithReceipts([buildHouse({ name })], [buildExpense()]));
  expect(path).toBe(`${expectedDirectory}/Expenses/2026/2026-03-01 Rørlegger AS.jpg`);
});

test('numbers file names that differ only in case', () => {
  const expenses = ['Kiwi', 'KIWI', 'Kiwi (2)'].map((supplier) => buildExpense({ supplier }));
  expect(listFilePaths(buildBooksWithReceipts([buildHouse()], expenses))).toEqual([
    'Storgata 1/Expenses/2026/2026-03-01 Kiwi.jpg',
    'Storgata 1/Expenses/2026/2026-03-01 KIWI (2).jpg',
    'Storgata 1/Expenses/2026/2026-03-01 Kiwi (2) (2).jpg',
  ]);
});

test('gives two houses with one name separate directories', () => {
  const houses = [buildHouse(), buildHouse({ id: createId() })];
  const expenses = houses.map(({ id }) => buildExpense({ houseId: id }));
  const paths = listFilePaths(buildBooksWithReceipts(houses, expenses));
  expect(paths.map((path) => path.split('/')[0])).toEqual(['Storgata 1', 'Storgata 1 (2)']);
});

test('omits sync metadata from the books file', () => {
  const expense = buildExpense();
  const storedExpense = { ...expense, revision: 3, operationIds: ['a'], syncState: 'pending' };
  const zip = writeBackupZip(buildBooks({ expenses: [storedExpense] }));
  expect(JSON.parse(extractBooksFile(zip)).expenses).toEqual([expense]);
});

test('refuses books that a restore would refuse', () => {
  const books = buildBooks({ expenses: [buildExpense({ amount: 0 })] });
  expect(() => writeBackupZip(books)).toThrow('backupSourceInvalid');
});

test('the books command reports on the books file', () => {
  const booksFile = extractBooksFile(writeBackupZip(buildCompleteBooks()));
  const { stdout } = runBooksCommandOnFile('report', booksFile, ['--year', '2026']);
  expect(JSON.parse(stdout)).toMatchObject({ income: 117_500_00, taxDue: 20_350_00 });
});
