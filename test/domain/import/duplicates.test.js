import { applyChoice } from '../../../domain/import/applyChoice.js';
import { buildProposals } from '../../../domain/import/buildProposals.js';
import { readImportFile } from '../../../domain/import/reader/readImportFile.js';
import { createInstance } from '../../../domain/recurring.js';
import {
  buildBooks,
  buildContract,
  buildDepreciationItem,
  buildExpense,
  buildOtherIncome,
  buildPayment,
  buildRecurringRule,
  buildStay,
} from '../../support/books.js';
import {
  commitProposals,
  listReasons,
  proposeBankRows,
  proposeLines,
  proposeStayRows,
} from './importBooks.js';
import { loadFixture, SAMPLES } from './importFiles.js';

const PURCHASE = '2.4.26;Jernvare AS;-499';
const STAY = 'HM1,07/01/2026,07/08/2026,Anna Berg,Hytta,7000,210';

const importBankRows = async (rows, books = buildBooks()) =>
  commitProposals(books, await proposeBankRows(rows, books));

const listBankReasons = async (rows, books) => listReasons(await proposeBankRows(rows, books));

describe('a second import', () => {
  test.each(SAMPLES)('of %s adds nothing', async (fileName, expectedRows) => {
    const file = await readImportFile(loadFixture(fileName));
    const lines = file.rows.map(({ line }) => line);
    const proposals = applyChoice(buildProposals(file, buildBooks()), lines, {
      action: 'setOtherIncome',
    });
    const books = commitProposals(buildBooks(), proposals);
    expect(listReasons(buildProposals(file, books))).toEqual(
      expectedRows.map(() => 'alreadyImported'),
    );
  });

  test('adds only the third of three equal purchases', async () => {
    const books = await importBankRows([PURCHASE, PURCHASE]);
    expect(await listBankReasons([PURCHASE, PURCHASE, PURCHASE], books)).toEqual([
      'alreadyImported',
      'alreadyImported',
      null,
    ]);
  });

  test('recognises a record that was edited', async () => {
    const { expenses } = await importBankRows([PURCHASE]);
    const editedExpense = {
      ...expenses[0],
      supplier: 'Maling',
      amount: 250_00,
      date: '2026-09-01',
    };
    const books = buildBooks({ expenses: [editedExpense] });
    expect(await listBankReasons([PURCHASE, PURCHASE], books)).toEqual(['alreadyImported', null]);
  });

  test('adds an equal purchase on the next day', async () => {
    const books = await importBankRows([PURCHASE]);
    expect(await listBankReasons(['3.4.26;Jernvare AS;-499'], books)).toEqual([null]);
  });

  test('leaves out a private row again', async () => {
    const rows = [PURCHASE, '5.4.26;Kino;-150', '30.4.26;Jernia;-80'];
    const proposals = applyChoice(await proposeBankRows(rows, buildBooks()), [3], {
      action: 'exclude',
    });
    const books = commitProposals(buildBooks(), proposals);
    expect(await listBankReasons(rows, books)).toEqual([
      'alreadyImported',
      'leftOutEarlier',
      'alreadyImported',
    ]);
  });

  test('adds a purchase that was still reserved in the first export', async () => {
    const rows = [PURCHASE, '30.4.26;Jernia;-80'];
    const reasons = await listBankReasons(
      [...rows, '28.4.26;Malerbua;-120'],
      await importBankRows(rows),
    );
    expect(reasons).toEqual(['alreadyImported', 'alreadyImported', null]);
  });

  test('flags a bank row that was imported from a spreadsheet', async () => {
    const proposals = await proposeLines(
      ['Dato;Leverandør;Beløp', '1.4.26;Jernvaren;499'],
      buildBooks(),
    );
    const books = commitProposals(buildBooks(), proposals);
    expect(await listBankReasons([PURCHASE], books)).toEqual(['possibleDuplicate']);
  });
});

describe('typed records', () => {
  const contract = buildContract();
  const rule = buildRecurringRule();
  const books = buildBooks({
    contracts: [contract, buildContract({ tenantName: 'Lise Dal' })],
    payments: [
      buildPayment(contract),
      buildPayment(contract, { kind: 'write_off', date: '2026-06-01' }),
    ],
    expenses: [buildExpense(), createInstance(rule, '2026-01-01')],
    recurringRules: [rule],
    depreciationItems: [buildDepreciationItem()],
    otherIncomes: [buildOtherIncome()],
  });

  test.each([
    ['an invoice paid 14 days later', '15.3.26;Nettgiro RORLEGGER;-1000', 'expenses'],
    ['another text 5 days later', '6.3.26;VVS Oslo;-1000', 'expenses'],
    ['a recurring instance that is not generated yet', '28.4.26;Strøm AS;-500', 'expenses'],
    ['furniture that is depreciated', '16.1.26;Møbelhuset;-30000', 'depreciationItems'],
    ['a payment', '2.1.26;Ola Hansen;10000', 'payments'],
    ['other income', '1.3.26;Vipps;500', 'otherIncomes'],
  ])('flags %s', async (name, row, collection) => {
    expect(await proposeBankRows([row], books)).toMatchObject([
      { isIncluded: false, reason: 'possibleDuplicate', duplicateOf: { collection } },
    ]);
  });

  test.each([
    ['the same supplier 15 days later', '16.3.26;Rørlegger AS;-1000'],
    ['another text 6 days later', '7.3.26;VVS Oslo;-1000'],
    ['another amount', '1.3.26;Rørlegger AS;-1000,01'],
    ["another tenant's equal rent", '1.1.26;Lise Dal;10000'],
    ['a payment equal to a write-off', '1.6.26;Ola Hansen;10000'],
  ])('does not flag %s', async (name, row) => {
    expect(await listBankReasons([row], books)).toEqual([null]);
  });

  test('a record matches only the closest row with its name', async () => {
    const rows = ['1.3.26;Kiwi;-1000', '9.3.26;Rørlegger;-1000', '3.3.26;Rørlegger;-1000'];
    expect(await listBankReasons(rows, books)).toEqual([null, null, 'possibleDuplicate']);
  });

  test('a stored recurring instance matches one row', async () => {
    const row = '1.1.26;Strøm AS;-500';
    expect(await listBankReasons([row, row], books)).toEqual(['possibleDuplicate', null]);
  });
});

describe('stays', () => {
  test('flags a typed stay with the same house and dates', async () => {
    const books = buildBooks({ shortTermRentals: [buildStay({ guestName: 'Tysk familie' })] });
    expect(listReasons(await proposeStayRows([STAY], books))).toEqual(['possibleDuplicate']);
  });

  test('restores a deleted stay without repeating its fee', async () => {
    const { expenses } = commitProposals(buildBooks(), await proposeStayRows([STAY], buildBooks()));
    const books = buildBooks({ expenses });
    expect(commitProposals(books, await proposeStayRows([STAY], books))).toMatchObject({
      shortTermRentals: [{ totalPrice: 7_000_00 }],
      expenses: [{ amount: 210_00 }],
    });
  });

  test('adds an equal fee of another stay', async () => {
    const books = commitProposals(buildBooks(), await proposeStayRows([STAY], buildBooks()));
    const proposals = await proposeStayRows(
      ['HM2,07/08/2026,07/15/2026,Jon Li,Hytta,7000,210'],
      books,
    );
    expect(proposals).toMatchObject([{ isIncluded: true, feeDuplicateOf: null }]);
  });
});
