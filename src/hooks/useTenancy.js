import { useMemo } from 'react';

import { computeLedger } from '../../domain/tenancy/ledger';
import { getTenancyTerms } from '../../domain/tenancy/terms';
import { useBooks, useRecord, useToday } from './useBooks';

/** Returns a contract with its house, landlord, own changes and payments, terms and ledger. */
export const useTenancy = (contractId) => {
  const contract = useRecord('contracts', contractId);
  const house = useRecord('houses', contract.houseId);
  const { profile, tenancyChanges, payments } = useBooks();
  const today = useToday();

  return useMemo(() => {
    const belongsToContract = (record) => record.contractId === contract.id;
    const books = {
      tenancyChanges: tenancyChanges.filter(belongsToContract),
      payments: payments.filter(belongsToContract),
    };
    return {
      contract,
      house,
      landlord: profile,
      books,
      today,
      terms: getTenancyTerms(contract, books.tenancyChanges),
      ledger: computeLedger(contract, books, today),
    };
  }, [contract, house, profile, tenancyChanges, payments, today]);
};
