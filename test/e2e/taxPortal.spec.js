import { buildDepreciationItem, buildExpense, buildProfile, buildStay } from '../support/books.js';
import {
  listPortalFilings,
  listRecords,
  seedRecords,
  setTaxPortalMode,
} from '../support/emulator.js';
import { buildFourHouseBooks, buildOneFlatBooks, buildSubmission } from '../support/taxBooks.js';
import { THIS_YEAR } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { saveForm } from './support/recordSteps.js';
import { openTaxScreen, submitTaxReturn } from './support/taxSteps.js';

const SUBMIT_PATH = '/tax/2026/submit';

const LABEL_BY_FORM_TYPE = {
  rental_attachment: 'Rental income attachment',
  tax_return_income: 'Income section of the tax return',
};

const getStatus = (app) => app.getFigure('submission-status');

for (const [formType, label] of Object.entries(LABEL_BY_FORM_TYPE)) {
  test.describe(label, () => {
    let landlord;

    test.beforeEach(async ({ app, signInWithBooks }) => {
      landlord = await signInWithBooks(buildOneFlatBooks());
      await openTaxScreen(app, { year: 2026, title: 'Submit to tax portal' });
      await app.getByRole('radio', label).click();
    });

    test('check 11: a rejection shows its error, and Retry files the return', async ({ app }) => {
      await setTaxPortalMode(landlord, 'reject');
      await app.tapButton('Submit');

      await expect(getStatus(app)).toContainText('Rejected');
      await expect(getStatus(app)).toContainText('not registered as an owner of this property');
      await expect(app.getRow(`2026 · ${label}`)).toContainText('Rejected');

      await setTaxPortalMode(landlord, 'accept');
      await app.tapButton('Retry');
      await expect(app.getRow(`2026 · ${label}`)).toContainText('Accepted');
    });

    test('a double tap on Submit gives one accepted filing', async ({ app }) => {
      await app.getButton('Submit').dblclick();

      await expect(getStatus(app)).toContainText('Accepted');
      const filings = await listPortalFilings(landlord);
      expect(filings).toMatchObject([{ formType, payload: { inntektsaar: 2026 } }]);
      await expect(getStatus(app)).toContainText(`Receipt: ${filings[0].receiptRef}`);
      await expect(app.getButton('Submit')).toBeDisabled();
    });

    test('a slow portal shows Sending until it accepts', async ({ app }) => {
      await setTaxPortalMode(landlord, 'slow');
      await app.tapButton('Submit');

      await expect(getStatus(app)).toContainText('Sending');
      await expect(getStatus(app)).toContainText('Accepted');
    });

    test('a timeout fails, and Retry does not file twice', async ({ app }) => {
      await setTaxPortalMode(landlord, 'timeout');
      await app.tapButton('Submit');
      await expect(getStatus(app)).toBeVisible();
      await expect(getStatus(app)).toContainText('Failed');
      await expect(getStatus(app)).toContainText('did not answer in time');

      await setTaxPortalMode(landlord, 'accept');
      await app.tapButton('Retry');
      await expect(getStatus(app)).toContainText('Accepted');
      expect(await listPortalFilings(landlord)).toHaveLength(1);
    });
  });
}

test('offline, Submit shows the toast and stores nothing', async ({ app, signInWithBooks }) => {
  const landlord = await signInWithBooks(buildOneFlatBooks(), SUBMIT_PATH);
  await expect(app.getButton('Submit')).toBeEnabled();

  await app.setOffline(true);
  await app.tapButton('Submit');

  await expect(app.page.getByRole('alert').filter({ hasText: 'You are offline' })).toBeVisible();
  expect(await listRecords(landlord, 'submissions')).toEqual([]);
});

test('a submission that a crash left as sending can be retried', async ({
  app,
  signInWithBooks,
}) => {
  const books = buildOneFlatBooks();
  const submission = buildSubmission(books, { status: 'sending' });
  const landlord = await signInWithBooks({ ...books, submissions: [submission] }, '/tax');

  await app.getRow('2026 · Rental income attachment').click();
  await expect(getStatus(app)).toContainText('Sending was interrupted');
  await app.tapButton('Retry');

  await expect(getStatus(app)).toContainText('Accepted');
  expect(await listPortalFilings(landlord)).toMatchObject([
    { submissionId: landlord.mapId(submission.id) },
  ]);
});

