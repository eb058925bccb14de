import { listChoiceTargets } from './listChoiceTargets.js';

// Choosing a type includes a row, except that a duplicate needs an explicit 'include'.
const isIncludedWithType = ({ isIncluded, duplicateOf }) => isIncluded || duplicateOf === null;

// Each returns the fields that change.
const CHANGE_BY_ACTION = {
  include: () => ({ isIncluded: true }),
  exclude: () => ({ isIncluded: false }),
  setHouse: (proposal, { houseId }) => ({ houseId }),
  setCategory: (proposal, { category }) => ({ category }),
  setName: (proposal, { name }) => ({ name }),
  setPayment: (proposal, { contract }) => ({
    type: 'payment',
    contractId: contract.id,
    houseId: contract.houseId,
    isIncluded: isIncludedWithType(proposal),
  }),
  setOtherIncome: (proposal) => ({
    type: 'otherIncome',
    contractId: null,
    isIncluded: isIncludedWithType(proposal),
  }),
};

export const filterByLines = (proposals, lines) => {
  const selectedLines = new Set(lines);
  return proposals.filter(({ line }) => selectedLines.has(line));
};

/**
 * Returns `proposals` with `choice`, `{ action, ...arguments }`, applied to its targets among the
 * rows on `lines`. The other proposals keep their identity, so a list re-renders only what changed.
 */
export const applyChoice = (proposals, lines, choice) => {
  const targets = new Set(listChoiceTargets(filterByLines(proposals, lines), choice.action));
  const getChange = CHANGE_BY_ACTION[choice.action];
  return proposals.map((proposal) =>
    targets.has(proposal) ? { ...proposal, ...getChange(proposal, choice) } : proposal,
  );
};
