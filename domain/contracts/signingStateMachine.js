// draft → sent → partially_signed → signed. Before both parties have signed, the landlord can end
// the order (cancelled) and so can the tenant (rejected). Paper signing goes from draft to signed.
export const PARTIES = ['landlord', 'tenant'];

const OPEN_ORDER_STATUSES = ['sent', 'partially_signed'];
const OPEN_ORDER_ACTIONS = ['sign', 'decline', 'resendLink', 'cancel'];
const ENDED_ORDER_ACTIONS = ['copyToDraft', 'delete'];

const ACTIONS_BY_STATUS = {
  draft: ['edit', 'delete', 'send', 'signOnPaper'],
  sent: OPEN_ORDER_ACTIONS,
  partially_signed: OPEN_ORDER_ACTIONS,
  signed: [],
  cancelled: ENDED_ORDER_ACTIONS,
  rejected: ENDED_ORDER_ACTIONS,
};

export const CONTRACT_STATUSES = Object.keys(ACTIONS_BY_STATUS);

export const isAwaitingSignatures = (status) => OPEN_ORDER_STATUSES.includes(status);

/** Whether the party that `signature` belongs to can still sign or decline. */
export const isAwaitingParty = (contract, signature) =>
  isAwaitingSignatures(contract.status) && signature.state === 'pending';

export const listContractActions = ({ status, signingMethod }) =>
  status === 'signed' && signingMethod === 'paper'
    ? ['undoPaperSigning']
    : ACTIONS_BY_STATUS[status];

export const isContractActionAllowed = (contract, action) =>
  listContractActions(contract).includes(action);

/**
 * Returns the status that follows from the parties' states ('pending', 'signed' or 'rejected').
 * A status never moves backwards, so a repeated, out-of-order or late callback changes nothing.
 */
export const getNextSigningStatus = (status, { landlord, tenant }) => {
  if (!isAwaitingSignatures(status)) return status;
  if (tenant === 'rejected') return 'rejected';
  if (landlord === 'rejected') return 'cancelled';
  if (landlord === 'signed' && tenant === 'signed') return 'signed';
  if (landlord === 'signed' || tenant === 'signed') return 'partially_signed';
  return status;
};
