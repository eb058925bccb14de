import { buildBooks, buildExpense, buildHouse, createId } from '../support/books.js';
import { callAs, createLandlord, listRecords } from '../support/emulator.js';
import { expect, test } from './support/fixtures.js';
import { fillExpense, saveForm } from './support/recordSteps.js';
import { checkScreen } from './support/screenChecks.js';
import { PORTS } from '../../dev/environment.js';

const TWO_HOUSES = buildBooks({
  houses: [buildHouse(), buildHouse({ id: createId(), name: 'Hytta' })],
});

const changeAmount = async (app, amount) => {
  await app.getRow('Rørlegger AS').click();
  await app.fillFields({ Amount: amount });
  await saveForm(app);
};

const expectStoredExpense = (landlord, expectedFields) =>
  expect.poll(() => listRecords(landlord, 'expenses')).toMatchObject([expectedFields]);

test('"Keep my version" resolves an edit that conflicts with another device', async ({
  app,
  signInWithBooks,
  openOtherDevice,
}) => {
  const landlord = await signInWithBooks(buildBooks({ expenses: [buildExpense()] }));
  const path = `/houses/${landlord.houseId}/expenses`;
  const laptop = await openOtherDevice();
  await Promise.all([app.page.goto(path), laptop.signIn(landlord.email, path)]);
  await app.setOffline(true);
  await changeAmount(app, '700');
  await changeAmount(laptop, '900');
  await expectStoredExpense(landlord, { amount: 900_00 });
  await app.setOffline(false);

  await app.tapButton('1 change needs your attention');
  await expect(app.getText('It was changed on another device')).toBeVisible();
  await expect(app.getText(/Other version: .*900.kr/)).toBeVisible();
  await checkScreen(app, 'conflict');
  await app.tapButton('Keep my version');

  await expect(app.getText('Everything is synced')).toBeVisible();
  await expectStoredExpense(landlord, { amount: 700_00 });
});

test('an expense typed for a house that was deleted meanwhile can be saved in another', async ({
  app,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks(TWO_HOUSES);
  await app.page.goto(`/houses/${landlord.houseId}/expenses`);
  await fillExpense(app, { supplier: 'Maxbo', amount: '499' });
  await app.setOffline(true);
  await callAs(landlord, 'deleteHouse', { houseId: landlord.houseId });
  await saveForm(app);
  await app.setOffline(false);

  await app.tapButton('1 change needs your attention');
  await checkScreen(app, 'entry of a deleted house');
  await app.tapButton('Save in a house');
  await app.answerDialog('Hytta');

  await expectStoredExpense(landlord, { supplier: 'Maxbo', houseId: landlord.books.houses[1].id });
});

test('an open house that another device deletes shows that it is gone', async ({
  app,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks();
  await app.page.goto(`/houses/${landlord.houseId}/expenses`);
  await expect(app.getButton('Edit house')).toBeVisible();
  await callAs(landlord, 'deleteHouse', { houseId: landlord.houseId });

  await expect(app.getText('This is no longer here')).toBeVisible();
  await expect(app.getButton('Edit house')).toBeHidden();
});

test('a first load that fails says so and offers Retry', async ({ app, context }) => {
  const { email } = await createLandlord();
  await context.route(
    (url) => url.port === String(PORTS.firestore),
    (route) => route.abort(),
  );
  await app.signIn(email);

  await expect(app.getText('Your books could not be loaded')).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
  await checkScreen(app, 'failed first load');
});
