import { useCallback, useState } from 'react';

import { createLetter, hasLetter } from '../../../domain/documents/letters/createLetter';
import NotFoundScreen from '../../components/common/NotFoundScreen';
import PdfPreview from '../../components/documents/PdfPreview';
import { useServices } from '../../context/ServicesContext';
import { useRecord } from '../../hooks/useBooks';
import { useTenancy } from '../../hooks/useTenancy';

const TenancyLetterScreen = ({ navigation, route: { params } }) => {
  const { documents } = useServices();
  const tenancy = useTenancy(params.contractId);
  const change = useRecord('tenancyChanges', params.changeId);
  // Created once, so that the PDF is not rendered again when the change has synced.
  const [letter] = useState(() => hasLetter(change) && createLetter({ ...tenancy, change }));
  const loadPdf = useCallback(() => documents.renderPdf(letter.document), [documents, letter]);

  if (letter) return <PdfPreview loadPdf={loadPdf} fileName={letter.fileName} />;
  return <NotFoundScreen navigation={navigation} />;
};

export default TenancyLetterScreen;
