import { getEffectiveEndDate } from '../tenancy/terms.js';

// These statuses say why a contract never took effect, which its end date does not change.
const TERMINAL_STATUSES = ['cancelled', 'rejected'];

/** Returns the stored status, or 'expired' once the effective end date has passed. */
export const getContractDisplayStatus = (contract, tenancyChanges, today) => {
  if (TERMINAL_STATUSES.includes(contract.status)) return contract.status;
  const endDate = getEffectiveEndDate(contract, tenancyChanges);
  return endDate !== null && endDate < today ? 'expired' : contract.status;
};
