import { useCallback, useState } from 'react';

import { getLeaseFileName } from '../../../domain/documents/lease/createLease';
import PdfPreview from '../../components/documents/PdfPreview';
import { useServices } from '../../context/ServicesContext';
import { useRecord } from '../../hooks/useBooks';

const ContractPdfScreen = ({ route }) => {
  const { contracts } = useServices();
  const latestContract = useRecord('contracts', route.params.contractId);
  // Syncing replaces the record with an equal one, which must not render the PDF again.
  const [contract, setContract] = useState(latestContract);
  if (latestContract.revision !== contract.revision) setContract(latestContract);
  const loadPdf = useCallback(() => contracts.loadLeasePdf(contract), [contracts, contract]);

  return <PdfPreview loadPdf={loadPdf} fileName={getLeaseFileName(contract)} />;
};

export default ContractPdfScreen;
