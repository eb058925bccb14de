import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { useAsyncValue } from './useAsyncValue';

/** Asks the provider once on mount, so that a lost callback leaves no contract waiting. */
export const useSigningStatus = (contractId) => {
  const { signing } = useServices();
  return useAsyncValue(useCallback(() => signing.refreshStatus(contractId), [signing, contractId]));
};
