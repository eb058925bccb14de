import { useTranslation } from 'react-i18next';

import { getEffectiveEndDate } from '../../domain/tenancy/terms';
import { useBooks } from './useBooks';
import { useFormat } from './useFormat';

/** The first and the last day of rent, after any change of the end. */
export const useContractPeriodText = (contract) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const endDate = getEffectiveEndDate(contract, useBooks().tenancyChanges);
  const endText = endDate ? formatDay(endDate) : t('contracts.noEndDate');
  return `${formatDay(contract.startDate)} – ${endText}`;
};
