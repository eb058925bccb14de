// The records that a transaction can duplicate, as `{ collection, record, date, signedAmount, name }`.
import { createInstance, listDueDates } from '../recurring.js';

export const createExpenseCandidate = (record) => ({
  collection: 'expenses',
  record,
  date: record.date,
  signedAmount: -record.amount,
  name: record.supplier,
});

const createDepreciationCandidate = (record) => ({
  collection: 'depreciationItems',
  record,
  date: record.purchaseDate,
  signedAmount: -record.cost,
  name: record.name,
});

const createIncomeCandidate = (collection, record) => ({
  collection,
  record,
  date: record.date,
  signedAmount: record.amount,
  name: record.text ?? '',
});

// The server generates these later, so importing their rows would count them twice.
const listScheduledInstances = ({ recurringRules, expenses }, lastDay) => {
  const storedIds = new Set(
    expenses.filter((expense) => expense.recurringRuleId).map(({ id }) => id),
  );
  return recurringRules
    .flatMap((rule) => listDueDates(rule, lastDay).map((day) => createInstance(rule, day)))
    .filter(({ id }) => !storedIds.has(id));
};

/** Includes the recurring instances that are scheduled through `lastDay` and not yet stored. */
export const listTransactionCandidates = (books, lastDay) => [
  ...listScheduledInstances(books, lastDay).map(createExpenseCandidate),
  ...books.expenses.map(createExpenseCandidate),
  ...books.depreciationItems.map(createDepreciationCandidate),
  ...books.payments
    .filter(({ kind }) => kind === 'payment')
    .map((payment) => createIncomeCandidate('payments', payment)),
  ...books.otherIncomes.map((income) => createIncomeCandidate('otherIncomes', income)),
];
