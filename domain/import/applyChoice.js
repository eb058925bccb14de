const isMoneyIn = ({ type }) => type !== 'expense' && type !== 'stay';

// Choosing a type includes a row, except that a duplicate needs an explicit 'include'.
const isIncludedWithType = ({ isIncluded, duplicateOf }) => isIncluded || duplicateOf === null;

// Each returns the fields that change, or null if the choice does not apply to the proposal.
const CHANGE_BY_ACTION = {
  include: ({ type }) => (type === null ? null : { isIncluded: true }),
  exclude: () => ({ isIncluded: false }),
  // A payment's house is always that of its contract.
  setHouse: ({ type }, { houseId }) => (type === 'payment' ? null : { houseId }),
  setCategory: ({ type }, { category }) => (type === 'expense' ? { category } : null),
  setName: (proposal, { name }) => ({ name }),
  setPayment: (proposal, { contract }) =>
    isMoneyIn(proposal)
      ? {
          type: 'payment',
          contractId: contract.id,
          houseId: contract.houseId,
          isIncluded: isIncludedWithType(proposal),
        }
      : null,
  setOtherIncome: (proposal) =>
    isMoneyIn(proposal)
      ? { type: 'otherIncome', contractId: null, isIncluded: isIncludedWithType(proposal) }
      : null,
};

/**
 * Returns `proposals` with `choice`, `{ action, ...arguments }`, applied to the rows on `lines`.
 * The other proposals keep their identity, so that a list re-renders only what changed.
 */
export const applyChoice = (proposals, lines, choice) => {
  const selectedLines = new Set(lines);
  const getChange = CHANGE_BY_ACTION[choice.action];
  return proposals.map((proposal) => {
    const change = selectedLines.has(proposal.line) ? getChange(proposal, choice) : null;
    return change ? { ...proposal, ...change } : proposal;
  });
};
