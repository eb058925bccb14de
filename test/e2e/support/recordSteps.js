// Each step starts on the screen that has its Add button, and ends there.
import { expect } from '@playwright/test';

export const saveForm = async (app, buttonName = 'Save') => {
  await app.tapButton(buttonName);
  await expect(app.getButton(buttonName)).toBeHidden();
};

export const addHouse = async (app, name) => {
  await app.tapButton('Add house');
  await app.fillFields({ Name: name, Address: `${name}, Oslo` });
  await saveForm(app);
};

export const openHouse = async (app, { name = 'Storgata 1', tab } = {}) => {
  await app.getRow(name).filter({ hasText: 'Income' }).click();
  if (tab) await app.openTab(tab);
};

export const fillExpense = async (app, { supplier, amount, category = 'Maintenance', date }) => {
  await app.tapButton('Add expense');
  await app.fillFields({ Amount: amount, Supplier: supplier, ...(date && { Date: date }) });
  await app.selectOption('Category', category);
};

export const addExpense = async (app, expense) => {
  await fillExpense(app, expense);
  await saveForm(app);
};

export const addStay = async (
  app,
  { guestName, startDate, endDate, priceLabel = 'Price for the stay', price },
) => {
  await app.tapButton('Add stay');
  await app.getByRole('radio', priceLabel).click();
  await app.fillFields({
    'Guest name': guestName,
    'Start date': startDate,
    'End date': endDate,
    [priceLabel]: price,
  });
  await saveForm(app);
};

export const addDepreciationItem = async (app, { name, cost, purchaseDate, lifetimeYears }) => {
  await app.tapButton('Add item');
  await app.fillFields({
    'Item name': name,
    Cost: cost,
    'Purchase date': purchaseDate,
    'Lifetime in years': lifetimeYears,
  });
  await saveForm(app);
};
