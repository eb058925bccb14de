import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import PdfPreview from '../../components/documents/PdfPreview';
import { useServices } from '../../context/ServicesContext';

const AnnualStatementScreen = ({ route }) => {
  const { t } = useTranslation();
  const { tax } = useServices();
  const { year } = route.params;
  const loadPdf = useCallback(() => tax.renderStatement(year), [tax, year]);
  return <PdfPreview loadPdf={loadPdf} fileName={t('statement.pdfFileName', { year })} />;
};

export default AnnualStatementScreen;
