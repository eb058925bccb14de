import { buildBooks, buildHouse, createId } from '../support/books.js';
import { countDocumentsWith, listRecords, waitUntil } from '../support/emulator.js';
import { expect, test } from './support/fixtures.js';
import { getReceiptPath } from './support/receipts.js';
import { addHouse, fillExpense, openHouse, saveForm } from './support/recordSteps.js';

const countDeviceFiles = (page) =>
  page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open('leiebok-attachments'));
    return getResult(database.transaction('files').objectStore('files').count());
  });

test('check 2: with four houses, Add is disabled and the limit is shown', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks(
    buildBooks({ houses: ['A', 'B', 'C'].map((name) => buildHouse({ id: createId(), name })) }),
  );
  await addHouse(app, 'Fjerde vei 4');

  await expect(app.getRow('Fjerde vei 4')).toBeVisible();
  await expect(app.getButton('Add house')).toBeDisabled();
  await expect(app.getText('Maximum 4 houses')).toBeVisible();
});

test('check 12: deleting a house removes its records and stored files', async ({
  app,
  page,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks();
  await fillExpense(app, { supplier: 'Maxbo', amount: '499' });
  await app.chooseFiles('Files', [getReceiptPath('receipt.pdf')]);
  await saveForm(app);
  await waitUntil(async () => (await listRecords(landlord, 'attachments')).length === 1);
  expect(await countDocumentsWith('houseId', landlord.houseId)).toEqual({
    attachments: 1,
    expenses: 1,
    fileChunks: 1,
    files: 1,
  });
  expect(await countDeviceFiles(page)).toBe(1);

  await openHouse(app);
  await app.tapButton('Edit house');
  await app.tapButton('Delete house');
  await app.answerDialog(/^Delete/);

  await expect(app.getText('Add your first house')).toBeVisible();
  expect(await countDocumentsWith('houseId', landlord.houseId)).toEqual({});
  await expect.poll(() => countDeviceFiles(page)).toBe(0);
});

test('a name over 60 characters gets a field error and stays in the form', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks(undefined, '/house');
  await app.fillFields({ Name: 'x'.repeat(61) });
  await app.tapButton('Save');

  await expect(app.getText('Use at most 60 characters.')).toBeVisible();
  await expect(app.getField('Name')).toHaveValue('x'.repeat(61));
});

test('a renamed house keeps its name after a reload', async ({ app, page, signInWithBooks }) => {
  await signInWithBooks();
  await openHouse(app);
  await app.tapButton('Edit house');
  await app.fillFields({ Name: 'Loftet' });
  await saveForm(app);
  await expect(page).toHaveURL(/\/contracts$/);
  await page.reload();
  await app.goBack();

  await expect(app.getRow('Loftet')).toBeVisible();
});

test('a link to a missing record says so', async ({ app, signInWithBooks }) => {
  await signInWithBooks(undefined, `/expense/${createId()}`);
  await expect(app.getText('This is no longer here')).toBeVisible();
  await app.tapButton('Go to Houses');

  await expect(app.getRow('Storgata 1')).toBeVisible();
});
