import { addDays, addMonths, isValidDay, MONTHS_PER_YEAR } from '../days.js';
import { getContractTerms } from '../schemas/contract.js';

// husleieloven § 3-5
const MAX_DEPOSIT_MONTHS = 6;
// husleieloven § 9-3
const MIN_TERM_YEARS = 3;
const MIN_TERM_YEARS_IN_LANDLORDS_HOUSE = 1;

const isPositiveAmount = (value) => Number.isInteger(value) && value > 0;

const getDepositCapNote = ({ deposit, monthlyRent }) => {
  if (!isPositiveAmount(deposit) || !isPositiveAmount(monthlyRent)) return null;
  const maxDeposit = monthlyRent * MAX_DEPOSIT_MONTHS;
  if (deposit <= maxDeposit) return null;
  return { code: 'depositAboveCap', field: 'deposit', details: { maxDeposit } };
};

const getCashDepositNote = ({ deposit, depositType }) => {
  if (!isPositiveAmount(deposit) || depositType !== 'cash') return null;
  return { code: 'depositInCash', field: 'depositType', details: {} };
};

const getShortTermNote = (contract) => {
  const { startDate, endDate } = contract;
  const { landlordLivesInHouse, shortTermReason } = getContractTerms(contract);
  if (shortTermReason || !isValidDay(startDate) || !isValidDay(endDate)) return null;
  const minYears = landlordLivesInHouse ? MIN_TERM_YEARS_IN_LANDLORDS_HOUSE : MIN_TERM_YEARS;
  const minEndDate = addDays(addMonths(startDate, minYears * MONTHS_PER_YEAR), -1);
  if (endDate <= startDate || endDate >= minEndDate) return null;
  return { code: 'termNeedsReason', field: 'endDate', details: { minYears } };
};

/**
 * Lists where `contract` departs from husleieloven, as `{ code, field, details }`. A note does not
 * block saving. Accepts unvalidated form values: an invalid field produces no note.
 */
export const listContractNotes = (contract) =>
  [getShortTermNote, getDepositCapNote, getCashDepositNote]
    .map((getNote) => getNote(contract))
    .filter(Boolean);
