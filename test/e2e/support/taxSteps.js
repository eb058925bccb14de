import { expect } from '@playwright/test';

import { saveForm } from './recordSteps.js';

const LABEL_BY_USE = {
  rental: 'I only let it out',
  own_home_half: 'My own home, and I use at least half',
  own_home_most: 'My own home, and I let more than half',
  own_holiday_home: 'A holiday home that I also use',
};

/** Fills the tax part of an open house form. `use` is one of HOUSE_USES. */
export const fillTaxSettings = async (app, { use, sharePercent, isDecliningBalance }) => {
  if (use) await app.selectOption('How you use it', LABEL_BY_USE[use]);
  if (sharePercent) await app.fillFields({ 'Your share (%)': String(sharePercent) });
  if (isDecliningBalance) await app.getByRole('radio', 'Declining balance').click();
};

/** Starts and ends on Houses. The settings of a new house apply to all years. */
export const addHouseWithTaxSettings = async (app, { name, ...taxSettings }) => {
  await app.tapButton('Add house');
  await app.fillFields({ Name: name, Address: `${name}, Oslo` });
  await fillTaxSettings(app, taxSettings);
  await saveForm(app);
};

/** Starts on any main tab, and opens the Tax tab's row with `title` for `year`. */
export const openTaxScreen = async (app, { year, title }) => {
  await app.openTab('Tax');
  await app.selectOption('Year', String(year));
  await app.getRow(title).click();
};

/** Starts on any main tab, and ends on Submit to tax portal once the portal has accepted. */
export const submitTaxReturn = async (app, { year }) => {
  await openTaxScreen(app, { year, title: 'Submit to tax portal' });
  await app.tapButton('Submit');
  await expect(app.getFigure('submission-status')).toContainText('Accepted');
};
