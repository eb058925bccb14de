import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeContents } from '../../../domain/backup/contents';
import { listLeaseFiles } from '../../../domain/backup/leaseFiles';
import TaskProgressCard from '../../components/backup/TaskProgressCard';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import DetailRow from '../../components/common/DetailRow';
import ErrorBanner from '../../components/common/ErrorBanner';
import Screen from '../../components/common/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAbortableTask } from '../../hooks/useAbortableTask';
import { useBooks } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';

const BackupScreen = () => {
  const { t } = useTranslation();
  const { backups } = useServices();
  const { formatFileSize } = useFormat();
  const books = useBooks();
  const { recordCount, fileCount, sizeBytes } = summarizeContents(books);
  const leaseFileCount = listLeaseFiles(books.contracts).length;
  const [result, setResult] = useState(null);

  const backup = useAbortableTask(async (task) => {
    setResult(null);
    setResult(await backups.shareBackup(task));
  });

  const saveButton = (
    <Button
      icon="archive-outline"
      label={t('backup.save')}
      isLoading={backup.isRunning}
      onPress={backup.run}
    />
  );

  return (
    <Screen footer={saveButton}>
      {backup.isRunning && <TaskProgressCard task={backup} />}
      <ErrorBanner error={backup.error} onRetry={backup.run} />
      {result && (
        <Banner
          tone="success"
          title={t('backup.doneTitle')}
          message={t('backup.doneMessage', { name: result.name })}
        />
      )}
      {result?.isUpToDate === false && <Banner tone="warning" message={t('backup.offlineNote')} />}
      <AppText color="secondary">{t('backup.intro')}</AppText>
      <Card>
        <DetailRow label={t('houses.title')} value={books.houses.length} />
        <DetailRow label={t('backup.records')} value={recordCount} />
        <DetailRow
          label={t('backup.files')}
          value={`${fileCount} (${formatFileSize(sizeBytes)})`}
        />
        {leaseFileCount > 0 && <DetailRow label={t('backup.leases')} value={leaseFileCount} />}
      </Card>
      <Banner message={t('backup.privacyNote')} />
    </Screen>
  );
};

export default BackupScreen;
