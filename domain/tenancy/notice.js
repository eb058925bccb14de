import { addMonths, getLastDayOfMonth } from '../days.js';
import { getContractTerms } from '../schemas/contract.js';

/**
 * Returns the last day of rent after notice on `noticeDate` (husleieloven § 9-6). Notice never
 * shortens a term that the lease makes binding, and never lengthens the current `terms`.
 */
export const getEndDateAfterNotice = (contract, terms, noticeDate) => {
  const { canEndEarly, noticeMonths } = getContractTerms(contract);
  let endDate = getLastDayOfMonth(addMonths(noticeDate, noticeMonths));
  if (!canEndEarly && contract.endDate && contract.endDate > endDate) endDate = contract.endDate;
  return terms.endDate !== null && terms.endDate < endDate ? terms.endDate : endDate;
};
