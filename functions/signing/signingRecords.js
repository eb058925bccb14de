// A contract that was sent has one `signingOrders` document, which no client can read, and one
// `signatures` document per party. A contract key is `{ authUserId, contractId }`; an order is one.
import { isAwaitingParty, PARTIES } from '../../domain/contracts/signingStateMachine.js';
import { deriveId } from '../../domain/ids.js';
import { loadOwnedRecord } from '../common/records.js';
import { runUserTransaction } from '../common/runUserTransaction.js';
import { createRevisionMetadata, createUpdatedAt } from '../common/writeMetadata.js';

export const getOrdersCollection = (db) => db.collection('signingOrders');

export const getSignatureReference = (db, contractId, party) =>
  db.collection('signatures').doc(deriveId('signature', contractId, party));

const loadSigningRecords = async (scope, contractId) => {
  const { db, transaction } = scope;
  const { record: contract } = await loadOwnedRecord(scope, 'contracts', contractId);
  const snapshots = await transaction.getAll(
    getOrdersCollection(db).doc(contractId),
    ...PARTIES.map((party) => getSignatureReference(db, contractId, party)),
  );
  // A client chooses its contract's id, and can reuse one whose order is still being deleted.
  const [order, landlord, tenant] = snapshots.map((snapshot) =>
    snapshot.get('authUserId') === scope.userId ? snapshot.data() : undefined,
  );
  return { contract, order, signatures: { landlord, tenant } };
};

/**
 * Runs `updateRecords(scope, { contract, order, signatures })` in a transaction. The order and the
 * signatures are undefined for a contract that was never sent.
 */
export const runSigningTransaction = (db, { authUserId, contractId }, updateRecords) =>
  runUserTransaction(db, authUserId, async (scope) =>
    updateRecords(scope, await loadSigningRecords(scope, contractId)),
  );

export const readSigningRecords = (db, contractKey) =>
  runSigningTransaction(db, contractKey, (scope, records) => records);

export const hasAllSignatures = (signatures) =>
  PARTIES.every((party) => signatures[party]?.state === 'signed');

export const isAwaitingTenant = ({ contract, signatures }) =>
  isAwaitingParty(contract, signatures.tenant);

export const updateContract = ({ db, transaction }, contract, fields) =>
  transaction.update(db.collection('contracts').doc(contract.id), {
    ...fields,
    ...createRevisionMetadata(contract),
  });

export const updateSignature = ({ db, transaction }, signature, fields) =>
  transaction.update(getSignatureReference(db, signature.contractId, signature.party), {
    ...fields,
    ...createRevisionMetadata(signature),
  });

export const updateOrder = (db, { contractId }, fields) =>
  getOrdersCollection(db)
    .doc(contractId)
    .update({ ...fields, ...createUpdatedAt() });
