import { buildBooks, buildContract, buildExpense } from '../support/books.js';
import { auth, countDocumentsWith } from '../support/emulator.js';
import { expect, test } from './support/fixtures.js';
import { saveForm } from './support/recordSteps.js';

test('a new tax rate changes the tax', async ({ app, signInWithBooks }) => {
  await signInWithBooks(buildBooks({ contracts: [buildContract()] }), '/finances?year=2026');
  await app.openTab('Settings');
  await app.getRow('Tax rate').click();
  await app.fillFields({ 'Tax rate (%)': '18,5' });
  await saveForm(app);
  await app.openTab('Finances');

  await expect(app.getFigure('total-taxDue')).toHaveText('22,200 kr');
});

test('a tax ID with a wrong check digit gets a field error', async ({ app, signInWithBooks }) => {
  await signInWithBooks(undefined, '/settings/profile');
  await app.fillFields({ 'Tax ID': '10915596785' });
  await app.tapButton('Save');

  await expect(app.getText('This is not a valid tax ID')).toBeVisible();
});

test('the language follows the device until one is chosen', async ({ openOtherDevice }) => {
  const app = await openOtherDevice({ locale: 'nn-NO' });
  await app.page.goto('/');
  await expect(app.getButton('Send kode')).toBeVisible();

  await app.getByRole('radio', 'English').click();
  await expect(app.getButton('Send code')).toBeVisible();
  await app.page.reload();
  await expect(app.getButton('Send code')).toBeVisible();
});

test('deleting the account removes its documents and its sign-in', async ({
  app,
  signInWithBooks,
}) => {
  const { userId } = await signInWithBooks(
    buildBooks({ expenses: [buildExpense()] }),
    '/settings/delete-account',
  );
  await app.tapButton('Delete account');
  await app.answerDialog(/^Delete/);

  await expect(app.getButton('Send code')).toBeVisible();
  expect(await countDocumentsWith('authUserId', userId)).toEqual({});
  await expect(auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
