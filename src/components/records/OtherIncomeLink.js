import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHouseRecords } from '../../hooks/useBooks';
import ListRow from '../common/ListRow';

const OtherIncomeLink = ({ houseId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useHouseRecords('otherIncomes', houseId, 'date').length;

  return (
    <ListRow
      icon="cash-outline"
      title={t('otherIncome.title')}
      subtitle={count > 0 ? t('otherIncome.entryCount', { count }) : t('otherIncome.examples')}
      onPress={() => navigation.navigate('OtherIncomes', { houseId })}
    />
  );
};

export default OtherIncomeLink;
