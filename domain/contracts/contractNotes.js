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

const getMinTermYears = (contract) =>
  getContractTerms(contract).landlordLivesInHouse
    ? MIN_TERM_YEARS_IN_LANDLORDS_HOUSE
    : MIN_TERM_YEARS;

/** Whether `contract` has a valid fixed term that is below the statutory minimum. */
export const isBelowMinTerm = (contract) => {
  const { startDate, endDate } = contract;
  if (!isValidDay(startDate) || !isValidDay(endDate)) return false;
  const minTermMonths = getMinTermYears(contract) * MONTHS_PER_YEAR;
  return endDate > startDate && endDate < addDays(addMonths(startDate, minTermMonths), -1);
};

const getMinTermNote = (contract) => {
  if (!isBelowMinTerm(contract) || getContractTerms(contract).shortTermReason) return null;
  const details = { minYears: getMinTermYears(contract) };
  return { code: 'termNeedsReason', field: 'endDate', details };
};

/**
 * Lists where `contract` departs from husleieloven, as `{ code, field, details }`. A note does not
 * block saving. Accepts unvalidated form values: an invalid field produces no note.
 */
export const listContractNotes = (contract) =>
  [getMinTermNote, getDepositCapNote, getCashDepositNote]
    .map((getNote) => getNote(contract))
    .filter(Boolean);
