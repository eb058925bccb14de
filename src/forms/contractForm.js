import { z } from 'zod/v3';

import { DEFAULT_DUE_DAY, getContractTerms } from '../../domain/schemas/contract';
import { dayField } from '../../domain/schemas/fields';

const BLANK_TERM_TEXTS = {
  shortTermReason: '',
  homeDescription: '',
  rentAccount: '',
  ownTerms: '',
  landlordAddress: '',
  landlordPhone: '',
};

/** A new contract's lease is in `language`. */
export const getContractFormValues = (contract, { houseId, language }) => ({
  houseId,
  status: 'draft',
  tenantName: '',
  tenantEmail: '',
  startDate: '',
  monthlyRent: '',
  depositType: 'account',
  depositAccount: '',
  dueDay: DEFAULT_DUE_DAY,
  ...contract,
  endDate: contract?.endDate ?? '',
  deposit: contract?.deposit || '',
  terms: { ...BLANK_TERM_TEXTS, ...getContractTerms(contract ?? { terms: { language } }) },
});

export const createPaperSigningSchema = (today) =>
  z.object({ signedOn: dayField.refine((day) => day <= today, 'signedOnInFuture') });
