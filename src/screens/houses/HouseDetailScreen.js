import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/common/IconButton';
import { useRecord } from '../../hooks/useBooks';
import TabNavigator from '../../navigation/TabNavigator';
import ContractsTab from '../contracts/ContractsTab';
import DepreciationTab from '../records/DepreciationTab';
import ExpensesTab from '../records/ExpensesTab';
import StaysTab from '../records/StaysTab';

export const HOUSE_TABS = [
  {
    name: 'Contracts',
    component: ContractsTab,
    path: 'contracts',
    titleKey: 'contracts.title',
    icon: 'document-text',
  },
  {
    name: 'Stays',
    component: StaysTab,
    path: 'short-term',
    titleKey: 'stays.title',
    icon: 'calendar',
  },
  {
    name: 'Expenses',
    component: ExpensesTab,
    path: 'expenses',
    titleKey: 'expenses.title',
    icon: 'receipt',
  },
  {
    name: 'Depreciation',
    component: DepreciationTab,
    path: 'depreciation',
    titleKey: 'depreciation.title',
    icon: 'cube',
  },
];

const HouseDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { houseId } = route.params;
  const { name } = useRecord('houses', houseId);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: name,
      headerRight: () => (
        <IconButton
          icon="create-outline"
          label={t('houses.edit')}
          onPress={() => navigation.navigate('HouseForm', { houseId })}
        />
      ),
    });
  }, [navigation, houseId, name, t]);

  return <TabNavigator tabs={HOUSE_TABS} screenProps={{ houseId }} />;
};

export default HouseDetailScreen;
