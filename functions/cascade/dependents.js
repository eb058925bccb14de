import { queryOwnedDocuments, tombstoneMatches } from '../common/records.js';

const ATTACHMENTS = { collection: 'attachments', field: 'ownerId' };

/** For each collection, the records that are deleted with one of its records. */
export const DEPENDENTS_BY_COLLECTION = {
  expenses: [ATTACHMENTS],
  depreciationItems: [ATTACHMENTS],
  contracts: [
    ATTACHMENTS,
    { collection: 'tenancyChanges', field: 'contractId' },
    { collection: 'payments', field: 'contractId' },
    { collection: 'signatures', field: 'contractId' },
    { collection: 'signingOrders', field: 'contractId' },
  ],
};

export const tombstoneDependents = async (db, ownerCollection, { id, authUserId }) => {
  for (const { collection, field } of DEPENDENTS_BY_COLLECTION[ownerCollection]) {
    await tombstoneMatches(queryOwnedDocuments(db, collection, authUserId).where(field, '==', id));
  }
};
