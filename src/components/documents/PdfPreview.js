import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import Button from '../common/Button';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import ScreenFrame from '../common/ScreenFrame';
import PdfView from './PdfView';

/** A whole screen that shows a PDF and shares it. `loadPdf` is memoised and resolves to bytes. */
const PdfPreview = ({ loadPdf, fileName }) => {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { value: bytes, error, retry } = useAsyncValue(loadPdf);
  const share = useAction(() => documents.sharePdf(fileName, () => bytes ?? loadPdf()));

  const footer = (
    <Button
      icon="share-outline"
      label={t('common.share')}
      isLoading={share.isRunning}
      onPress={share.run}
    />
  );

  return (
    <ScreenFrame footer={footer}>
      {error && <ErrorState title={t('pdf.loadFailed')} error={error} onRetry={retry} />}
      {!error && (bytes ? <PdfView bytes={bytes} /> : <LoadingState />)}
    </ScreenFrame>
  );
};

export default PdfPreview;
