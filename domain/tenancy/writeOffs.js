// A stored write-off is always deducted. So the commit that pays its rent, or removes that rent from
// the tenancy, also reduces the write-off.
import { addDays, getLastDayOfMonth } from '../days.js';
import { sortBy } from '../sortBy.js';
import { computeLedger, listPayments } from './ledger.js';
import { getEffectiveEndDate } from './terms.js';

// A payment this close to a due date is an advance on that rent.
const MAX_ADVANCE_DAYS = 15;

const getLatestDay = (days) => [...days].sort().pop();

/** Returns the part of the contract's write-offs that is no longer unpaid rent. */
export const computeExcessWriteOff = (contract, books) => {
  const payments = books.payments.filter(({ contractId }) => contractId === contract.id);
  if (!payments.some(({ kind }) => kind === 'write_off')) return 0;

  const lastDate = getLatestDay(payments.map(({ date }) => date));
  const cutoffDay = getLatestDay([
    getLastDayOfMonth(lastDate),
    addDays(lastDate, MAX_ADVANCE_DAYS),
  ]);
  const endDate = getEffectiveEndDate(contract, books.tenancyChanges);
  const finalLedger =
    endDate &&
    computeLedger(contract, books, getLatestDay([cutoffDay, getLastDayOfMonth(endDate)]));
  // A tenant who has paid through the last day has made an advance, however early.
  const { credit, writtenOff } =
    finalLedger?.owed === 0 ? finalLedger : computeLedger(contract, books, cutoffDay);
  return Math.min(credit, writtenOff);
};

const listReductions = (contract, books) => {
  let excess = computeExcessWriteOff(contract, books);
  const writeOffs = sortBy(listPayments(contract, books.payments, 'write_off'), 'date', 'id');
  const reductions = [];
  while (excess > 0) {
    const writeOff = writeOffs.pop();
    reductions.push(
      writeOff.amount > excess
        ? { collection: 'payments', record: { ...writeOff, amount: writeOff.amount - excess } }
        : { collection: 'payments', record: writeOff, isDelete: true },
    );
    excess -= writeOff.amount;
  }
  return reductions;
};

const listRecordsAfterChanges = (books, collection, changes) => {
  const recordById = new Map(books[collection].map((record) => [record.id, record]));
  for (const { record, isDelete } of changes.filter((change) => change.collection === collection)) {
    if (isDelete) recordById.delete(record.id);
    else recordById.set(record.id, record);
  }
  return [...recordById.values()];
};

/**
 * Returns `changes`, each `{ collection, record, isDelete? }`, with the changes that remove any
 * excess write-off that they would leave in `books`. The newest write-off is reduced first.
 */
export const addWriteOffReductions = (books, changes) => {
  const changedBooks = {
    tenancyChanges: listRecordsAfterChanges(books, 'tenancyChanges', changes),
    payments: listRecordsAfterChanges(books, 'payments', changes),
  };
  const changedIds = new Set(changes.map(({ record }) => record.contractId ?? record.id));
  const reductions = listRecordsAfterChanges(books, 'contracts', changes)
    .filter(({ id }) => changedIds.has(id))
    // A draft whose paper signing was undone keeps its write-offs for when it is signed again.
    .flatMap((contract) => listReductions({ ...contract, status: 'signed' }, changedBooks));
  const reducedIds = new Set(reductions.map(({ record }) => record.id));
  return [...changes.filter(({ record }) => !reducedIds.has(record.id)), ...reductions];
};
