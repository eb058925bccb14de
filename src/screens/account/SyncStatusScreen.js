import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '../../components/common/Banner';
import EmptyState from '../../components/common/EmptyState';
import ListScreen from '../../components/common/ListScreen';
import FailedEntryCard from '../../components/sync/FailedEntryCard';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { selectFailedEntries, selectPendingCount } from '../../store/syncSlice';

const SyncStatusScreen = () => {
  const { t } = useTranslation();
  const { server, sync } = useServices();
  const pendingCount = useSelector(selectPendingCount);
  const failedEntries = useSelector(selectFailedEntries);
  const retry = useAction(() => {
    server.assertOnline();
    sync.retryNow();
  });

  const waitingBanner = (
    <Banner
      title={t('sync.waiting', { count: pendingCount })}
      message={t('sync.waitingMessage')}
      action={{ label: t('sync.syncNow'), onPress: retry.run }}
    />
  );
  const doneState = (
    <EmptyState
      icon="cloud-done-outline"
      title={t('sync.doneTitle')}
      message={t('sync.doneMessage')}
    />
  );

  return (
    <ListScreen
      items={failedEntries}
      getKey={(entry) => entry.operationId}
      renderItem={(entry) => <FailedEntryCard entry={entry} />}
      header={pendingCount > 0 ? waitingBanner : null}
      emptyState={pendingCount > 0 ? null : doneState}
    />
  );
};

export default SyncStatusScreen;
