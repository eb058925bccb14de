import { useTranslation } from 'react-i18next';

import { getLeaseFileName } from '../../../domain/documents/lease/createLease';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import Button from '../common/Button';

const DownloadSignedPdfButton = ({ contract }) => {
  const { t } = useTranslation();
  const { contracts, documents } = useServices();
  const download = useAction(() =>
    documents.sharePdf(getLeaseFileName(contract), () => contracts.loadLeasePdf(contract)),
  );

  return (
    <Button
      icon="download-outline"
      label={t('contracts.downloadSignedPdf')}
      isLoading={download.isRunning}
      onPress={download.run}
    />
  );
};

export default DownloadSignedPdfButton;
