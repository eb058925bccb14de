// The terms of a tenancy are its contract with its tenancy changes applied.
import { sortBy } from '../report/sortBy.js';

export const isSigned = (contract) => contract.status === 'signed';

const listChanges = (contract, tenancyChanges, kind) => {
  if (!isSigned(contract)) return [];
  const changes = tenancyChanges.filter(
    (change) => change.contractId === contract.id && change.kind === kind,
  );
  return sortBy(changes, 'date', 'id');
};

/**
 * Returns the last day of rent, or null for an open-ended tenancy. Saving an end change replaces
 * the previous one; if two devices each stored one, the earliest date applies.
 */
export const getEffectiveEndDate = (contract, tenancyChanges) =>
  listChanges(contract, tenancyChanges, 'end')[0]?.date ?? contract.endDate ?? null;

/** Returns `{ startDate, endDate, monthlyRent, rentChanges }`, the changes oldest first. */
export const getTenancyTerms = (contract, tenancyChanges) => ({
  startDate: contract.startDate,
  endDate: getEffectiveEndDate(contract, tenancyChanges),
  monthlyRent: contract.monthlyRent,
  rentChanges: listChanges(contract, tenancyChanges, 'rent'),
});

/** Returns the monthly rent that `terms` set for `day`. */
export const getRentOnDay = ({ monthlyRent, rentChanges }, day) =>
  rentChanges.findLast((change) => change.date <= day)?.monthlyRent ?? monthlyRent;
