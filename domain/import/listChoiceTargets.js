import { isMoneyIn } from './proposal.js';

const UNMATCHED_REASONS = ['noTenancy', 'severalTenancies'];

const isDuplicateOrDeposit = ({ duplicateOf, reason }) =>
  duplicateOf !== null || reason === 'deposit';

// Matched rent, duplicates and Airbnb's payouts are income already, and a deposit never is.
const isExplainedMoneyIn = (proposal) =>
  isMoneyIn(proposal) && !UNMATCHED_REASONS.includes(proposal.reason);

const MONEY_IN_RULE = { isApplicable: isMoneyIn, isProtected: isExplainedMoneyIn };

const RULE_BY_ACTION = {
  include: { isApplicable: ({ type }) => type !== null, isProtected: isDuplicateOrDeposit },
  exclude: { isApplicable: () => true },
  // A payment takes its house and its name from its contract.
  setHouse: { isApplicable: ({ type }) => type !== 'payment' },
  setName: { isApplicable: ({ type }) => type !== 'payment' },
  setCategory: { isApplicable: ({ type }) => type === 'expense' },
  setPayment: MONEY_IN_RULE,
  setOtherIncome: MONEY_IN_RULE,
};

/**
 * Returns the proposals of `selection` that `action` changes. Changing a protected row by accident
 * would make the totals wrong, so it is a target only if every selected row is protected.
 */
export const listChoiceTargets = (selection, action) => {
  const { isApplicable, isProtected } = RULE_BY_ACTION[action];
  const targets = selection.filter(isApplicable);
  if (!isProtected || selection.every(isProtected)) return targets;
  return targets.filter((proposal) => !isProtected(proposal));
};
