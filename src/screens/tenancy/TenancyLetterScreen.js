import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createLetter, hasLetter } from '../../../domain/documents/letters/createLetter';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import PdfPreview from '../../components/documents/PdfPreview';
import { useServices } from '../../context/ServicesContext';
import { useRecord } from '../../hooks/useBooks';
import { useTenancy } from '../../hooks/useTenancy';

const TenancyLetterScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { documents } = useServices();
  const tenancy = useTenancy(params.contractId);
  const change = useRecord('tenancyChanges', params.changeId);
  // Created once, so that the PDF is not rendered again when the change has synced.
  const [letter] = useState(() => hasLetter(change) && createLetter({ ...tenancy, change }));
  const loadPdf = useCallback(() => documents.renderPdf(letter.document), [documents, letter]);

  if (letter) return <PdfPreview loadPdf={loadPdf} fileName={letter.fileName} />;
  return (
    <Screen>
      <EmptyState
        icon="search-outline"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
      />
    </Screen>
  );
};

export default TenancyLetterScreen;
