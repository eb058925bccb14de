import { applyChoice } from '../../../domain/import/applyChoice.js';
import { buildProposals } from '../../../domain/import/buildProposals.js';
import { filterProposals } from '../../../domain/import/filterProposals.js';
import { assignColumn } from '../../../domain/import/reader/columnRoles.js';
import { readImportFile } from '../../../domain/import/reader/readImportFile.js';
import { summarizeProposals } from '../../../domain/import/summarizeProposals.js';
import {
  buildBooks,
  buildContract,
  buildExpense,
  buildHouse,
  HOUSE_ID,
} from '../../support/books.js';
import { CABIN, proposeBankRows, proposeStayRows } from './importBooks.js';
import { createTextFile } from './importFiles.js';

const books = buildBooks({
  houses: [buildHouse(), CABIN],
  contracts: [buildContract()],
  expenses: [buildExpense()],
});

const ROW_BY_LINE = {
  2: '1.3.26;Rørlegger AS;-1000',
  3: '2.4.26;Strøm Hytta;-499,50',
  4: '3.4.26;Rema 1000;-80',
  5: '1.4.26;Ola Hansen;10000',
  6: '5.4.26;Parkering;600',
  7: '6.4.26;Airbnb Payments;7000',
};
const ALL_LINES = [2, 3, 4, 5, 6, 7];

const proposeRows = () => proposeBankRows(Object.values(ROW_BY_LINE), books);

const listLines = (proposals) => proposals.map(({ line }) => line);

describe('summarizeProposals', () => {
  test('totals the included rows by collection', async () => {
    expect(summarizeProposals(await proposeRows())).toEqual({
      rowCount: 3,
      totals: [
        { collection: 'expenses', count: 2, amount: 579_50 },
        { collection: 'payments', count: 1, amount: 10_000_00 },
      ],
      linesByMissingField: { house: [4], name: [] },
    });
  });

  test("counts a stay's fee as an expense", async () => {
    const rows = ['HM1,02/03/2026,02/10/2026,Åse,Hytta,14000,420'];
    expect(summarizeProposals(await proposeStayRows(rows, books)).totals).toEqual([
      { collection: 'expenses', count: 1, amount: 420_00 },
      { collection: 'shortTermRentals', count: 1, amount: 14_000_00 },
    ]);
  });

  test('lists a row whose name is blank', async () => {
    const proposals = applyChoice(await proposeRows(), [3], { action: 'setName', name: ' ' });
    expect(summarizeProposals(proposals).linesByMissingField.name).toEqual([3]);
  });
});

test.each([
  [{ query: 'REMA' }, [4]],
  [{ query: '499' }, [3]],
  [{ query: 'electr' }, [3]],
  [{ status: 'excluded' }, [2, 6, 7]],
  [{ status: 'incomplete' }, [4]],
  [{ status: 'duplicate' }, [2]],
  [{ status: 'moneyIn', houseId: HOUSE_ID }, [5]],
])('filterProposals with %j returns lines %j', async (filter, expectedLines) => {
  const filters = { query: '', status: null, houseId: null, ...filter };
  const matches = filterProposals(await proposeRows(), filters, { electricity: 'Electricity' });
  expect(listLines(matches)).toEqual(expectedLines);
});

describe('a choice for many rows', () => {
  test('does not include a duplicate', async () => {
    const proposals = applyChoice(await proposeRows(), ALL_LINES, { action: 'include' });
    expect(listLines(proposals.filter(({ isIncluded }) => isIncluded))).toEqual([3, 4, 5]);
  });

  test('does not make matched rent or an Airbnb payout other income', async () => {
    const proposals = applyChoice(await proposeRows(), ALL_LINES, { action: 'setOtherIncome' });
    expect(listLines(proposals.filter(({ type }) => type === 'otherIncome'))).toEqual([6]);
  });

  test('reaches an Airbnb payout when nothing else is selected', async () => {
    const proposals = applyChoice(await proposeRows(), [7], { action: 'setOtherIncome' });
    expect(proposals.at(-1)).toMatchObject({ type: 'otherIncome', isIncluded: true });
  });
});

test('defaultHouseId applies only to rows that name no house', async () => {
  const file = await readImportFile(
    createTextFile(['Dato;Tekst;Beløp', ROW_BY_LINE[3], ROW_BY_LINE[4]]),
  );
  expect(buildProposals({ ...file, defaultHouseId: HOUSE_ID }, books)).toMatchObject([
    { houseId: CABIN.id },
    { houseId: HOUSE_ID },
  ]);
});

describe('assignColumn', () => {
  test('takes the column from its previous role', () => {
    expect(assignColumn({ date: 0, balance: 2 }, 'amount', 2)).toEqual({ date: 0, amount: 2 });
  });

  test('removes the role for null', () => {
    expect(assignColumn({ date: 0, house: 1 }, 'house', null)).toEqual({ date: 0 });
  });
});
