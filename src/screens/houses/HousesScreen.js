import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MAX_HOUSES } from '../../../domain/schemas/house';
import IncompleteRestoreBanner from '../../components/backup/IncompleteRestoreBanner';
import AppText from '../../components/common/AppText';
import Band from '../../components/common/Band';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import SectionTitle from '../../components/common/SectionTitle';
import HouseCard from '../../components/houses/HouseCard';
import YearSummaryCard from '../../components/houses/YearSummaryCard';
import FilingReminder from '../../components/tax/FilingReminder';
import TodoList from '../../components/tenancy/TodoList';
import { selectHouses, selectProfile } from '../../store/booksSelectors';
import { RAISED } from '../../theme/tokens';

const HousesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const houses = useSelector(selectHouses);
  const [firstName] = useSelector(selectProfile).name.split(' ');
  const isAtLimit = houses.length >= MAX_HOUSES;
  const addHouse = {
    label: t('houses.add'),
    icon: 'add',
    onPress: () => navigation.navigate('HouseForm'),
  };

  const band = (
    <Band>
      <AppText variant="title" color="onBand" numberOfLines={1}>
        {t('houses.greeting', { name: firstName })}
      </AppText>
    </Band>
  );

  if (houses.length === 0) {
    return (
      <Screen band={band}>
        <Card style={RAISED}>
          <EmptyState
            icon="home-outline"
            title={t('houses.emptyTitle')}
            message={t('houses.emptyMessage')}
            action={addHouse}
          />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      band={band}
      floatingAction={{
        label: t('expenses.add'),
        onPress: () => navigation.navigate('ExpenseForm'),
      }}
    >
      <YearSummaryCard />
      <IncompleteRestoreBanner />
      <FilingReminder />
      <TodoList />

      <SectionTitle title={t('houses.listTitle')}>
        <Button variant="text" disabled={isAtLimit} {...addHouse} />
      </SectionTitle>
      {isAtLimit && (
        <AppText variant="meta" color="secondary">
          {t('houses.limitHint')}
        </AppText>
      )}
      {houses.map((house) => (
        <HouseCard key={house.id} house={house} />
      ))}
    </Screen>
  );
};

export default HousesScreen;
