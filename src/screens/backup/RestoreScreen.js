import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IncompleteRestoreBanner from '../../components/backup/IncompleteRestoreBanner';
import RestoreForm from '../../components/backup/RestoreForm';
import EmptyState from '../../components/common/EmptyState';
import ErrorBanner from '../../components/common/ErrorBanner';
import Screen from '../../components/common/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

const RestoreScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { backups, server } = useServices();
  const [backup, setBackup] = useState(null);
  const [restoredCount, setRestoredCount] = useState(0);

  const fileChoice = useAction(
    async () => {
      server.assertOnline();
      const pickedFile = await backups.pickBackupFile();
      if (!pickedFile) return;
      setBackup(null);
      setBackup(await backups.openBackup(pickedFile));
    },
    { hasInlineError: true },
  );

  if (restoredCount > 0) {
    return (
      <Screen>
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('restore.doneTitle', { count: restoredCount })}
          message={t('restore.doneMessage')}
          action={{
            label: t('common.goToHouses'),
            onPress: () => navigation.popTo('Main', { screen: 'Houses' }),
          }}
        />
      </Screen>
    );
  }

  if (backup) {
    return (
      <RestoreForm backup={backup} onChangeFile={fileChoice.run} onRestored={setRestoredCount} />
    );
  }

  return (
    <Screen>
      <ErrorBanner error={fileChoice.error} />
      <IncompleteRestoreBanner hasAction={false} />
      <EmptyState
        icon="archive-outline"
        title={t('restore.subtitle')}
        message={t('restore.intro')}
        action={{
          label: t('restore.chooseFile'),
          isLoading: fileChoice.isRunning,
          onPress: fileChoice.run,
        }}
      />
    </Screen>
  );
};

export default RestoreScreen;
