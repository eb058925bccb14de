import { useTranslation } from 'react-i18next';

import { getNextDueDate } from '../../domain/recurring';
import { useFormat } from './useFormat';

/** Returns a function that says when a rule creates its next expense. */
export const useNextDueText = () => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (rule) => {
    const dueDate = getNextDueDate(rule);
    return dueDate ? t('recurring.next', { day: formatDay(dueDate) }) : t('recurring.finished');
  };
};
