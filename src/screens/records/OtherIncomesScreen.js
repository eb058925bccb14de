import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/common/EmptyState';
import ListScreen from '../../components/common/ListScreen';
import RecordRow from '../../components/records/RecordRow';
import { useHouseRecords } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';

const OtherIncomesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { houseId } = route.params;
  const otherIncomes = useHouseRecords('otherIncomes', houseId, 'date');

  const renderOtherIncome = (otherIncome) => (
    <RecordRow
      collection="otherIncomes"
      record={otherIncome}
      icon="cash-outline"
      title={otherIncome.text}
      subtitle={formatDay(otherIncome.date)}
      amount={otherIncome.amount}
    />
  );

  return (
    <ListScreen
      items={otherIncomes}
      renderItem={renderOtherIncome}
      emptyState={
        <EmptyState
          icon="cash-outline"
          title={t('otherIncome.emptyTitle')}
          message={t('otherIncome.emptyMessage')}
        />
      }
      floatingAction={{
        label: t('otherIncome.add'),
        onPress: () => navigation.navigate('OtherIncomeForm', { houseId }),
      }}
    />
  );
};

export default OtherIncomesScreen;
