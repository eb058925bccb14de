import {
  getNextSigningStatus,
  isAwaitingSignatures,
  PARTIES,
} from '../../domain/contracts/signingStateMachine.js';
import { completeSigning } from './completeSigning.js';
import { fetchPartyStates } from './provider.js';
import { notifyLandlord } from './signingMails.js';
import {
  hasAllSignatures,
  readSigningRecords,
  runSigningTransaction,
  updateContract,
  updateSignature,
} from './signingRecords.js';

/** Returns the parties whose state changed. Only a pending state can change. */
const storePartyStates = (scope, { contract, signatures }, reportedParties) => {
  if (!isAwaitingSignatures(contract.status)) return [];
  const changedParties = PARTIES.filter(
    (party) => signatures[party].state === 'pending' && reportedParties[party].state !== 'pending',
  );
  const states = { landlord: signatures.landlord.state, tenant: signatures.tenant.state };
  for (const party of changedParties) {
    states[party] = reportedParties[party].state;
    updateSignature(scope, signatures[party], reportedParties[party]);
  }

  // completeSigning sets 'signed', once the signed PDF is stored.
  const nextStatus = getNextSigningStatus(contract.status, states);
  const status = nextStatus === 'signed' ? 'partially_signed' : nextStatus;
  if (status !== contract.status) updateContract(scope, contract, { status });
  return changedParties;
};

const refreshPartyStates = async (adapters, records) => {
  const reportedParties = await fetchPartyStates(adapters, records.order);
  const changedParties = await runSigningTransaction(
    adapters.db,
    records.order,
    (scope, currentRecords) => storePartyStates(scope, currentRecords, reportedParties),
  );
  if (changedParties.includes('tenant')) {
    await notifyLandlord(adapters, records, reportedParties.tenant.state);
  }
};

/**
 * Brings a contract up to date with the provider. It is the only writer of the state 'signed', is
 * idempotent, and resumes after a failure at any step.
 */
export const refreshSigning = async (adapters, contractKey) => {
  const records = await readSigningRecords(adapters.db, contractKey);
  if (!records.order || !isAwaitingSignatures(records.contract.status)) return;
  if (!hasAllSignatures(records.signatures)) await refreshPartyStates(adapters, records);
  await completeSigning(adapters, contractKey);
};
