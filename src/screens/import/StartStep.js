import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../components/common/AppText';
import EmptyState from '../../components/common/EmptyState';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import SectionTitle from '../../components/common/SectionTitle';
import ImportCard from '../../components/import/ImportCard';
import ImportFooter from '../../components/import/ImportFooter';
import { selectHouses } from '../../store/booksSelectors';
import { selectImports } from '../../store/importSelectors';

const ICON_BY_FILE_KIND = {
  bankStatement: 'card-outline',
  expenseSheet: 'grid-outline',
  airbnb: 'calendar-outline',
};

const StartStep = ({ flow }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const houses = useSelector(selectHouses);
  const pastImports = useSelector(selectImports);

  if (houses.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="home-outline"
          title={t('import.noHousesTitle')}
          message={t('import.noHousesMessage')}
          action={{ label: t('houses.add'), onPress: () => navigation.navigate('HouseForm') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={<ImportFooter flow={flow} label={t('import.chooseFile')} onPress={flow.pickFile} />}
    >
      <AppText color="secondary">{t('import.introduction')}</AppText>
      {Object.entries(ICON_BY_FILE_KIND).map(([kind, icon]) => (
        <ListRow
          key={kind}
          icon={icon}
          title={t(`import.kinds.${kind}`)}
          subtitle={t(`import.kindHints.${kind}`)}
          onPress={flow.pickFile}
        />
      ))}
      <AppText variant="meta" color="secondary">
        {t('import.formats')}
      </AppText>

      {pastImports.length > 0 && <SectionTitle title={t('import.pastImports')} />}
      {pastImports.map((summary) => (
        <ImportCard key={summary.importId} summary={summary} />
      ))}
    </Screen>
  );
};

export default StartStep;
