import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/messages';
import Banner from './Banner';

/** Renders nothing while `error` is null. */
const ErrorBanner = ({ error, onRetry }) => {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      tone="error"
      message={getErrorMessage(t, error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
};

export default ErrorBanner;
