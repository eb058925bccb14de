import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useCurrentYear } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
import { selectFilingReminder } from '../../store/taxSelectors';
import Banner from '../common/Banner';
import CorrectionBanner from './CorrectionBanner';

/** Reminds of last year's return until it is filed, and again if its figures then change. */
const FilingReminder = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDay } = useFormat();
  const year = useCurrentYear() - 1;
  const reminder = useSelector(selectFilingReminder);
  if (!reminder) return <CorrectionBanner year={year} />;

  const { dueDate, isOverdue } = reminder;
  return (
    <Banner
      tone={isOverdue ? 'warning' : 'info'}
      message={t(isOverdue ? 'tax.reminderOverdue' : 'tax.reminder', {
        year,
        day: formatLongDay(dueDate),
      })}
      action={{
        label: t('tax.reminderAction'),
        onPress: () => navigation.navigate('Tax', { year }),
      }}
    />
  );
};

export default FilingReminder;
