import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import Icon from '../common/Icon';
import { ICON_BY_CATEGORY } from './categoryIcons';
import RecordRow from './RecordRow';

const Marker = ({ icon, label }) => (
  <View accessible role="img" aria-label={label}>
    <Icon name={icon} size={16} color="secondary" />
  </View>
);

const ExpenseRow = ({ expense, hasReceipt }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { category, supplier, date, amount, recurringRuleId } = expense;

  return (
    <RecordRow
      collection="expenses"
      record={expense}
      icon={ICON_BY_CATEGORY[category]}
      title={supplier}
      subtitle={`${formatDay(date)} · ${t(`categories.${category}`)}`}
      amount={amount}
    >
      {Boolean(recurringRuleId) && <Marker icon="repeat" label={t('recurring.toggle')} />}
      {hasReceipt && <Marker icon="attach" label={t('expenses.hasReceipt')} />}
    </RecordRow>
  );
};

export default memo(ExpenseRow);
