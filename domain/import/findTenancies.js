import { addDays } from '../days.js';
import { isInPeriod } from '../periods.js';
import { getRentOnDay, getTenancyTerms, isSigned } from '../tenancy/terms.js';
import { listNameWords } from './words.js';

// Rent is paid up to a month before or after the month that it covers.
const PAYMENT_MARGIN_DAYS = 31;
const RENT_WORD = /^(?:(?:hus)?leig?[ea]n?|rent)$/;

const createTenancy = (contract, tenancyChanges) => {
  const terms = getTenancyTerms(contract, tenancyChanges);
  return {
    contract,
    terms,
    nameWords: listNameWords(contract.tenantName),
    rents: [terms, ...terms.rentChanges].map(({ monthlyRent }) => monthlyRent),
    paymentPeriod: {
      startDate: addDays(terms.startDate, -PAYMENT_MARGIN_DAYS),
      endDate: terms.endDate && addDays(terms.endDate, PAYMENT_MARGIN_DAYS),
    },
  };
};

const collectEvidence = (tenancy, { date, signedAmount, words }) => {
  const { contract, terms, nameWords, rents, paymentPeriod } = tenancy;
  const nameWordCount = nameWords.filter((word) => words.includes(word)).length;
  const hasName = nameWordCount > 0;
  // Two words suffice, because banks omit middle names.
  const hasFullName = hasName && nameWordCount >= Math.min(2, nameWords.length);
  const isInPaymentPeriod = isInPeriod(date, paymentPeriod);
  const isRent =
    rents.includes(signedAmount) || (hasName && words.some((word) => RENT_WORD.test(word)));
  return {
    contract,
    // Arrears can be paid at any time after the tenancy has ended.
    isMatch: hasFullName ? date >= paymentPeriod.startDate : isRent && isInPaymentPeriod,
    hasFullName,
    hasName,
    isInPaymentPeriod,
    hasCurrentRent: getRentOnDay(terms, date) === signedAmount,
    isInTerm: isInPeriod(date, terms),
  };
};

// Each criterion, in this order, narrows the matches if at least one of them meets it.
const TIE_BREAKERS = ['hasFullName', 'hasName', 'isInPaymentPeriod', 'hasCurrentRent', 'isInTerm'];

const narrowMatches = (matches, criterion) =>
  matches.some((match) => match[criterion]) ? matches.filter((match) => match[criterion]) : matches;

/**
 * Returns a function from money in, as `{ date, signedAmount, words }`, to the signed contracts
 * that it matches best. More than one contract means that the row is ambiguous.
 */
export const createTenancyFinder = ({ contracts, tenancyChanges }) => {
  const tenancies = contracts
    .filter(isSigned)
    .map((contract) => createTenancy(contract, tenancyChanges));
  return (transaction) => {
    const matches = tenancies
      .map((tenancy) => collectEvidence(tenancy, transaction))
      .filter(({ isMatch }) => isMatch);
    return TIE_BREAKERS.reduce(narrowMatches, matches).map(({ contract }) => contract);
  };
};
