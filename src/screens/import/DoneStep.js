import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getYear } from '../../../domain/days';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ImportCard from '../../components/import/ImportCard';
import ImportFooter from '../../components/import/ImportFooter';
import OtherSheetButton from '../../components/import/OtherSheetButton';
import { selectImports } from '../../store/importSelectors';

const DoneStep = ({ flow }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Undefined once the import is undone, here or on another device.
  const summary = useSelector(selectImports).find(({ importId }) => importId === flow.importId);

  const openFinances = () =>
    navigation.popTo('Main', {
      screen: 'Finances',
      params: summary && { year: getYear(summary.lastDate) },
    });

  return (
    <Screen
      footer={<ImportFooter flow={flow} label={t('import.openFinances')} onPress={openFinances} />}
    >
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('import.doneTitle')}
        message={t('import.doneMessage')}
      />
      {summary && <ImportCard summary={summary} onUndone={flow.closeFile} />}
      <OtherSheetButton
        variant="secondary"
        label={t('import.importOtherSheet')}
        sheetNames={flow.otherSheetNames}
        onSelect={flow.selectSheet}
      />
      <Button variant="secondary" label={t('import.importOtherFile')} onPress={flow.pickFile} />
    </Screen>
  );
};

export default DoneStep;
