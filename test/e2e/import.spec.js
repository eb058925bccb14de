import { readFileSync } from 'node:fs';

import iconv from 'iconv-lite';

import { createRowsXml, createWorkbookFile, getFixturePath } from '../domain/import/importFiles.js';
import {
  buildAttachment,
  buildBooks,
  buildContract,
  buildExpense,
  buildHouse,
  buildPayment,
  createId,
} from '../support/books.js';
import { listRecords } from '../support/emulator.js';
import { expect, test } from './support/fixtures.js';
import { openHouse } from './support/recordSteps.js';

const CABIN = buildHouse({ id: createId(), name: 'Hytta', address: 'Fjellveien 2, Geilo' });

const createCsvFile = (lines) => ({
  name: 'export.csv',
  mimeType: 'text/csv',
  buffer: iconv.encode(lines.join('\r\n'), 'windows-1252'),
});

const BANK_FILE = createCsvFile([readFileSync(getFixturePath('dnb.txt'), 'utf8')]);

const chooseFile = (app, file) => app.chooseFiles('Choose a file', [file]);

const saveImport = async (app, buttonName) => {
  await app.tapButton(buttonName);
  await expect(app.getText('Import finished')).toBeVisible();
};

const undoImport = async (app) => {
  await app.getButton('Undo import').first().click();
  await app.answerDialog('Undo import');
  await expect(app.getText('Import undone')).toBeVisible();
};

const openImport = async (app) => {
  await app.openTab('Settings');
  await app.getRow('Import from a file').click();
};

const selectAnswer = (app, text) => app.page.getByRole('radio').filter({ hasText: text }).click();

const expectStoredValues = (landlord, collection, field) =>
  expect.poll(async () =>
    (await listRecords(landlord, collection)).map((record) => record[field]).sort(),
  );

test('imports a Windows-1252 bank file and a workbook once, and undoes them', async ({
  app,
  signInWithBooks,
}) => {
  const contracts = [buildContract({ monthlyRent: 12_000_00 })];
  const landlord = await signInWithBooks(buildBooks({ contracts }));

  await test.step('import both files', async () => {
    await openImport(app);
    await chooseFile(app, BANK_FILE);
    await expect(app.getRow('Rørlegger Sæther på Ås')).toContainText('−1,249.90 kr');
    await expect(app.getRow('Husleie april')).toContainText('Rent from Ola Hansen');
    await saveImport(app, 'Import 4 rows');
    await app.chooseFiles('Import another file', [getFixturePath('own-sheet.xlsx')]);
    await expect(app.getRow('Jernvare AS')).toContainText('Possible duplicate');
    await saveImport(app, 'Import 2 rows');
    await expectStoredValues(landlord, 'payments', 'amount').toEqual([12_000_00]);
  });

  await test.step('Finances gains the expenses and counts the rent once', async () => {
    await app.tapButton('Go to Finances');
    await expect(app.getFigure('total-expenses')).toHaveText('5,267.89 kr');
    await expect(app.getFigure('total-income')).toHaveText('144,000 kr');
  });

  await test.step('the same file again adds nothing', async () => {
    await openImport(app);
    await chooseFile(app, BANK_FILE);
    await expect(app.getRow('Already imported')).toHaveCount(4);
    await expect(app.getButton('Nothing to import')).toBeDisabled();
  });

  await test.step('after a reload, Undo deletes one import only', async () => {
    await app.page.reload();
    await undoImport(app);
    await app.page.goto('/finances?year=2026');
    await expect(app.getFigure('total-expenses')).toHaveText('2,247.90 kr');
  });

  await test.step('undoing the other empties the server', async () => {
    await openImport(app);
    await undoImport(app);
    await expectStoredValues(landlord, 'expenses', 'amount').toEqual([]);
    await expectStoredValues(landlord, 'payments', 'amount').toEqual([]);
  });
});

test('loads the reader with the screen, imports offline and syncs later', async ({
  app,
  signInWithBooks,
}) => {
  const readerUrls = [];
  app.page.on('requestfinished', (request) => {
    if (request.url().includes('readImportFile')) readerUrls.push(request.url());
  });
  const landlord = await signInWithBooks();
  await app.openTab('Settings');
  expect(readerUrls).toEqual([]);
  await openImport(app);
  await expect.poll(() => readerUrls).toHaveLength(1);

  await app.setOffline(true);
  await chooseFile(app, getFixturePath('airbnb.csv'));
  await saveImport(app, 'Import 1 row');
  await expect(app.getText('Offline · 2 changes waiting')).toBeVisible();

  await app.setOffline(false);
  await expectStoredValues(landlord, 'shortTermRentals', 'totalPrice').toEqual([14_000_00]);
  await expectStoredValues(landlord, 'expenses', 'amount').toEqual([420_00]);
});

