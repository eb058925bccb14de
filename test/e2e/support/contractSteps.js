// Each step starts on a house's Contracts tab. addContract and signOnPaper also end there.
import { saveForm } from './recordSteps.js';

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
