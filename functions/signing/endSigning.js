// A cancel or a decline asks the provider first, since a signature whose callback was lost takes
// precedence. Both proceed if the provider is unreachable, so that it cannot hold a contract open.
import {
  isAwaitingSignatures,
  isContractActionAllowed,
} from '../../domain/contracts/signingStateMachine.js';
import { AppError } from '../../domain/errors.js';
import { cancelProviderOrder, ignoreProviderError } from './provider.js';
import { refreshSigning } from './refreshSigning.js';
import { notifyLandlord, notifyTenantOfCancellation } from './signingMails.js';
import {
  hasAllSignatures,
  isAwaitingTenant,
  runSigningTransaction,
  updateContract,
  updateSignature,
} from './signingRecords.js';

/** Returns `records`, or null for a repeated call. */
const markCancelled = (scope, records) => {
  const { contract, signatures } = records;
  if (contract.status === 'cancelled') return null;
  if (hasAllSignatures(signatures)) throw new AppError('alreadySigned');
  if (!isContractActionAllowed(contract, 'cancel')) throw new AppError('notAwaitingSignatures');
  updateContract(scope, contract, { status: 'cancelled' });
  return records;
};

export const cancelContract = async (adapters, contractKey) => {
  await refreshSigning(adapters, contractKey).catch(ignoreProviderError);
  const records = await runSigningTransaction(adapters.db, contractKey, markCancelled);
  if (!records?.order) return;
  await cancelProviderOrder(adapters, records.order.orderId);
  if (records.order.linkSentAt) await notifyTenantOfCancellation(adapters, records);
};

/** Returns `records`, or null if the tenant can no longer decline. */
const markRejected = (scope, records) => {
  if (!isAwaitingTenant(records)) return null;
  updateSignature(scope, records.signatures.tenant, { state: 'rejected' });
  updateContract(scope, records.contract, { status: 'rejected' });
  return records;
};

export const declineContract = async (adapters, contractKey) => {
  await refreshSigning(adapters, contractKey).catch(ignoreProviderError);
  const records = await runSigningTransaction(adapters.db, contractKey, markRejected);
  if (!records) return;
  await cancelProviderOrder(adapters, records.order.orderId);
  await notifyLandlord(adapters, records, 'rejected');
};

/** Cancels the provider's order for each contract of `contractsQuery` that awaits signatures. */
export const cancelOpenOrders = async (adapters, contractsQuery) => {
  const { docs } = await contractsQuery.select('status', 'signingOrderId').get();
  const openContracts = docs.filter((contract) => isAwaitingSignatures(contract.get('status')));
  await Promise.all(
    openContracts.map((contract) => cancelProviderOrder(adapters, contract.get('signingOrderId'))),
  );
};
