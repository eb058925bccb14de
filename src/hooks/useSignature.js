import { useBooks } from './useBooks';

// A contract can reach this device before its signatures do.
const PENDING_SIGNATURE = { state: 'pending' };

export const useSignature = (contractId, party) =>
  useBooks().signatures.find(
    (signature) => signature.contractId === contractId && signature.party === party,
  ) ?? PENDING_SIGNATURE;