test('the preview leaves out tax-free letting and says why', async ({ app, signInWithBooks }) => {
  await signInWithBooks(buildFourHouseBooks(), SUBMIT_PATH);

  await expect(app.getByRole('group', 'Cabin')).toContainText('29,750 kr');
  await expect(app.getByRole('group', 'Basement')).toBeHidden();
  await expect(
    app.getText('102,000 kr of rent is not reported. You use at least half'),
  ).toBeVisible();
});

test('a missing tax ID blocks Submit until it is added', async ({ app, signInWithBooks }) => {
  const profile = buildProfile({ taxId: undefined });
  await signInWithBooks(buildOneFlatBooks({ profile }), SUBMIT_PATH);
  await expect(app.getButton('Submit')).toBeDisabled();

  await app.tapButton('Add your tax ID');
  await app.getField(/^Tax ID/).fill('10915596784');
  await saveForm(app);
  await app.tapButton('Submit');

  await expect(getStatus(app)).toContainText('Accepted');
});

test('a year with nothing to report blocks Submit', async ({ app, signInWithBooks }) => {
  await signInWithBooks(buildOneFlatBooks(), '/tax/2025/submit');

  await expect(app.getText('This year has nothing to report')).toBeVisible();
  await expect(app.getButton('Submit')).toBeDisabled();
  await app.tapButton('Go to Houses');
  await expect(app.getText('Your houses')).toBeVisible();
});

test('above the ceiling, Submit alone files the legal amount', async ({ app, signInWithBooks }) => {
  const depreciationItems = [buildDepreciationItem({ cost: 60_000_00, lifetimeYears: 3 })];
  const landlord = await signInWithBooks(buildOneFlatBooks({ depreciationItems }), SUBMIT_PATH);
  await expect(
    app.getText('comes to 20,000 kr, but the law allows at most 12,000 kr'),
  ).toBeVisible();

  await app.tapButton('Submit');

  await expect(getStatus(app)).toContainText('Accepted');
  const [{ payload }] = await listPortalFilings(landlord);
  expect(payload.fastEiendom[0].fastEiendomSomUtleieobjekt[0].samletAvskrivning).toBe(12_000);
  expect(await listRecords(landlord, 'houses')).toMatchObject([{ decliningFromYear: 2026 }]);
});

test('an unfinished year asks before it is sent', async ({ app, signInWithBooks }) => {
  const stay = buildStay({ startDate: `${THIS_YEAR}-07-01`, endDate: `${THIS_YEAR}-07-08` });
  const books = buildOneFlatBooks({ shortTermRentals: [stay] });
  const landlord = await signInWithBooks(books, `/tax/${THIS_YEAR}/submit`);

  await app.tapButton('Submit');
  await expect(app.getByRole('heading', `${THIS_YEAR} is not over yet`)).toBeVisible();
  expect(await listRecords(landlord, 'submissions')).toEqual([]);

  await app.answerDialog('Continue anyway');
  await expect(getStatus(app)).toContainText('Accepted');
});

test('a later expense is shown as a change and filed as a correction', async ({
  app,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks(buildOneFlatBooks());
  await submitTaxReturn(app, { year: 2026 });
  await seedRecords(landlord.userId, 'expenses', [buildExpense({ houseId: landlord.houseId })]);

  await app.tapButton('See what changed');
  await expect(app.getFigure('change-nettoLeieinntektForAndel')).toHaveText('96,000 kr');
  await expect(app.getFigure('field-nettoLeieinntektForAndel')).toHaveText('97,000 kr');
  await app.tapButton('Prepare a correction');
  await app.tapButton('Submit correction');

  await expect(app.getRow('Accepted')).toHaveCount(2);
  await expect(app.getButton('See what changed')).toBeHidden();
});

test('without a portal, the screen leads to the tax sheet', async ({ app, signInWithBooks }) => {
  // The backend has the stand-in, so this replaces its response with that of production.
  await app.page.route('**/getTaxPortalStatus', (route) =>
    route.fulfill({ json: { result: { isAvailable: false } } }),
  );
  await signInWithBooks(buildOneFlatBooks(), SUBMIT_PATH);

  await expect(app.getText('nothing is sent from here')).toBeVisible();
  await expect(app.getButton('Submit')).toBeHidden();
  await app.tapButton('Open the tax sheet');
  await expect(app.getButton('I have filed this myself')).toBeEnabled();
});
