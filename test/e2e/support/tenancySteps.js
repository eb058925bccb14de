// Each step starts on the Tenancy screen and ends there.
import { saveForm } from './recordSteps.js';

export const changeRent = async (app, { monthlyRent, date }) => {
  await app.tapButton('Change rent');
  await app.fillFields({ 'New monthly rent': monthlyRent, 'Applies from': date });
  await saveForm(app);
};

/** `buttonName` is 'End tenancy' or 'Extend'. */
export const changeEndDate = async (app, buttonName, date) => {
  await app.tapButton(buttonName);
  await app.fillFields({ 'Last day of rent': date });
  await saveForm(app);
};
