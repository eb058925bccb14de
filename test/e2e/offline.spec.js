import { listRecords } from '../support/emulator.js';
import { App } from './support/App.js';
import { expect, test } from './support/fixtures.js';
import { getReceiptPath } from './support/receipts.js';
import { addExpense, fillExpense, openHouse, saveForm } from './support/recordSteps.js';

test('check 10: an expense and its photo added offline survive a restart and sync once', async ({
  app,
  page,
  context,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks();
  await openHouse(app, { tab: 'Expenses' });
  await app.setOffline(true);
  await fillExpense(app, { supplier: 'Maxbo', amount: '499' });
  await app.chooseFiles('Gallery', [getReceiptPath('sideways.jpg')]);
  await saveForm(app);
  await expect(app.getRow('Maxbo')).toContainText('Not synced');
  await expect(app.getText('Offline · 2 changes waiting')).toBeVisible();

  // Chromium ends the offline emulation just before it closes a page, so the app stops first.
  await page.goto('about:blank');
  await page.close();
  const reopenedApp = new App(await context.newPage());
  await reopenedApp.setServerReachable(false);
  await reopenedApp.setOffline(false);
  await reopenedApp.page.goto(`/houses/${landlord.houseId}/expenses`);
  await expect(reopenedApp.getRow('Maxbo')).toContainText('Not synced');
  await expect(reopenedApp.getText('No contact with the server')).toBeVisible();
  expect(await listRecords(landlord, 'expenses')).toEqual([]);

  await reopenedApp.setServerReachable(true);
  await expect(reopenedApp.getRow('Maxbo')).not.toContainText('Not synced', { timeout: 60_000 });
  expect(await listRecords(landlord, 'expenses')).toMatchObject([
    { supplier: 'Maxbo', amount: 499_00 },
  ]);
  expect(await listRecords(landlord, 'attachments')).toMatchObject([{ name: 'sideways.jpg' }]);
  expect(await listRecords(landlord, 'files')).toMatchObject([{ isReady: true }]);
});

test('an open app syncs when the connection returns, and another device sees it', async ({
  app,
  signInWithBooks,
  openOtherDevice,
}) => {
  const { email, houseId } = await signInWithBooks();
  const laptop = await openOtherDevice();
  await laptop.signIn(email, `/houses/${houseId}/expenses`);
  await app.setOffline(true);
  await addExpense(app, { supplier: 'Maxbo', amount: '499' });
  await app.setOffline(false);

  await expect(laptop.getRow('Maxbo')).toContainText('499 kr');
});

test('the app opens in airplane mode with its queued records', async ({
  app,
  page,
  signInWithBooks,
}) => {
  await signInWithBooks();
  await expect
    .poll(() =>
      page.evaluate(async () =>
        Boolean(navigator.serviceWorker.controller && (await caches.match('/'))),
      ),
    )
    .toBe(true);
  await app.setOffline(true);
  await addExpense(app, { supplier: 'Maxbo', amount: '499' });
  await page.goto('/');
  await openHouse(app, { tab: 'Expenses' });

  await expect(app.getRow('Maxbo')).toContainText('Not synced');
});

test('adding a house offline shows the toast and keeps the form', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks(undefined, '/house');
  await app.setOffline(true);
  await app.fillFields({ Name: 'Hytta' });
  await app.tapButton('Save');

  await expect(app.getText('You are offline')).toBeVisible();
  await expect(app.getField('Name')).toHaveValue('Hytta');
});

test('signing out with queued entries asks first', async ({ app, signInWithBooks }) => {
  await signInWithBooks();
  await app.setOffline(true);
  await addExpense(app, { supplier: 'Maxbo', amount: '499' });
  await app.openTab('Settings');
  await app.tapButton('Sign out');

  await expect(app.getText('Sign out before everything is synced?')).toBeVisible();
  await app.answerDialog('Sign out');
  await expect(app.getButton('Send code')).toBeVisible();
});
