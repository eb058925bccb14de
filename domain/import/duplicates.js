// Each find function returns `{ collection, record }` or null per query, in order.
import { addDays } from '../days.js';
import { isStayKey, removeDateFromKey } from './importKey.js';
import { memoize } from './memoize.js';
import { createRecordMatcher } from './recordMatcher.js';
import { createExpenseCandidate, listTransactionCandidates } from './transactionCandidates.js';
import { listNameWords } from './words.js';

// An invoice is usually due in 14 days, and a card purchase is booked within 5.
const INVOICE_DELAY_DAYS = 14;
const BOOKING_DELAY_DAYS = 5;

const createKeys = (prefix, labels) => labels.filter(Boolean).map((label) => `${prefix}|${label}`);

const createSameAmountAndPartyRule = () => {
  const listCandidateWords = memoize(listNameWords);
  return {
    maxDayDistance: INVOICE_DELAY_DAYS,
    getQueryKeys: ({ signedAmount, words, contractId }) =>
      createKeys(signedAmount, [contractId, ...words]),
    getCandidateKeys: ({ signedAmount, name, record }) =>
      createKeys(signedAmount, record.contractId ? [record.contractId] : listCandidateWords(name)),
  };
};

// A row that matches one tenancy never duplicates a payment on another.
const SAME_AMOUNT = {
  maxDayDistance: BOOKING_DELAY_DAYS,
  getQueryKeys: ({ signedAmount, contractId }) =>
    contractId ? [signedAmount] : [signedAmount, `${signedAmount}|payment`],
  getCandidateKeys: ({ signedAmount, record }) =>
    record.contractId ? [`${signedAmount}|payment`] : [signedAmount],
};

const createStayRule = (getLabels) => ({
  maxDayDistance: 0,
  getQueryKeys: (stay) => createKeys(stay.endDate, getLabels(stay)),
  getCandidateKeys: ({ record }) => createKeys(record.endDate, getLabels(record)),
});

const SAME_PERIOD_AND_GUEST = createStayRule(({ guestName }) => listNameWords(guestName));
const SAME_PERIOD_AND_HOUSE = createStayRule(({ houseId }) => [houseId]);

/** A query is `{ importKey, date, signedAmount, words, contractId }`. */
export const findTransactionDuplicates = (queries, books) => {
  if (queries.length === 0) return [];
  const lastDay = queries.reduce((latest, { date }) => (date > latest ? date : latest), '');
  const candidates = listTransactionCandidates(books, addDays(lastDay, INVOICE_DELAY_DAYS));
  const matcher = createRecordMatcher(queries);
  matcher.matchByImportKey(candidates);

  const unmatchedQueries = matcher.listUnmatchedQueries();
  const amounts = new Set(unmatchedQueries.map(({ signedAmount }) => signedAmount));
  const undatedKeys = new Set(
    unmatchedQueries.map(({ importKey }) => removeDateFromKey(importKey)),
  );
  // The same text imported with another date is another transaction from the same source.
  const similarCandidates = candidates.filter(
    ({ signedAmount, record }) =>
      amounts.has(signedAmount) && !undatedKeys.has(removeDateFromKey(record.importKey)),
  );
  matcher.matchByRule(similarCandidates, createSameAmountAndPartyRule());
  matcher.matchByRule(similarCandidates, SAME_AMOUNT);
  return matcher.listMatches();
};

/** A query is `{ importKey, date, endDate, guestName, houseId }`, where `date` is the start date. */
export const findStayDuplicates = (queries, books) => {
  const candidates = books.shortTermRentals.map((record) => ({
    collection: 'shortTermRentals',
    record,
    date: record.startDate,
  }));
  const matcher = createRecordMatcher(queries);
  matcher.matchByImportKey(candidates);
  matcher.matchByRule(candidates, SAME_PERIOD_AND_GUEST);
  matcher.matchByRule(candidates, SAME_PERIOD_AND_HOUSE);
  return matcher.listMatches();
};

/** A query is `{ importKey, date, signedAmount, words }`. A fee has its stay's importKey. */
export const findFeeDuplicates = (queries, books) => {
  const candidates = books.expenses.map(createExpenseCandidate);
  const matcher = createRecordMatcher(queries);
  matcher.matchByImportKey(candidates);

  const amounts = new Set(queries.map(({ signedAmount }) => signedAmount));
  // A remaining stay key belongs to the fee of another stay.
  const similarCandidates = candidates.filter(
    ({ signedAmount, record }) => amounts.has(signedAmount) && !isStayKey(record.importKey),
  );
  matcher.matchByRule(similarCandidates, createSameAmountAndPartyRule());
  return matcher.listMatches();
};

/** Returns the reason code for leaving out a row that matches `duplicateOf`, or null. */
export const getDuplicateReason = (importKey, duplicateOf) => {
  if (!duplicateOf) return null;
  return duplicateOf.record.importKey === importKey ? 'alreadyImported' : 'possibleDuplicate';
};
