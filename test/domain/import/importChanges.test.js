import { applyChoice } from '../../../domain/import/applyChoice.js';
import { createImportChanges } from '../../../domain/import/createImportChanges.js';
import { groupImportRecords, listImports } from '../../../domain/import/listImports.js';
import {
  buildAttachment,
  buildBooks,
  buildContract,
  buildExpense,
  buildHouse,
  buildOtherIncome,
  createId,
  HOUSE_ID,
} from '../../support/books.js';
import { CABIN, commitProposals, proposeBankRows, proposeStayRows } from './importBooks.js';

const IMPORT_ID = 'ffffffff-1111-4222-8333-444444444444';
const ROWS = ['2.4.26;Jernvare AS;-499', '1.4.26;Ola Hansen;10000', '9.4.26;Parkering;300'];
const ALL_LINES = [2, 3, 4];

const contract = buildContract();
const books = buildBooks({ contracts: [contract], expenses: [buildExpense()] });

describe('applyChoice', () => {
  const applyToRows = async (lines, choice) =>
    applyChoice(await proposeBankRows(ROWS, books), lines, choice);

  test("setHouse leaves a payment in its contract's house", async () => {
    const proposals = await applyToRows(ALL_LINES, { action: 'setHouse', houseId: CABIN.id });
    expect(proposals.map(({ houseId }) => houseId)).toEqual([CABIN.id, HOUSE_ID, CABIN.id]);
  });

  test('setCategory changes only expenses', async () => {
    const proposals = await applyToRows(ALL_LINES, { action: 'setCategory', category: 'loan' });
    expect(proposals.map(({ category }) => category)).toEqual(['loan', null, null]);
  });

  test('setPayment changes only money in', async () => {
    const proposals = await applyToRows(ALL_LINES, { action: 'setPayment', contract });
    expect(proposals.map(({ type }) => type)).toEqual(['expense', 'payment', 'payment']);
  });

  test('include skips money in that has no type', async () => {
    const proposals = await applyToRows(ALL_LINES, { action: 'include' });
    expect(proposals.map(({ isIncluded }) => isIncluded)).toEqual([true, true, false]);
  });

  test('setOtherIncome does not include a duplicate', async () => {
    const proposals = await proposeBankRows(
      ['1.3.26;Vipps;500'],
      buildBooks({ otherIncomes: [buildOtherIncome()] }),
    );
    expect(applyChoice(proposals, [2], { action: 'setOtherIncome' })).toMatchObject([
      { type: 'otherIncome', isIncluded: false },
    ]);
  });
});

describe('createImportChanges', () => {
  test('creates one record per included transaction', async () => {
    const proposals = applyChoice(await proposeBankRows(ROWS, books), [4], {
      action: 'setOtherIncome',
    });
    expect(createImportChanges(proposals, IMPORT_ID).changes).toMatchObject([
      {
        collection: 'expenses',
        record: {
          id: '000004ff-1111-4222-8333-444444444444',
          amount: 499_00,
          importId: IMPORT_ID,
          importKey: '2026-04-02|-49900|jernvareas',
        },
      },
      {
        collection: 'payments',
        record: { contractId: contract.id, kind: 'payment', amount: 10_000_00 },
      },
      { collection: 'otherIncomes', record: { text: 'Parkering', amount: 300_00 } },
    ]);
  });

  test('creates a stay at its gross price and an expense for its fee', async () => {
    const proposals = await proposeStayRows(
      ['HM1,02/03/2026,02/10/2026,Åse,Hytta,14000,420'],
      books,
    );
    expect(createImportChanges(proposals, IMPORT_ID).changes).toMatchObject([
      {
        collection: 'shortTermRentals',
        record: { totalPrice: 14_000_00, importKey: 'stay|2026-02-03|1400000|hm1' },
      },
      {
        collection: 'expenses',
        record: { supplier: 'Airbnb', date: '2026-02-03', amount: 420_00 },
      },
    ]);
  });

  test('gives the same rows new ids in each import', async () => {
    const proposals = await proposeBankRows([ROWS[0], ROWS[0]], books);
    const changes = [createId(), createId()].flatMap(
      (id) => createImportChanges(proposals, id).changes,
    );
    expect(new Set(changes.map(({ record }) => record.id)).size).toBe(4);
  });

  test('truncates a long text between characters', async () => {
    const proposals = await proposeBankRows([`2.4.26;${'x'.repeat(119)}🏠 mer;-5`], books);
    expect(createImportChanges(proposals, IMPORT_ID).changes[0].record.supplier).toBe(
      'x'.repeat(119),
    );
  });

  test('lists a row that has no house', async () => {
    const proposals = await proposeBankRows(
      [ROWS[0]],
      buildBooks({ houses: [buildHouse(), CABIN] }),
    );
    expect(createImportChanges(proposals, IMPORT_ID)).toEqual({
      changes: [],
      invalidRows: [{ line: 2, text: 'Jernvare AS', field: 'houseId', code: 'required' }],
    });
  });

  test('creates no fee for an invalid stay', async () => {
    const proposals = await proposeStayRows(['HM1,02/03/2026,02/10/2026,,Hytta,14000,420'], books);
    expect(createImportChanges(proposals, IMPORT_ID)).toEqual({
      changes: [],
      invalidRows: [{ line: 2, text: '', field: 'guestName', code: 'required' }],
    });
  });
});

describe('undo', () => {
  const createImportedBooks = async () =>
    commitProposals(books, await proposeBankRows(ROWS, books), IMPORT_ID);

  test('listImports summarises an import', async () => {
    const importedBooks = await createImportedBooks();
    const attachments = importedBooks.expenses.map((expense) => buildAttachment(expense));
    expect(listImports({ ...importedBooks, attachments })).toEqual([
      {
        importId: IMPORT_ID,
        firstDate: '2026-04-01',
        lastDate: '2026-04-02',
        counts: { expenses: 1, payments: 1, otherIncomes: 0, shortTermRentals: 0 },
        attachmentCount: 1,
      },
    ]);
  });

  test('groupImportRecords returns only the records of that import', async () => {
    const laterProposals = await proposeBankRows(['1.9.26;Jernia;-80'], books);
    const importedBooks = commitProposals(await createImportedBooks(), laterProposals);
    expect(groupImportRecords(importedBooks, IMPORT_ID)).toMatchObject([
      { collection: 'expenses', records: [{ amount: 499_00 }] },
      { collection: 'payments', records: [{ amount: 10_000_00 }] },
      { collection: 'otherIncomes', records: [] },
      { collection: 'shortTermRentals', records: [] },
    ]);
  });
});
