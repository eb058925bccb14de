import { HOUSE_RECORD_COLLECTIONS } from '../../domain/collections.js';
import { countChunks } from '../../domain/files.js';
import {
  buildAttachment,
  buildContract,
  buildDepreciationItem,
  buildExpense,
  buildHouse,
  buildOtherIncome,
  buildPayment,
  buildProfile,
  buildRecurringRule,
  buildRentChange,
  buildStay,
  createId,
} from '../support/books.js';
import { OWNER_ID, seedDocument, seedDocuments } from './environment.js';
import { buildCreate } from './writes.js';

export const buildDraft = (fields) => buildContract({ status: 'draft', ...fields });

export const buildContractPhoto = (contract) =>
  buildAttachment(contract, { ownerType: 'contract', kind: 'photo' });

const BUILDER_BY_COLLECTION = {
  profiles: (fields) => buildProfile({ id: createId(), ...fields }),
  houses: buildHouse,
  contracts: buildDraft,
  shortTermRentals: buildStay,
  expenses: buildExpense,
  recurringRules: buildRecurringRule,
  depreciationItems: buildDepreciationItem,
  tenancyChanges: (fields) => buildRentChange(buildContract(), fields),
  payments: (fields) => buildPayment(buildContract(), fields),
  otherIncomes: buildOtherIncome,
};

/** Every client-writable collection but `attachments`, whose fields never change. */
export const EDITABLE_COLLECTIONS = Object.keys(BUILDER_BY_COLLECTION);

export const buildRecord = (collection, fields) => BUILDER_BY_COLLECTION[collection](fields);

export const seedRecords = (collection, records) =>
  seedDocuments(
    records.map((record) => buildCreate(collection, record)).map(({ path, data }) => [path, data]),
  );

export const seedFile = ({ fileKey, houseId, mime, sizeBytes }, overrides) =>
  seedDocument(`files/${fileKey}`, {
    authUserId: OWNER_ID,
    houseId,
    mime,
    sizeBytes,
    chunkCount: countChunks(sizeBytes),
    isReady: true,
    ...overrides,
  });

/** Builds a record and stores the documents that it depends on, but not the record itself. */
export const prepareRecord = async (collection, fields = {}) => {
  if (collection !== 'attachments') return buildRecord(collection, fields);

  const expense = buildExpense(fields.houseId ? { houseId: fields.houseId } : {});
  const attachment = buildAttachment(expense, fields);
  await Promise.all([seedRecords('expenses', [expense]), seedFile(attachment)]);
  return attachment;
};

/** Stores a record at revision 1 and returns it. */
export const seedRecord = async (collection, fields) => {
  const record = await prepareRecord(collection, fields);
  await seedRecords(collection, [record]);
  return record;
};

/** Returns a write of a whole record: a create, or an overwrite where only the server creates. */
export const prepareSave = async (collection, fields) => {
  const record = await prepareRecord(collection, fields);
  if (HOUSE_RECORD_COLLECTIONS.includes(collection)) return buildCreate(collection, record);

  await seedRecord(collection, { id: record.id });
  return buildCreate(collection, record, { revision: 2 });
};
