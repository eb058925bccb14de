import { buildBooks, buildContract } from '../support/books.js';
import { listRecords, seedRecords } from '../support/emulator.js';
import { THIS_YEAR } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { openHouse, saveForm } from './support/recordSteps.js';
import { addHouseWithTaxSettings, fillTaxSettings } from './support/taxSteps.js';

// 120,000 kr a year, from the start of last year.
const buildRunningContract = (fields) =>
  buildContract({ startDate: `${THIS_YEAR - 1}-01-01`, endDate: null, ...fields });

const openHouseForm = async (app) => {
  await openHouse(app);
  await app.tapButton('Edit house');
};

const expectTaxDue = async (app, { thisYear, lastYear }) => {
  await app.openTab('Finances');
  await expect(app.getFigure('total-income')).toHaveText('120,000 kr');
  await expect(app.getFigure('total-taxDue')).toHaveText(thisYear);
  await app.tapButton('Previous year');
  await expect(app.getButton(`Year: ${THIS_YEAR - 1}`)).toBeVisible();
  await expect(app.getFigure('total-taxDue')).toHaveText(lastYear);
};

test('the use of a new house also applies to last year', async ({ app, signInWithBooks }) => {
  const landlord = await signInWithBooks(buildBooks({ houses: [] }));

  await addHouseWithTaxSettings(app, { name: 'Basement', use: 'own_home_half' });
  const [house] = await listRecords(landlord, 'houses');
  await seedRecords(landlord.userId, 'contracts', [buildRunningContract({ houseId: house.id })]);

  await expectTaxDue(app, { thisYear: '0 kr', lastYear: '0 kr' });
});

test('an edited share asks for its first year', async ({ app, signInWithBooks }) => {
  await signInWithBooks(buildBooks({ contracts: [buildRunningContract()] }));
  await openHouseForm(app);

  await fillTaxSettings(app, { sharePercent: 50 });
  await app.tapButton('Save');
  await app.answerDialog(`From ${THIS_YEAR}`);
  await expect(app.getButton('Edit house')).toBeVisible();
  await app.goBack();

  await expectTaxDue(app, { thisYear: '13,200 kr', lastYear: '26,400 kr' });
});

test('an added change applies from its year', async ({ app, signInWithBooks }) => {
  await signInWithBooks(buildBooks({ contracts: [buildRunningContract()] }));
  await openHouseForm(app);

  await app.tapButton('Add a change from a year');
  await app.getByRole('group', 'Change').getByLabel('Your share (%)').fill('25');
  await saveForm(app);
  await app.goBack();

  await expectTaxDue(app, { thisYear: '6,600 kr', lastYear: '26,400 kr' });
});
