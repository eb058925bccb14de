import { getYear } from '../days.js';
import { getEffectiveEndDate } from '../tenancy/terms.js';

/**
 * Returns the range of years whose totals a signed `contract` affects, through its rent or through
 * rent written off. `lastYear` is null when the tenancy has no end.
 */
export const getAffectedYears = (contract, { tenancyChanges, payments }) => {
  const endDate = getEffectiveEndDate(contract, tenancyChanges);
  const writeOffYears = payments
    .filter(({ contractId, kind }) => contractId === contract.id && kind === 'write_off')
    .map(({ date }) => getYear(date));
  return {
    firstYear: Math.min(getYear(contract.startDate), ...writeOffYears),
    lastYear: endDate && Math.max(getYear(endDate), ...writeOffYears),
  };
};
