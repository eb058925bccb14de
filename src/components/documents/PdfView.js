import { useTranslation } from 'react-i18next';
import Pdf from 'react-native-pdf';

import { writeTemporaryPdf } from '../../adapters/device/pdfRenderer';
import { createThemedStyles } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import { usePdf } from './usePdf';

const FIT_POLICY_WIDTH = 0;

// react-native-pdf also accepts a data URL, but hashes it in JavaScript and never deletes its copy.
const openPdf = async (bytes) => {
  const file = writeTemporaryPdf(bytes);
  // The system may have purged the cache directory while the view was open.
  return { uri: file.uri, close: () => file.exists && file.delete() };
};

/** Fills its parent and scrolls. `bytes` is a Uint8Array whose identity must be stable. */
const PdfView = ({ bytes }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pdf, error, reportError, retry } = usePdf(bytes, openPdf);

  if (error) return <ErrorState title={t('pdf.loadFailed')} error={error} onRetry={retry} />;
  if (!pdf) return <LoadingState />;
  return (
    <Pdf
      source={{ uri: pdf.uri }}
      trustAllCerts={false}
      fitPolicy={FIT_POLICY_WIDTH}
      spacing={SPACING.betweenCards}
      renderActivityIndicator={() => <LoadingState />}
      onError={reportError}
      accessibilityLabel={t('pdf.document')}
      style={styles.pdf}
    />
  );
};

const useStyles = createThemedStyles((colors) => ({
  pdf: { flex: 1, backgroundColor: colors.border },
}));

export default PdfView;
