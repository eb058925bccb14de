import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '../../theme/themedStyles';
import { COLUMN, SPACING } from '../../theme/tokens';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import { openPdfPages } from './openPdfPages';
import PdfCanvasPage from './PdfCanvasPage';
import { usePdf } from './usePdf';

/** Fills its parent and scrolls. `bytes` is a Uint8Array whose identity must be stable. */
const PdfView = ({ bytes }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { pdf, error, reportError, retry } = usePdf(bytes, openPdfPages);

  if (error) return <ErrorState title={t('pdf.loadFailed')} error={error} onRetry={retry} />;
  if (!pdf) return <LoadingState />;
  return (
    <ScrollView
      ref={scrollRef}
      role="region"
      aria-label={t('pdf.document')}
      tabIndex={0}
      style={styles.viewer}
      contentContainerStyle={styles.pages}
    >
      {pdf.pages.map((page, pageIndex) => (
        <PdfCanvasPage
          key={pageIndex}
          {...page}
          label={t('pdf.page', { pageNumber: pageIndex + 1, pageCount: pdf.pages.length })}
          scrollRef={scrollRef}
          onError={reportError}
        />
      ))}
    </ScrollView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.border },
  pages: { ...COLUMN, gap: SPACING.betweenCards, padding: SPACING.inline },
}));

export default PdfView;
