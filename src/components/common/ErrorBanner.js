import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '../../i18n/messages';
import Banner from './Banner';

/** Renders nothing while `error` is null. */
const ErrorBanner = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const message = error && getErrorMessage(t, error);

  // Only a browser announces role="alert".
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!error) return null;
  return (
    <Banner
      tone="error"
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
};

export default ErrorBanner;
