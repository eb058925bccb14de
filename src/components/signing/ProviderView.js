import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WebView } from 'react-native-webview';

import { AppError } from '../../../domain/errors';
import ErrorState from '../common/ErrorState';

/** The e-ID provider's pages. WebView hands other URL schemes, such as an e-ID app's, to the system. */
const ProviderView = ({ url, onPageLoad }) => {
  const { t } = useTranslation();
  const [error, setError] = useState(null);

  if (error) {
    return (
      <ErrorState title={t('signing.openFailed')} error={error} onRetry={() => setError(null)} />
    );
  }
  return (
    <WebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      onLoad={() => onPageLoad()}
      onError={() => setError(new AppError('signingUnavailable'))}
    />
  );
};

export default ProviderView;
