import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAbortableTask } from '../../hooks/useAbortableTask';
import { useFormat } from '../../hooks/useFormat';
import { useRestoreSelection } from '../../hooks/useRestoreSelection';
import { selectProfile } from '../../store/booksSelectors';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import ListRow from '../common/ListRow';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';
import RestoreHouseList from './RestoreHouseList';
import TaskProgressCard from './TaskProgressCard';

/** Lets the user choose houses from an opened `backup`, and restores them. */
const RestoreForm = ({ backup, onChangeFile, onRestored }) => {
  const { t } = useTranslation();
  const { restores } = useServices();
  const { choose } = useDialog();
  const { formatInstant, formatRate } = useFormat();
  const currentRate = useSelector(selectProfile).taxRate;
  const { createdAt, profile } = backup.books;
  const selection = useRestoreSelection(backup.books);
  const houseIds = selection.selectedOptions.map(({ id }) => id);

  const restore = useAbortableTask(async (task, profileChanges) => {
    await restores.restoreHouses(backup, { houseIds, ...profileChanges }, task);
    onRestored(houseIds.length);
  });

  const askForTaxRate = () => {
    const rates = { backupRate: formatRate(profile.taxRate), currentRate: formatRate(currentRate) };
    return choose({
      title: t('restore.taxRateTitle'),
      message: t('restore.taxRateMessage', rates),
      options: [
        { value: { taxRate: profile.taxRate }, label: t('restore.useBackupRate', rates) },
        { value: {}, label: t('restore.keepCurrentRate', rates), variant: 'secondary' },
      ],
    });
  };

  const startRestore = async () => {
    const profileChanges = profile.taxRate === currentRate ? {} : await askForTaxRate();
    if (profileChanges) await restore.run(profileChanges);
  };

  if (restore.isRunning) {
    return (
      <Screen>
        <TaskProgressCard task={restore} />
      </Screen>
    );
  }

  const restoreButton = (
    <Button
      label={t('restore.start', { count: houseIds.length })}
      disabled={houseIds.length === 0}
      onPress={startRestore}
    />
  );

  return (
    <Screen footer={restoreButton}>
      <ErrorBanner error={restore.error} />
      <ListRow
        icon="archive-outline"
        title={formatInstant(createdAt)}
        subtitle={t('restore.savedBy', { name: profile.name })}
      />
      <SectionTitle title={t('restore.chooseHouses')} />
      <RestoreHouseList selection={selection} />
      {selection.selectedOptions.some(({ status }) => status === 'duplicate') && (
        <Banner tone="warning" message={t('restore.duplicateWarning')} />
      )}
      <AppText variant="meta" color="secondary">
        {t('restore.signingNote')}
      </AppText>
      <Button variant="text" label={t('restore.changeFile')} onPress={onChangeFile} />
    </Screen>
  );
};

export default RestoreForm;
