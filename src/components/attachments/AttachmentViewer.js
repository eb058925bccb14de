import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { PDF_MIME } from '../../../domain/attachments/fileChecks';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import ErrorState from '../common/ErrorState';
import IconButton from '../common/IconButton';
import LoadingState from '../common/LoadingState';
import ModalScreen from '../common/ModalScreen';
import PdfView from '../documents/PdfView';
import ZoomableImage from './ZoomableImage';

const AttachmentContent = ({ attachment }) => {
  const { t } = useTranslation();
  const { attachments } = useServices();
  const isPdf = attachment.mime === PDF_MIME;
  const loadContent = useCallback(
    () => (isPdf ? attachments.getBytes(attachment) : attachments.getImageUri(attachment)),
    [attachments, attachment, isPdf],
  );
  const { value: content, error, retry } = useAsyncValue(loadContent);

  if (error)
    return <ErrorState title={t('attachments.openFailed')} error={error} onRetry={retry} />;
  if (!content) return <LoadingState />;
  return isPdf ? (
    <PdfView bytes={content} />
  ) : (
    <ZoomableImage uri={content} label={attachment.name} />
  );
};

const AttachmentViewer = ({ attachment, onClose }) => {
  const { t } = useTranslation();
  const { attachments } = useServices();
  const share = useAction(() => attachments.shareAttachment(attachment));

  return (
    <ModalScreen
      title={attachment.name}
      onClose={onClose}
      headerAction={
        <IconButton icon="share-outline" label={t('common.share')} onPress={share.run} />
      }
    >
      <AttachmentContent attachment={attachment} />
    </ModalScreen>
  );
};

export default AttachmentViewer;
