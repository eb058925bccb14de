import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  selectFailedEntries,
  selectIsOnline,
  selectPendingCount,
  selectSyncErrorCode,
} from '../store/syncSlice';

/** Returns `{ tone, icon, text }`, or null while the device is online and everything is synced. */
export const useSyncSummary = () => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const errorCode = useSelector(selectSyncErrorCode);
  const pendingCount = useSelector(selectPendingCount);
  const failedCount = useSelector((state) => selectFailedEntries(state).length);

  const appendPendingCount = (text) =>
    pendingCount > 0 ? `${text} · ${t('sync.waiting', { count: pendingCount })}` : text;

  if (failedCount > 0)
    return {
      tone: 'error',
      icon: 'alert-circle-outline',
      text: t('sync.failed', { count: failedCount }),
    };
  if (errorCode === 'deviceStorageFailed')
    return { tone: 'error', icon: 'alert-circle-outline', text: t('errors.deviceStorageFailed') };
  if (!isOnline || errorCode) {
    return {
      tone: 'warning',
      icon: 'cloud-offline-outline',
      text: appendPendingCount(t(isOnline ? 'sync.unreachable' : 'sync.offline')),
    };
  }
  return pendingCount > 0
    ? { tone: 'info', icon: 'cloud-upload-outline', text: appendPendingCount(t('sync.syncing')) }
    : null;
};
