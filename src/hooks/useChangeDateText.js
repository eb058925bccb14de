import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';

/** Returns a function that describes when a tenancy change applies. */
export const useChangeDateText = () => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return ({ kind, date }) =>
    date ? t(`changeDates.${kind}`, { day: formatDay(date) }) : t('endChange.openEnded');
};
