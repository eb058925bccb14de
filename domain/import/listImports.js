import { sortBy } from '../sortBy.js';

export const IMPORTED_COLLECTIONS = ['expenses', 'payments', 'otherIncomes', 'shortTermRentals'];

const createSummary = (importId, date) => ({
  importId,
  firstDate: date,
  lastDate: date,
  counts: Object.fromEntries(IMPORTED_COLLECTIONS.map((collection) => [collection, 0])),
  attachmentCount: 0,
});

const listImportedRecords = (books) =>
  IMPORTED_COLLECTIONS.flatMap((collection) =>
    books[collection].filter(({ importId }) => importId).map((record) => ({ collection, record })),
  );

/**
 * Returns `{ importId, firstDate, lastDate, counts, attachmentCount }` for each import that still
 * has records, the latest `lastDate` first. `counts` is by collection. Undo also deletes the
 * `attachmentCount` files that were attached to the records.
 */
export const listImports = (books) => {
  const summariesByImportId = new Map();
  const summariesByRecordId = new Map();
  for (const { collection, record } of listImportedRecords(books)) {
    const date = record.date ?? record.startDate;
    const summary =
      summariesByImportId.get(record.importId) ?? createSummary(record.importId, date);
    if (date < summary.firstDate) summary.firstDate = date;
    if (date > summary.lastDate) summary.lastDate = date;
    summary.counts[collection] += 1;
    summariesByImportId.set(record.importId, summary);
    summariesByRecordId.set(record.id, summary);
  }
  for (const { ownerId } of books.attachments) {
    const summary = summariesByRecordId.get(ownerId);
    if (summary) summary.attachmentCount += 1;
  }
  return sortBy(summariesByImportId.values(), 'lastDate', 'importId').reverse();
};

/** Returns `{ collection, records }` for each collection that an import writes to. */
export const groupImportRecords = (books, importId) =>
  IMPORTED_COLLECTIONS.map((collection) => ({
    collection,
    records: books[collection].filter((record) => record.importId === importId),
  }));
