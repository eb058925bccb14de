import { createDay, getMonth, getMonthNumber, getYear } from '../days.js';
import { listMonthlyRents } from '../income/monthlyRent.js';
import { sumAmounts } from '../money.js';
import { listYears } from '../periods.js';
import { DEFAULT_DUE_DAY } from '../schemas/contract.js';
import { getTenancyTerms, isSigned } from './terms.js';

const getDueDate = (contract, month) => {
  const dueDay = contract.dueDay ?? DEFAULT_DUE_DAY;
  const dueDate = createDay(getYear(month), getMonthNumber(month), dueDay);
  return dueDate < contract.startDate ? contract.startDate : dueDate;
};

const listRentsThroughMonth = (terms, lastMonth) =>
  listYears(getYear(terms.startDate), getYear(lastMonth))
    .flatMap((year) => listMonthlyRents(terms, year))
    .filter(({ date }) => getMonth(date) <= lastMonth);

/**
 * Returns a tenancy's months, oldest first, through the month of `today`. Payments of every kind
 * settle the oldest month first, and a month owes nothing before its due date. `hasPayments` says
 * whether the landlord records rent received, which a write-off or a settlement alone does not show.
 */
export const computeLedger = (contract, { tenancyChanges, payments }, today) => {
  if (!isSigned(contract)) {
    return { months: [], due: 0, paid: 0, writtenOff: 0, owed: 0, credit: 0, hasPayments: false };
  }

  const contractPayments = payments.filter((payment) => payment.contractId === contract.id);
  const paymentsToDate = contractPayments.filter((payment) => payment.date <= today);
  const paid = sumAmounts(paymentsToDate);
  const rents = listRentsThroughMonth(getTenancyTerms(contract, tenancyChanges), getMonth(today));

  let unallocated = paid;
  const months = rents.map(({ date, amount }) => {
    const month = getMonth(date);
    const dueDate = getDueDate(contract, month);
    const isDue = dueDate <= today;
    const allocated = Math.min(amount, unallocated);
    unallocated -= allocated;
    const owed = isDue ? amount - allocated : 0;
    return { month, dueDate, isDue, due: amount, paid: allocated, owed };
  });

  const due = sumAmounts(months, (month) => (month.isDue ? month.due : 0));
  return {
    months,
    due,
    paid,
    writtenOff: sumAmounts(paymentsToDate.filter((payment) => payment.kind === 'write_off')),
    owed: Math.max(0, due - paid),
    credit: Math.max(0, paid - due),
    hasPayments: contractPayments.some((payment) => payment.kind === 'payment'),
  };
};

/** Returns the months of `ledger` that are not settled, due or not, with the unpaid `amount`. */
export const listUnpaidMonths = (ledger) =>
  ledger.months
    .map((month) => ({ ...month, amount: month.due - month.paid }))
    .filter(({ amount }) => amount > 0);

export const isLate = (ledger) => ledger.hasPayments && ledger.owed > 0;

/** Returns the contract's payments of one kind. */
export const listPayments = (contract, payments, kind) =>
  payments.filter((payment) => payment.contractId === contract.id && payment.kind === kind);

/** Returns the arrears of all signed contracts. One tenant's credit offsets no other's arrears. */
export const computeTotalOwed = (books, today) =>
  sumAmounts(books.contracts, (contract) => computeLedger(contract, books, today).owed);
