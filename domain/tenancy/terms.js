// The terms of a tenancy are its contract with its tenancy changes applied.
import { sortBy } from '../report/sortBy.js';

export const isSigned = (contract) => contract.status === 'signed';

/** Returns the changes in the order of `createdAt`, or in list order where they have none. */
const listChanges = (contract, tenancyChanges, kind) => {
  if (!isSigned(contract)) return [];
  const changes = tenancyChanges.filter(
    (change) => change.contractId === contract.id && change.kind === kind,
  );
  return sortBy(
    changes.map((change) => ({ createdAt: '', ...change })),
    'createdAt',
  );
};

/** Returns the last day of rent, or null for no end. The newest end change replaces the others. */
export const getEffectiveEndDate = (contract, tenancyChanges) =>
  listChanges(contract, tenancyChanges, 'end').pop()?.date ?? contract.endDate ?? null;

/** Returns `{ startDate, endDate, monthlyRent, rentChanges }`, the changes in date order. */
export const getTenancyTerms = (contract, tenancyChanges) => ({
  startDate: contract.startDate,
  endDate: getEffectiveEndDate(contract, tenancyChanges),
  monthlyRent: contract.monthlyRent,
  rentChanges: sortBy(listChanges(contract, tenancyChanges, 'rent'), 'date'),
});

/** Returns the monthly rent that `terms` set for `day`. */
export const getRentOnDay = ({ monthlyRent, rentChanges }, day) =>
  rentChanges.findLast((change) => change.date <= day)?.monthlyRent ?? monthlyRent;
