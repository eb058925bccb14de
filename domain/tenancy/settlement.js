// A settlement is a tenancy change that holds the deductions from the deposit. The arrears that the
// deposit covers are also one payment of kind 'from_deposit', which settles the ledger.
import { sumAmounts } from '../money.js';
import { computeLedger, listPayments, listUnpaidMonths } from './ledger.js';
import { listChanges } from './terms.js';

export const findSettlement = (contract, tenancyChanges) =>
  listChanges(contract, tenancyChanges, 'settlement').pop();

/** The deposit covers arrears before damage. At most one of `refund` and `shortfall` is above 0. */
export const computeSettlement = (deposit, { arrears, damage }) => ({
  coveredArrears: Math.min(deposit, arrears),
  refund: Math.max(0, deposit - arrears - damage),
  shortfall: Math.max(0, arrears + damage - deposit),
});

/** Returns the part of the deposit that the landlord keeps for damage. */
export const computeCoveredDamage = (deposit, settlement) => {
  const { coveredArrears, refund } = computeSettlement(deposit, settlement);
  return deposit - coveredArrears - refund;
};

/** Returns the unpaid rent through the month of `today`, as if the deposit were untouched. */
export const computeArrearsBeforeDeposit = (contract, { tenancyChanges, payments }, today) => {
  const otherPayments = payments.filter(({ kind }) => kind !== 'from_deposit');
  const ledger = computeLedger(contract, { tenancyChanges, payments: otherPayments }, today);
  return sumAmounts(listUnpaidMonths(ledger));
};

/** Without recorded payments all rent looks unpaid, so the ledger is no basis for a deduction. */
export const suggestArrears = (contract, books, today) =>
  computeLedger(contract, books, today).hasPayments
    ? computeArrearsBeforeDeposit(contract, books, today)
    : sumAmounts(listPayments(contract, books.payments, 'from_deposit'));
