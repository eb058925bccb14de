import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/messages';
import EmptyState from './EmptyState';

const ErrorState = ({ title, error, onRetry }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={getErrorMessage(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
};

export default ErrorState;