test('saves the choices made for one row and for many', async ({ app, signInWithBooks }) => {
  const landlord = await signInWithBooks(buildBooks({ houses: [buildHouse(), CABIN] }), '/import');
  await chooseFile(
    app,
    createCsvFile([
      'Dato;Tekst;Beløp',
      '1.4.26;REMA 1000 Grorud;-80',
      '2.4.26;Rema 1000 Ås;-90',
      '3.4.26;Maxbo;-300',
      '4.4.26;Jernia;-400',
      '5.4.26;Parkering;600',
    ]),
  );

  await app.fillFields({ 'Search the rows': 'rema' });
  await expect(app.getRow('Maxbo')).toBeHidden();
  await app.tapButton('Leave out all');
  await app.fillFields({ 'Search the rows': '' });
  await app.getByRole('checkbox', 'Include line 6: Parkering').click();
  await selectAnswer(app, 'Other income');
  await app.tapButton('Done');
  await app.tapButton('Choose a house for 3 rows');
  await selectAnswer(app, 'Hytta');
  await selectAnswer(app, 'Maintenance');
  await app.tapButton('Done');
  await app.tapButton('Close the file');
  await app.answerDialog('Keep editing');
  await saveImport(app, 'Import 3 rows');

  await expectStoredValues(landlord, 'expenses', 'supplier').toEqual(['Jernia', 'Maxbo']);
  await expectStoredValues(landlord, 'expenses', 'category').toEqual([
    'maintenance',
    'maintenance',
  ]);
  await expectStoredValues(landlord, 'otherIncomes', 'houseId').toEqual([landlord.mapId(CABIN.id)]);
});

test('asks for the sheet, the columns, the date order and the decimal mark', async ({
  app,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks(buildBooks({ houses: [buildHouse(), CABIN] }));
  const { fileName, bytes } = createWorkbookFile(
    createRowsXml([['Husk', 'maling']]),
    createRowsXml([
      ['Når', 'Hvem', 'Penger'],
      ['03/04/2026', 'Taktekker', '112.000'],
    ]),
  );
  await openHouse(app, { name: 'Hytta', tab: 'Expenses' });
  await app.tapButton('Import from a file');
  await chooseFile(app, {
    name: fileName,
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });

  await selectAnswer(app, '2026');
  await app.tapButton('Continue');
  await app.selectOption('Date', 'Når');
  await app.selectOption('Description', 'Hvem');
  await app.selectOption('Amount', 'Penger');
  await app.tapButton('Continue');
  await selectAnswer(app, '4 March 2026');
  await selectAnswer(app, '112,000 kr');
  await app.tapButton('Continue');
  await app.getByRole('switch', 'Positive amounts are costs').click();
  await saveImport(app, 'Import 1 row');

  await expect
    .poll(() => listRecords(landlord, 'expenses'))
    .toMatchObject([{ date: '2026-03-04', amount: 112_000_00, houseId: landlord.mapId(CABIN.id) }]);
});

test('names the cause of a refused file and of each omitted row', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks(buildBooks(), '/import');
  await chooseFile(app, { ...createCsvFile([]), buffer: Buffer.alloc(10 * 1024 ** 2 + 1) });
  await expect(app.getText('The file is larger than 10 MB.')).toBeVisible();

  await chooseFile(app, createCsvFile(['Dato;Tekst;Beløp', '31.2.26;Lås;-80', 'Sum;;-80']));
  await app.tapButton('See why');
  await expect(app.page.getByRole('dialog')).toContainText('Line 2“31.2.26” is not a date.');
  await app.tapButton('Close');
  await app.tapButton('1 row skipped');
  await expect(app.page.getByRole('dialog')).toContainText('Line 3A total or a balance');
});

test('renders only the visible part of 50,000 rows', async ({ app, signInWithBooks }) => {
  const rows = Array.from({ length: 50_000 }, (_, index) => `1.4.26;Butikk ${index + 1};-10`);
  await signInWithBooks(buildBooks(), '/import');
  await chooseFile(app, createCsvFile(['Dato;Tekst;Beløp', ...rows]));
  await expect(app.getFigure('import-expenses')).toHaveText('500,000 kr');
  expect(await app.page.getByRole('checkbox').count()).toBeLessThan(100);

  await app.fillFields({ 'Search the rows': 'butikk 50000' });
  await app.getByRole('checkbox', 'Include line 50001: Butikk 50000').click();
  await expect(app.getButton('Import 49,999 rows')).toBeEnabled();
});

test('Undo warns of attached receipts and deletes them', async ({ app, signInWithBooks }) => {
  const expense = buildExpense({ importId: createId() });
  const books = buildBooks({ expenses: [expense], attachments: [buildAttachment(expense)] });
  const landlord = await signInWithBooks(books, '/import');

  await app.tapButton('Undo import');
  await expect(app.getText('The receipt that you attached is deleted too.')).toBeVisible();
  await app.answerDialog('Undo import');
  await expectStoredValues(landlord, 'attachments', 'name').toEqual([]);
});

test('imported rent that was written off replaces the write-off until the import is undone', async ({
  app,
  signInWithBooks,
}) => {
  const contract = buildContract({
    startDate: '2026-03-01',
    endDate: '2026-03-31',
    monthlyRent: 12_000_00,
  });
  const writeOff = buildPayment(contract, {
    kind: 'write_off',
    date: '2026-03-31',
    amount: 12_000_00,
  });
  const landlord = await signInWithBooks(
    buildBooks({ contracts: [contract], payments: [writeOff] }),
  );
  await openImport(app);
  await chooseFile(app, BANK_FILE);
  await saveImport(app, 'Import 4 rows');

  await expectStoredValues(landlord, 'payments', 'kind').toEqual(['payment']);

  await app.tapButton('Undo import');
  await app.answerDialog('Undo import');
  await expectStoredValues(landlord, 'payments', 'kind').toEqual(['write_off']);
});
