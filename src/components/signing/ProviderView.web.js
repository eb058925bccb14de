import { useTranslation } from 'react-i18next';

// Without allow-top-navigation, the provider's pages cannot replace the app.
const SANDBOX =
  'allow-forms allow-scripts allow-same-origin allow-downloads allow-popups allow-popups-to-escape-sandbox';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

const ProviderView = ({ url, onPageLoad }) => {
  const { t } = useTranslation();
  return (
    <iframe
      title={t('signing.signAsLandlord')}
      src={url}
      sandbox={SANDBOX}
      referrerPolicy="no-referrer"
      onLoad={() => onPageLoad()}
      style={FRAME_STYLE}
    />
  );
};

export default ProviderView;
