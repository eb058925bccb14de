import * as books from './screenBooks.js';

const HOUSE_PATH = `houses/${books.HOUSE.id}`;
const TENANCY_PATH = `${HOUSE_PATH}/tenancy/${books.SIGNED_CONTRACT.id}`;

// Each row is a link and a text that its screen shows. Every route needs at least one row.
export const ROUTE_CASES = [
  ['', 'Hello, Kari'],
  ['finances', 'Monthly breakdown'],
  ['finances/2026', 'Rørlegger AS'],

  ['tax', 'Tax return 2026'],
  ['tax/2026/explanation', 'Rent that is taxed'],
  ['tax/2026/checks', 'Nothing to look at for 2026'],
  ['tax/2026/submit', 'Submit correction'],
  ['tax/2026/submit?formType=tax_return_income', 'Your total'],
  ['tax/2026/sheet', 'Letting with costs deducted'],
  ['tax/2026/statement', 'Share'],
  [`tax/submissions/${books.SUBMISSION.id}`, 'Changed since you filed'],

  ['settings', 'kari@example.com'],
  ['settings/profile', 'Tax rate (%)'],
  ['import', 'Choose a file'],
  ['settings/sync', 'Everything is synced'],
  ['settings/backup', 'Save backup'],
  ['settings/restore', 'Choose backup file'],
  ['settings/delete-account', 'Delete account'],

  ['house', 'Unit type'],
  [`house/${books.HOUSE.id}`, 'Delete house'],
  [`${HOUSE_PATH}/contracts`, 'Ola Hansen'],
  [`${HOUSE_PATH}/short-term`, 'Anna Berg'],
  [`${HOUSE_PATH}/expenses`, 'Rørlegger AS'],
  [`${HOUSE_PATH}/depreciation`, 'Sofa'],

  [`${HOUSE_PATH}/contract/${books.DRAFT_CONTRACT.id}`, 'Save draft'],
  [`${HOUSE_PATH}/contract/${books.SIGNED_CONTRACT.id}`, 'A signed contract cannot be edited.'],
  [`contracts/${books.DRAFT_CONTRACT.id}/paper-signing`, 'Date signed'],
  [`contracts/${books.DRAFT_CONTRACT.id}/pdf`, 'Share'],
  [`contracts/${books.SENT_CONTRACT.id}/signing`, 'Sign as landlord'],
  [`contracts/${books.SENT_CONTRACT.id}/landlord-signing`, 'Could not open e-ID'],

  [TENANCY_PATH, 'Paid up to today'],
  [`${HOUSE_PATH}/tenancy/${books.DRAFT_CONTRACT.id}`, 'The contract is not signed'],
  [`${TENANCY_PATH}/rent`, 'The rent is now 11,000 kr.'],
  [`${TENANCY_PATH}/index-rise/${books.RENT_CHANGE.id}`, 'Highest new rent: 11,000 kr'],
  [`${TENANCY_PATH}/letter/${books.RENT_CHANGE.id}`, 'Share'],
  [`${TENANCY_PATH}/end`, '30 June 2027'],
  [`${TENANCY_PATH}/extend`, 'The last day is now 31 December 2028.'],
  [`${TENANCY_PATH}/deposit`, 'Still owed by the tenant'],
  [`${TENANCY_PATH}/payment/${books.PAYMENT.id}`, 'Delete entry'],
  [`${HOUSE_PATH}/other-income`, 'Electricity passed on'],
  [`${HOUSE_PATH}/income/${books.OTHER_INCOME.id}`, 'Delete income'],

  ['expense', 'Recurring'],
  [`expense/${books.EXPENSE.id}`, 'Delete expense'],
  ['expense/unknown-id', 'This is no longer here'],
  [`${HOUSE_PATH}/stay/${books.STAY.id}`, 'Delete stay'],
  [`${HOUSE_PATH}/item/${books.DEPRECIATION_ITEM.id}`, 'Remaining value'],
  [`${HOUSE_PATH}/recurring`, 'Strøm AS'],
  [`recurring/${books.RULE.id}`, 'Delete recurring expense'],
];
