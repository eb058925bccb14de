import { useTranslation } from 'react-i18next';

import Pill from '../common/Pill';

/** Renders nothing once the server has the record and its files. */
const SyncPill = ({ record }) => {
  const { t } = useTranslation();
  if (!record.syncState) return null;
  return (
    <Pill tone={record.syncState === 'failed' ? 'error' : 'warning'} label={t('sync.notSynced')} />
  );
};

export default SyncPill;
