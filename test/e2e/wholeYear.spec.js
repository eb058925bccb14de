import { formatAmountForInput } from '../../domain/format.js';
import { en as expenseTexts } from '../../src/i18n/texts/expenses.js';
import { buildFourHouseBooks } from '../support/taxBooks.js';
import { addContract, signOnPaper } from './support/contractSteps.js';
import { THIS_YEAR } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { addDepreciationItem, addExpense, addStay, openHouse } from './support/recordSteps.js';
import { addHouseWithTaxSettings } from './support/taxSteps.js';
import { changeEndDate, changeRent } from './support/tenancySteps.js';

const books = buildFourHouseBooks();

const formatKroner = (amount) => formatAmountForInput(amount, 'en');

const listHouseRecords = (house, collection) =>
  books[collection].filter(({ houseId }) => houseId === house.id);

const enterTenancy = async (app, { id, startDate, endDate, monthlyRent }) => {
  const tenantName = `Tenant from ${startDate}`;
  await addContract(app, {
    tenantName,
    startDate,
    endDate: endDate ?? '',
    monthlyRent: formatKroner(monthlyRent),
  });
  await signOnPaper(app, { tenantName });

  await app.getRow(tenantName).click();
  for (const change of books.tenancyChanges.filter(({ contractId }) => contractId === id)) {
    if (change.kind === 'end') await changeEndDate(app, 'End tenancy', change.date);
    else await changeRent(app, { ...change, monthlyRent: formatKroner(change.monthlyRent) });
  }
  await app.goBack();
};

const enterHouse = async (app, house) => {
  await addHouseWithTaxSettings(app, {
    name: house.name,
    ...house.taxSettings?.[0],
    isDecliningBalance: Boolean(house.decliningFromYear),
  });
  // A pattern is case-sensitive, so "Flat" does not match "Shared flat".
  await openHouse(app, { name: new RegExp(house.name) });
  for (const contract of listHouseRecords(house, 'contracts')) await enterTenancy(app, contract);

  await app.openTab('Short-term');
  for (const stay of listHouseRecords(house, 'shortTermRentals')) {
    await addStay(app, { ...stay, price: formatKroner(stay.totalPrice) });
  }

  await app.openTab('Expenses');
  for (const expense of listHouseRecords(house, 'expenses')) {
    const category = expenseTexts.categories[expense.category];
    await addExpense(app, { ...expense, category, amount: formatKroner(expense.amount) });
  }

  await app.openTab('Depreciation');
  for (const item of listHouseRecords(house, 'depreciationItems')) {
    const lifetimeYears = String(item.lifetimeYears);
    await addDepreciationItem(app, { ...item, lifetimeYears, cost: formatKroner(item.cost) });
  }
  await app.goBack();
};

test('two flats, a basement and a cabin, entered through the screens, owe 37,568 kr', async ({
  app,
  signInWithBooks,
}) => {
  test.slow();
  await signInWithBooks({ profile: books.profile });
  for (const house of books.houses) await enterHouse(app, house);

  await app.openTab('Finances');
  for (let year = THIS_YEAR; year > 2026; year -= 1) await app.tapButton('Previous year');
  await expect(app.getFigure('total-income')).toHaveText('467,804.19 kr');
  await expect(app.getFigure('total-taxDue')).toHaveText('37,568 kr');
});
