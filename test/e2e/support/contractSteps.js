import { buildBooks, buildContract } from '../../support/books.js';
import { createLandlord } from '../../support/emulator.js';
import { saveForm } from './recordSteps.js';

/** Creates a landlord with one contract, and signs in at its form. Returns the landlord. */
export const signInAtContract = async (app, contractFields) => {
  const landlord = await createLandlord(buildBooks({ contracts: [buildContract(contractFields)] }));
  const [{ id, houseId }] = landlord.books.contracts;
  await app.signIn(landlord.email, `/houses/${houseId}/contract/${id}`);
  return landlord;
};

// The remaining steps start on a house's Contracts tab. addContract and signOnPaper also end there.

export const fillContract = async (
  app,
  {
    tenantName = 'Ola Hansen',
    tenantEmail = 'ola@example.com',
    startDate = '2026-01-01',
    endDate = '2026-12-31',
    monthlyRent = '10000',
    deposit = '30000',
    depositAccount = '8601.11.17947',
  } = {},
) => {
  await app.tapButton('Add contract');
  await app.fillFields({
    'Tenant name': tenantName,
    'Tenant e-mail': tenantEmail,
    'Start date': startDate,
    'End date': endDate,
    'Monthly rent': monthlyRent,
    Deposit: deposit,
    'Deposit account number': depositAccount,
  });
};

export const addContract = async (app, contract) => {
  await fillContract(app, contract);
  await saveForm(app, 'Save draft');
};

export const signOnPaper = async (app, { tenantName = 'Ola Hansen', signedOn, scans } = {}) => {
  await app.getRow(tenantName).click();
  await app.tapButton('Signed on paper');
  if (signedOn) await app.fillFields({ 'Date signed': signedOn });
  if (scans) await app.chooseFiles('Files', scans);
  await saveForm(app, 'Mark as signed');
};
