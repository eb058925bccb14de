import { getYear } from '../days.js';
import { isValidTaxId } from '../identifiers.js';
import { listFilingChecks } from './filingChecks.js';
import { findFiledSubmission } from './filingStatus.js';
import { isReported, listHouseYears } from './houseYears.js';
import { listNotes } from './notes.js';
import { buildPayload } from './payload.js';
import { getRates } from './rates.js';

const listBlockers = (books, houseYears, { year, today, isFiledByHand }) => {
  // A correction by hand may remove every figure of the earlier filing.
  const mayBeEmpty = isFiledByHand && findFiledSubmission(books.submissions, year) !== null;
  return [
    books.houses.some((house) => house.isRestoring) && 'restoreIncomplete',
    !isFiledByHand && !isValidTaxId(books.profile.taxId ?? '') && 'taxIdMissing',
    !mayBeEmpty && !houseYears.some(isReported) && 'nothingToReport',
    // Skatteetaten's schema accepts any year and a negative income.
    year > getYear(today) && 'yearNotStarted',
    houseYears.some(({ report }) => report.income < 0) && 'incomeNegative',
  ].filter(Boolean);
};

const listOmissions = ({ report }) => {
  const { houseId, income, sharePercent, taxFree, standard } = report;
  if (sharePercent === 0) {
    return income > 0 ? [{ houseId, reason: 'noShare', income, limit: null }] : [];
  }
  const omissions = taxFree ? [{ houseId, ...taxFree }] : [];
  if (standard?.excess === 0) {
    const limit = standard.allowance;
    omissions.push({ houseId, reason: 'withinAllowance', income: standard.income, limit });
  }
  return omissions;
};

const listCeilingSwitches = (houseYears) =>
  houseYears
    .filter((houseYear) => isReported(houseYear) && houseYear.report.exceededCeiling)
    .map(({ report }) => ({ houseId: report.houseId, ...report.exceededCeiling }));

/**
 * Returns the `payload` for `year`, in whole kroner, and everything to show before it is filed,
 * with amounts in øre. The result does not depend on the order of the records. With
 * `isFiledByHand`, the landlord signs in to Skatteetaten, so no tax ID is needed.
 */
export const prepareTaxReturn = (books, { year, formType, today, isFiledByHand = false }) => {
  const { taxId } = books.profile;
  const houseYears = listHouseYears(books, year);
  return {
    payload: buildPayload(houseYears, { year, formType, taxId }),
    blockers: listBlockers(books, houseYears, { year, today, isFiledByHand }),
    ceilingSwitches: listCeilingSwitches(houseYears),
    omissions: houseYears.flatMap(listOmissions),
    checks: listFilingChecks(books, houseYears, year),
    notes: listNotes(houseYears, year),
    isYearUnfinished: year >= getYear(today),
    areRatesConfirmed: getRates(year).isConfirmed,
  };
};

/** Returns `books` with the houses in `houseIds` on the declining balance from `year`. */
export const applyCeilingSwitches = (books, { year, houseIds }) => ({
  ...books,
  houses: books.houses.map((house) =>
    houseIds.includes(house.id) ? { ...house, decliningFromYear: year } : house,
  ),
});
