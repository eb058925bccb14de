import { readFile } from 'node:fs/promises';

import { buildBooks, buildContract, buildDepreciationItem } from '../support/books.js';
import { listPortalFilings, listRecords } from '../support/emulator.js';
import { buildFourHouseBooks, buildOneFlatBooks, buildSubmission } from '../support/taxBooks.js';
import { THIS_YEAR } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { openTaxScreen } from './support/taxSteps.js';

test('Tax due opens the calculation, and its figures open their rows', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks(buildFourHouseBooks(), '/finances?year=2026');

  await app.getRow('Tax due').click();
  await expect(app.page).toHaveURL(/\/tax\/2026\/explanation/);
  await expect(app.getFigure('explanation-taxDue')).toHaveText('37,568 kr');
  await app.getRow('85% of 50,000 − 15,000').click();

  await expect(app.getFigure('lines-total')).toHaveText('50,000 kr');
});

test('Finances offers the declining balance above the ceiling', async ({
  app,
  signInWithBooks,
}) => {
  const depreciationItems = [buildDepreciationItem({ cost: 60_000_00, lifetimeYears: 3 })];
  await signInWithBooks(buildOneFlatBooks({ depreciationItems }), '/finances?year=2026');
  await expect(app.getFigure('total-depreciation')).toHaveText('20,000 kr');

  await app.tapButton('Use declining balance from 2026');

  await expect(app.getFigure('total-depreciation')).toHaveText('12,000 kr');
});

test('the tax sheet copies a figure as plain digits', async ({ app, context, signInWithBooks }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInWithBooks(buildOneFlatBooks(), '/tax/2026/sheet');

  await app.tapButton('Copy Gross income from long-term rentals');

  await expect(app.getText('Copied 120000')).toBeVisible();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe('120000');
});

test('the tax sheet saves the declining balance before it shows its figures', async ({
  app,
  signInWithBooks,
}) => {
  const depreciationItems = [buildDepreciationItem({ cost: 60_000_00, lifetimeYears: 3 })];
  const landlord = await signInWithBooks(
    buildOneFlatBooks({ depreciationItems }),
    '/tax/2026/sheet',
  );
  await expect(app.getButton('Switch and show the figures')).toBeVisible();
  await expect(app.getText('Figures for 2026')).toBeHidden();

  await app.tapButton('Switch and show the figures');

  await expect(app.getFigure('field-nettoLeieinntektForAndel')).toHaveText('88,000 kr');
  await expect
    .poll(() => listRecords(landlord, 'houses'))
    .toMatchObject([{ decliningFromYear: 2026 }]);
});

test('Houses reminds of last year until it is filed by hand', async ({ app, signInWithBooks }) => {
  const contract = buildContract({ startDate: `${THIS_YEAR - 1}-01-01`, endDate: null });
  const landlord = await signInWithBooks(buildBooks({ contracts: [contract] }));
  await expect(app.getText(`due 30 April ${THIS_YEAR}`)).toBeVisible();

  await app.tapButton('Get it ready');
  await app.getRow('Tax sheet').click();
  await app.tapButton('I have filed this myself');
  await expect(app.getFigure('submission-status')).toContainText('Filed by you');
  await app.goBack();
  await app.openTab('Houses');

  await expect(app.getText('Your houses')).toBeVisible();
  await expect(app.getButton('Get it ready')).toBeHidden();
  expect(await listPortalFilings(landlord)).toEqual([]);
});

test('a filing by hand can be undone', async ({ app, signInWithBooks }) => {
  const books = buildOneFlatBooks();
  const submissions = [buildSubmission(books, { status: 'filed_by_hand' })];
  const landlord = await signInWithBooks({ ...books, submissions }, '/tax?year=2026');

  await app.getRow('2026 · Rental income attachment').click();
  await app.tapButton('I have not filed this after all');
  await app.answerDialog('Delete');

  await expect(app.getRow('Tax return 2026')).toContainText('Not filed');
  expect(await listRecords(landlord, 'submissions')).toEqual([]);
});

test('the check before filing opens the expenses without a receipt', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks(buildOneFlatBooks());

  await openTaxScreen(app, { year: 2026, title: 'Check before filing' });
  await expect(app.getText('1 expense of 20,000 kr has no receipt')).toBeVisible();
  await app.tapButton('Show the entries');

  await expect(app.getRow('Rørlegger AS')).toContainText('20,000 kr');
});

test('the annual statement is previewed and shared as a PDF', async ({ app, signInWithBooks }) => {
  await signInWithBooks(buildOneFlatBooks());

  await openTaxScreen(app, { year: 2026, title: 'Annual statement' });
  await expect(app.getByRole('group', /^Page 1 of/)).toContainText('Tax due: 21,340 kr');
  const { name, path } = await app.downloadFile('Share');

  expect(name).toBe('annual-statement-2026.pdf');
  expect(await readFile(path, 'latin1')).toMatch(/^%PDF-/);
});

test("the year's rows are shared as UTF-8 CSV", async ({ app, signInWithBooks }) => {
  await signInWithBooks(buildOneFlatBooks(), '/tax?year=2026');

  const { name, path } = await app.downloadFile(/^Export for Excel/);

  expect(name).toBe('leiebok-2026.csv');
  const text = await readFile(path, 'utf8');
  expect(text).toMatch(/^\ufeffDate;House;/);
  expect(text).toContain('2026-03-01;Storgata 1;Maintenance;Rørlegger AS;;20000,00;;\r\n');
});
