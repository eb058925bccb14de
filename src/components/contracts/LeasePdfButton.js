import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../common/Button';

const getLabelKey = ({ pdfKey, signedPdfKey }) => {
  if (signedPdfKey) return 'contracts.viewSignedPdf';
  return pdfKey ? 'contracts.viewPdf' : 'contracts.generatePdf';
};

const LeasePdfButton = ({ contract }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      variant="secondary"
      icon="document-text-outline"
      label={t(getLabelKey(contract))}
      onPress={() => navigation.navigate('ContractPdf', { contractId: contract.id })}
    />
  );
};

export default LeasePdfButton;
