// A stored write-off is always deducted. So the commit that pays its rent, or removes that rent from
// the tenancy, also reduces the write-off. A payment records what it recovered, so that editing or
// deleting the payment restores the write-off.
import { addDays, getLastDayOfMonth } from '../days.js';
import { deriveId } from '../ids.js';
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

/** Returns `[{ writeOff, amount }]`, the newest write-off first. */
const listReductions = (contract, books) => {
  let excess = computeExcessWriteOff(contract, books);
  const writeOffs = sortBy(listPayments(contract, books.payments, 'write_off'), 'date', 'id');
  const reductions = [];
  while (excess > 0) {
    const writeOff = writeOffs.pop();
    reductions.push({ writeOff, amount: Math.min(writeOff.amount, excess) });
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

const listRestorations = (books, changes) => {
  const changedIds = new Set(changes.map(({ record }) => record.id));
  return books.payments
    .filter(({ id }) => changedIds.has(id))
    .flatMap(({ id, revision, houseId, contractId, recoveredWriteOffs = [] }) =>
      recoveredWriteOffs.map((recovered, index) => ({
        collection: 'payments',
        record: {
          ...recovered,
          id: deriveId('writeOff', id, revision, index),
          houseId,
          contractId,
          kind: 'write_off',
        },
      })),
    );
};

const listReductionsAfterChanges = (books, changes) => {
  const changedBooks = {
    tenancyChanges: listRecordsAfterChanges(books, 'tenancyChanges', changes),
    payments: listRecordsAfterChanges(books, 'payments', changes),
  };
  const changedIds = new Set(changes.map(({ record }) => record.contractId ?? record.id));
  return (
    listRecordsAfterChanges(books, 'contracts', changes)
      .filter(({ id }) => changedIds.has(id))
      // A draft whose paper signing was undone keeps its write-offs for when it is signed again.
      .flatMap((contract) => listReductions({ ...contract, status: 'signed' }, changedBooks))
  );
};

const isSavedPayment = ({ collection, record, isDelete }) =>
  collection === 'payments' && !isDelete && record.kind !== 'write_off';

/** Records each contract's reductions on the last of its payments in `changes`. */
const recordRecoveries = (changes, reductions) => {
  const lastPaymentByContractId = new Map(
    changes.filter(isSavedPayment).map(({ record }) => [record.contractId, record]),
  );
  return changes.map((change) => {
    if (change.collection !== 'payments') return change;
    const recovered = reductions
      .filter(({ writeOff }) => lastPaymentByContractId.get(writeOff.contractId) === change.record)
      .map(({ writeOff, amount }) => ({ date: writeOff.date, amount }));
    const recoveredWriteOffs = recovered.length > 0 ? recovered : undefined;
    return { ...change, record: { ...change.record, recoveredWriteOffs } };
  });
};

/**
 * Returns `changes`, each `{ collection, record, isDelete? }`, with the changes that keep the
 * write-offs in `books` equal to the rent that is still lost.
 */
export const addWriteOffAdjustments = (books, changes) => {
  const restoredChanges = [...changes, ...listRestorations(books, changes)];
  const reductions = listReductionsAfterChanges(books, restoredChanges);
  const reducedIds = new Set(reductions.map(({ writeOff }) => writeOff.id));
  const reductionChanges = reductions
    .map(({ writeOff, amount }) => ({
      collection: 'payments',
      record: { ...writeOff, amount: writeOff.amount - amount },
      isDelete: amount === writeOff.amount,
    }))
    .filter(
      ({ record, isDelete }) => !isDelete || books.payments.some(({ id }) => id === record.id),
    );
  const otherChanges = restoredChanges.filter(({ record }) => !reducedIds.has(record.id));
  return recordRecoveries([...otherChanges, ...reductionChanges], reductions);
};
