import {
  buildBooks,
  buildDepreciationItem,
  buildExpense,
  buildHouse,
  buildAttachment,
  createId,
} from '../support/books.js';
import { listRecords } from '../support/emulator.js';
import { expect, test } from './support/fixtures.js';
import { fillExpense, openHouse, saveForm } from './support/recordSteps.js';

test('check 6: an item of 30,000 over 10 years has a yearly amount of 3,000', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks();
  await openHouse(app, { tab: 'Depreciation' });
  await app.tapButton('Add item');
  await app.fillFields({
    'Item name': 'Sofa',
    Cost: '30 000',
    'Purchase date': '2026-01-15',
    'Lifetime in years': '10',
  });

  await expect(app.getFigure('yearly-amount')).toHaveText('3,000 kr');
  await saveForm(app);
  await expect(app.getRow('Sofa')).toContainText('3,000 kr a year');
});

test('a stay shows its income while it is typed, by either price', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks();
  await openHouse(app, { tab: 'Short-term' });
  await app.tapButton('Add stay');
  await app.fillFields({
    'Start date': '2026-06-01',
    'End date': '2026-06-15',
    'Monthly rent': '9000',
  });
  await expect(app.getText('Income from this stay: 4,500 kr')).toBeVisible();
  await app.fillFields({ 'Guest name': 'Anna' });
  await saveForm(app);

  await app.getRow('Anna').click();
  await app.getByRole('radio', 'Price for the stay').click();
  await app.fillFields({ 'Price for the stay': 'kr 7.000,-' });
  await saveForm(app);

  await expect(app.getRow('Anna')).toContainText('7,000 kr');
  await expect(app.getText('Not synced')).toBeHidden();
});

test('three taps save an expense for a known supplier', async ({ app, signInWithBooks }) => {
  const cabin = buildHouse({ id: createId(), name: 'Hytta' });
  const earlierExpense = buildExpense({
    houseId: cabin.id,
    supplier: 'Fjellvask',
    category: 'cleaning',
  });
  const landlord = await signInWithBooks(
    buildBooks({ houses: [buildHouse(), cabin], expenses: [earlierExpense] }),
  );

  await app.tapButton('Add expense');
  await expect(app.getField('Amount')).toBeFocused();
  await app.page.keyboard.type('110,7');
  await app.tapButton('Fjellvask');
  await saveForm(app);

  await expect
    .poll(() => listRecords(landlord, 'expenses'))
    .toContainEqual(
      expect.objectContaining({
        amount: 110_70,
        category: 'cleaning',
        houseId: landlord.mapId(cabin.id),
      }),
    );
});

test('a double tap on Save stores one expense', async ({ app, signInWithBooks }) => {
  await signInWithBooks();
  await openHouse(app, { tab: 'Expenses' });
  await fillExpense(app, { supplier: 'Maxbo', amount: '499' });
  await app.getButton('Save').dblclick();
  await app.openTab('Expenses');

  await expect(app.getFigure('expense-summary')).toHaveText('1 expense · 499 kr');
});

test('in English, "3,000" is three thousand kroner', async ({ app, signInWithBooks }) => {
  await signInWithBooks(undefined, '/expense');
  await app.fillFields({ Amount: '3,000', Supplier: 'Maxbo' });

  await expect(app.getField('Amount')).toHaveValue('3 000');
});

test('in Bokmål, "3,000" gets a field error and stays as typed', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks(undefined, '/settings');
  await app.getByRole('radio', 'Norsk bokmål').click();
  await app.openTab('Boliger');
  await app.tapButton('Ny utgift');
  await app.getField('Beløp').fill('3,000');
  await app.tapButton('Lagre');

  await expect(app.getText('Kommaet kan bety tusen eller øre')).toBeInViewport();
  await expect(app.getField('Beløp')).toHaveValue('3,000');
});

test('the browser’s Back asks before it discards a changed form', async ({
  app,
  page,
  signInWithBooks,
}) => {
  await signInWithBooks();
  await fillExpense(app, { supplier: 'Maxbo', amount: '499' });
  await page.goBack();
  await app.answerDialog('Keep editing');
  await expect(app.getField('Supplier')).toHaveValue('Maxbo');

  await app.goBack();
  await app.answerDialog('Discard');
  await expect(app.getRow('Storgata 1')).toBeVisible();
});

test('a record is deleted after a question', async ({ app, signInWithBooks }) => {
  const landlord = await signInWithBooks(
    buildBooks({ depreciationItems: [buildDepreciationItem()] }),
  );
  await openHouse(app, { tab: 'Depreciation' });
  await app.getRow('Sofa').click();
  await app.tapButton('Delete item');
  await app.answerDialog('Delete');

  await expect(app.getText('No items yet')).toBeVisible();
  await expect.poll(() => listRecords(landlord, 'depreciationItems')).toEqual([]);
});

test('search and filters narrow a house’s expenses', async ({ app, signInWithBooks }) => {
  const expenses = [
    buildExpense({ supplier: 'Maxbo', amount: 1_00 }),
    buildExpense({ supplier: 'Maxbo', amount: 2_00 }),
    buildExpense({ supplier: 'Maxbo', amount: 4_00, category: 'other' }),
    buildExpense({ supplier: 'Maxbo', amount: 8_00, date: '2025-05-01' }),
    buildExpense({ supplier: 'Elvia', amount: 16_00 }),
  ];
  await signInWithBooks(buildBooks({ expenses, attachments: [buildAttachment(expenses[1])] }));
  await openHouse(app, { tab: 'Expenses' });
  const summary = app.getFigure('expense-summary');

  await app.fillFields({ 'Search expenses': 'MAX' });
  await expect(summary).toHaveText('4 expenses · 15 kr');
  await app.selectOption('Year', '2026');
  await expect(summary).toHaveText('3 expenses · 7 kr');
  await app.selectOption('Category', 'Maintenance');
  await expect(summary).toHaveText('2 expenses · 3 kr');
  await app.getByRole('checkbox', 'No receipt').click();
  await expect(summary).toHaveText('1 expense · 1 kr');
});
