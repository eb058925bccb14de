// The terms of a tenancy are its contract with its tenancy changes applied.
import { sortBy } from '../sortBy.js';

export const isSigned = (contract) => contract.status === 'signed';

/** Returns the changes in the order of `createdAt`, or in list order where they have none. */
export const listChanges = (contract, tenancyChanges, kind) => {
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
export const getEffectiveEndDate = (contract, tenancyChanges) => {
  const endChange = listChanges(contract, tenancyChanges, 'end').pop();
  return endChange ? endChange.date : (contract.endDate ?? null);
};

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

/** Returns the monthly rent in force `today`, or on the last day of a tenancy that has ended. */
export const getCurrentRent = (terms, today) =>
  getRentOnDay(terms, terms.endDate !== null && terms.endDate < today ? terms.endDate : today);

/** Returns `instant`, or a later one if a device whose clock is ahead wrote one of the changes. */
export const getNextCreatedAt = (tenancyChanges, instant) => {
  const minTimes = tenancyChanges
    .filter(({ createdAt }) => createdAt)
    .map(({ createdAt }) => Date.parse(createdAt) + 1);
  return new Date(Math.max(Date.parse(instant), ...minTimes)).toISOString();
};
