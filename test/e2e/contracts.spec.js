import { buildBooks, buildContract, buildEndChange, buildRentChange } from '../support/books.js';
import { listRecords } from '../support/emulator.js';
import {
  addContract,
  fillContract,
  signInAtContract,
  signOnPaper,
} from './support/contractSteps.js';
import { expect, test } from './support/fixtures.js';
import { openHouse, saveForm } from './support/recordSteps.js';

const IMAGE_PATH = 'assets/icon.png';

test('check 3: a signed contract gives 120,000 of income, without the deposit', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks();
  await openHouse(app);
  await addContract(app);
  await signOnPaper(app);

  await app.page.goto('/finances?year=2026');
  await expect(app.getFigure('total-income')).toHaveText('120,000 kr');
});

test('check 4: an end date before the start date blocks Save with a field error', async ({
  app,
}) => {
  const landlord = await signInAtContract(app, { status: 'draft' });
  await app.fillFields({ 'End date': '2025-12-31' });
  await app.tapButton('Save draft');

  await expect(app.getText('The end date must be after the start date.')).toBeVisible();
  await expect(app.getField('End date')).toHaveValue('2025-12-31');
  expect(await listRecords(landlord, 'contracts')).toMatchObject([{ endDate: '2026-12-31' }]);
});

test('a deposit without an account number points to Cash', async ({ app, signInWithBooks }) => {
  await signInWithBooks();
  await openHouse(app);
  await fillContract(app, { depositAccount: '' });
  await app.tapButton('Save draft');
  await expect(app.getText('Enter the account number, or choose Cash above.')).toBeVisible();

  await app.getByRole('radio', 'Cash').click();
  await expect(app.getText('a deposit belongs in a separate account')).toBeVisible();
  await saveForm(app, 'Save draft');
  await expect(app.getRow('Ola Hansen')).toContainText('DraftExpired unsigned');
});

test('a scan is stored before the contract is locked', async ({ app, signInWithBooks }) => {
  const contracts = [buildContract({ status: 'draft' })];
  const landlord = await signInWithBooks(buildBooks({ contracts }));
  await openHouse(app);
  await signOnPaper(app, { signedOn: '2025-12-15', scans: [IMAGE_PATH] });

  expect(await listRecords(landlord, 'contracts')).toMatchObject([
    { status: 'signed', signingMethod: 'paper', signedOn: '2025-12-15' },
  ]);
  expect(await listRecords(landlord, 'attachments')).toMatchObject([{ kind: 'scan' }]);
});

test('undoing a paper signing names the years and unlocks the form', async ({ app }) => {
  await signInAtContract(app, {
    startDate: '2025-08-01',
    signingMethod: 'paper',
    signedOn: '2025-07-01',
  });
  await app.tapButton('Undo paper signing');
  await expect(app.page.getByRole('dialog')).toContainText('your totals and tax for 2025–2026');
  await app.answerDialog('Make it a draft');

  await expect(app.getField('Monthly rent')).toBeEditable();
});

test('a later start date deletes the tenancy changes before it, after a question', async ({
  app,
  signInWithBooks,
}) => {
  const draft = buildContract({ status: 'draft' });
  const tenancyChanges = [
    buildRentChange(draft, { date: '2026-03-01' }),
    buildEndChange(draft, { date: '2026-10-31' }),
  ];
  const landlord = await signInWithBooks(buildBooks({ contracts: [draft], tenancyChanges }));
  await openHouse(app);
  await app.getRow('Ola Hansen').click();
  await expect(app.getText('New rent · From 1 Mar 2026')).toBeVisible();
  await app.fillFields({ 'Start date': '2026-04-01' });
  await app.tapButton('Save draft');
  await app.answerDialog('Delete and save');

  await expect.poll(() => listRecords(landlord, 'tenancyChanges')).toMatchObject([{ kind: 'end' }]);
});

test('a rejected contract is copied to a new draft', async ({ app }) => {
  const landlord = await signInAtContract(app, { status: 'rejected', terms: { noticeMonths: 2 } });
  await app.tapButton('Copy to a new draft');
  await app.tapButton('More terms');

  await expect(app.getField('Months of notice')).toHaveValue('2');
  const listStatuses = async () =>
    (await listRecords(landlord, 'contracts')).map(({ status }) => status).sort();
  await expect.poll(listStatuses).toEqual(['draft', 'rejected']);
});

test('More terms are saved with the draft', async ({ app }) => {
  const landlord = await signInAtContract(app, { status: 'draft' });
  await app.tapButton('More terms');
  await app.fillFields({ 'Day of the month that rent is due': '15', 'Your own terms': 'No pets.' });
  await app.getByRole('checkbox', 'Internet').click();
  await saveForm(app, 'Save draft');

  await expect
    .poll(() => listRecords(landlord, 'contracts'))
    .toMatchObject([
      { dueDay: 15, terms: { ownTerms: 'No pets.', included: ['internet'], noticeMonths: 3 } },
    ]);
});

test('a draft is deleted after a question', async ({ app }) => {
  const landlord = await signInAtContract(app, { status: 'draft' });
  await app.tapButton('Delete contract');
  await app.answerDialog('Delete');

  await expect.poll(() => listRecords(landlord, 'contracts')).toEqual([]);
});
