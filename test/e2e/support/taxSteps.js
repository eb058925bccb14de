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
