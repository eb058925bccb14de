import { isAwaitingSignatures } from '../contracts/signingStateMachine.js';
import { addMonths } from '../days.js';
import { isInPeriod } from '../periods.js';
import { sortBy } from '../sortBy.js';
import { getBaseRent, getEarliestRiseDate, isIndexRiseDue } from './indexRise.js';
import { computeLedger, isLate, listUnpaidMonths } from './ledger.js';
import { getEffectiveEndDate, getTenancyTerms, isSigned } from './terms.js';

const LEASE_END_WARNING_MONTHS = 3;
const SNOOZE_MONTHS = 12;

const findLateRent = (contract, books, today) => {
  const ledger = computeLedger(contract, books, today);
  if (!isLate(ledger)) return null;
  return { type: 'lateRent', date: listUnpaidMonths(ledger)[0].dueDate, amount: ledger.owed };
};

const findWaitingSignature = ({ status, startDate }) =>
  isAwaitingSignatures(status) ? { type: 'signatureWaiting', date: startDate } : null;

const findLeaseEnding = (contract, { tenancyChanges }, today) => {
  const date = getEffectiveEndDate(contract, tenancyChanges);
  const warningPeriod = { startDate: today, endDate: addMonths(today, LEASE_END_WARNING_MONTHS) };
  if (!isSigned(contract) || date === null || !isInPeriod(date, warningPeriod)) return null;
  return { type: 'leaseEnding', date };
};

const findIndexRise = (contract, { tenancyChanges }, today) => {
  const terms = getTenancyTerms(contract, tenancyChanges);
  if (!isSigned(contract) || !isIndexRiseDue(contract, terms, today)) return null;
  return { type: 'indexRise', date: getEarliestRiseDate(getBaseRent(terms), today) };
};

const FINDERS_BY_URGENCY = [findLateRent, findWaitingSignature, findLeaseEnding, findIndexRise];

/** Returns `{ type, contract, date, amount? }` for each open task, the most urgent first. */
export const listTodos = (books, today) =>
  FINDERS_BY_URGENCY.flatMap((findTodo) => {
    const todos = sortBy(books.contracts, 'tenantName').flatMap((contract) => {
      const todo = findTodo(contract, books, today);
      return todo ? [{ ...todo, contract }] : [];
    });
    return sortBy(todos, 'date');
  });

/** An index rise is optional, so it is the one to-do that no action or date is sure to end. */
export const canSnooze = (todo) => todo.type === 'indexRise';

/** `snoozeDays` maps a contract's id to the day on which its to-do was snoozed. */
export const isSnoozed = (todo, snoozeDays, today) => {
  const snoozeDay = snoozeDays[todo.contract.id];
  return canSnooze(todo) && snoozeDay !== undefined && today < addMonths(snoozeDay, SNOOZE_MONTHS);
};
