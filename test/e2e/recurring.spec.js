import { addMonths } from '../../domain/days.js';
import { buildBooks, buildRecurringRule } from '../support/books.js';
import { listRecords } from '../support/emulator.js';
import { TODAY } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { fillExpense, openHouse, saveForm } from './support/recordSteps.js';

const THREE_MONTHS_AGO = addMonths(TODAY, -3);
const FOUR_INSTANCES = '4 expenses · 2,000 kr';

const books = buildBooks({ recurringRules: [buildRecurringRule({ startDate: THREE_MONTHS_AGO })] });

const openRule = async (app) => {
  await openHouse(app, { tab: 'Expenses' });
  await expect(app.getFigure('expense-summary')).toHaveText(FOUR_INSTANCES);
  await app.tapButton('Recurring (1)');
  await app.getRow('Monthly').click();
};

test('check 5: a monthly expense from three months ago has four instances, also after a restart', async ({
  app,
  page,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks(books);
  await openHouse(app, { tab: 'Expenses' });
  await expect(app.getFigure('expense-summary')).toHaveText(FOUR_INSTANCES);

  await page.reload();

  await expect(app.getFigure('expense-summary')).toHaveText(FOUR_INSTANCES);
  expect(await listRecords(landlord, 'expenses')).toHaveLength(4);
});

test('the Recurring toggle creates a rule and its instances', async ({ app, signInWithBooks }) => {
  await signInWithBooks();
  await openHouse(app, { tab: 'Expenses' });
  await fillExpense(app, { supplier: 'Elvia', amount: '500', date: THREE_MONTHS_AGO });
  await app.getByRole('switch', 'Recurring').click();
  await saveForm(app);

  await expect(app.getFigure('expense-summary')).toHaveText(FOUR_INSTANCES);
});

test('a changed rule leaves its existing instances as they are', async ({
  app,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks(books);
  await openRule(app);
  await app.fillFields({ Amount: '600' });
  await saveForm(app);

  await expect
    .poll(() => listRecords(landlord, 'recurringRules'))
    .toMatchObject([{ template: { amount: 600_00 } }]);
  await app.goBack();
  await expect(app.getFigure('expense-summary')).toHaveText(FOUR_INSTANCES);
});

for (const [answer, expectedCount] of [
  ['Keep the expenses', 4],
  ['Delete them and their receipts', 0],
]) {
  test(`deleting a rule with "${answer}" leaves ${expectedCount} expenses`, async ({
    app,
    signInWithBooks,
  }) => {
    const landlord = await signInWithBooks(books);
    await openRule(app);
    await app.tapButton('Delete recurring expense');
    await app.answerDialog(answer);

    await expect.poll(() => listRecords(landlord, 'recurringRules')).toEqual([]);
    expect(await listRecords(landlord, 'expenses')).toHaveLength(expectedCount);
  });
}
