import { useCallback, useState } from 'react';

import { createLetter } from '../../../domain/documents/letters/createLetter';
import PdfPreview from '../../components/documents/PdfPreview';
import { useServices } from '../../context/ServicesContext';
import { useRecord } from '../../hooks/useBooks';
import { useTenancy } from '../../hooks/useTenancy';

const TenancyLetterScreen = ({ route: { params } }) => {
  const { documents } = useServices();
  const tenancy = useTenancy(params.contractId);
  const change = useRecord('tenancyChanges', params.changeId);
  // Created once, so that the PDF is not rendered again when the change has synced.
  const [{ document, fileName }] = useState(() => createLetter({ ...tenancy, change }));
  const loadPdf = useCallback(() => documents.renderPdf(document), [documents, document]);

  return <PdfPreview loadPdf={loadPdf} fileName={fileName} />;
};

export default TenancyLetterScreen;
