import { createQueryMatcher } from '../expenses/filterExpenses.js';
import { getMissingField } from './proposal.js';

const PREDICATE_BY_STATUS = {
  included: ({ isIncluded }) => isIncluded,
  excluded: ({ isIncluded }) => !isIncluded,
  incomplete: (proposal) => getMissingField(proposal) !== null,
  duplicate: ({ duplicateOf }) => duplicateOf !== null,
  moneyOut: ({ type }) => type === 'expense',
  moneyIn: ({ type }) => type !== 'expense',
};

export const PROPOSAL_STATUSES = Object.keys(PREDICATE_BY_STATUS);

/** `query` matches the name, the category's label or the amount. A null filter matches all. */
export const filterProposals = (proposals, { query, status, houseId }, categoryLabels) => {
  const matchesQuery = createQueryMatcher(query, categoryLabels);
  return proposals.filter((proposal) => {
    const { name, category, amount } = proposal;
    return (
      (status === null || PREDICATE_BY_STATUS[status](proposal)) &&
      (houseId === null || proposal.houseId === houseId) &&
      matchesQuery({ supplier: name, category, amount })
    );
  });
};
