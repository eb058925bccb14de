import { buildBooks, buildContract, buildExpense, buildHouse, createId } from '../support/books.js';
import { expect, test } from './support/fixtures.js';
import { addDepreciationItem, addExpense, openHouse } from './support/recordSteps.js';

const FINANCES_2026 = '/finances?year=2026';

const cabin = buildHouse({ id: createId(), name: 'Hytta' });
const books = buildBooks({
  houses: [buildHouse(), cabin],
  contracts: [buildContract()],
  expenses: [buildExpense({ houseId: cabin.id, supplier: 'Takmann', amount: 20_000_00 })],
});

test('check 7: income 120,000, expenses 20,000 and depreciation 3,000 give a tax of 21,340', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks(buildBooks({ contracts: [buildContract()] }));
  await openHouse(app, { tab: 'Expenses' });
  await addExpense(app, { supplier: 'Rørlegger AS', amount: '20 000', date: '2026-03-01' });
  await app.openTab('Depreciation');
  await addDepreciationItem(app, {
    name: 'Sofa',
    cost: '30000',
    purchaseDate: '2026-01-15',
    lifetimeYears: '10',
  });
  await app.goBack();
  await app.openTab('Finances');
  await app.selectOption('Year', '2026');

  await expect(app.getFigure(/^total-/)).toHaveText([
    '120,000 kr',
    '20,000 kr',
    '3,000 kr',
    '97,000 kr',
    '21,340 kr',
  ]);
});

test('a house with a loss shows no tax, the loss and that it stands alone', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks(books, FINANCES_2026);
  await app.selectOption('House', 'Hytta');

  await expect(app.getFigure('total-taxDue')).toHaveText('0 kr');
  await expect(app.getText('Loss 20,000 kr')).toBeVisible();
  await expect(app.getText('for this house alone')).toBeVisible();
});

test('a total opens to its rows, and a row to its record', async ({ app, signInWithBooks }) => {
  await signInWithBooks(books, FINANCES_2026);
  await app.getFigure('total-expenses').click();
  await expect(app.getFigure('lines-total')).toHaveText('20,000 kr');
  await app.getRow('Takmann').click();

  await expect(app.getField('Amount')).toHaveValue('20 000');
});

test('the current year shows the figures so far beside the whole year', async ({
  app,
  page,
  signInWithBooks,
}) => {
  await page.clock.setSystemTime('2026-04-15T10:00:00Z');
  await signInWithBooks(books, '/finances');

  await expect(app.getFigure('total-income')).toHaveText('120,000 kr');
  await expect(app.getText('40,000 kr so far')).toBeVisible();
});
