import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../utils/toast';
import Button from '../common/Button';

const CopyToDraftButton = ({ contract }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contracts } = useServices();

  const copy = useAction(async () => {
    const contractId = await contracts.copyToDraft(contract);
    showToast(t('contracts.copied'));
    navigation.popTo('ContractForm', { houseId: contract.houseId, contractId });
  });

  return (
    <Button
      icon="copy-outline"
      label={t('contracts.copyToDraft')}
      isLoading={copy.isRunning}
      onPress={copy.run}
    />
  );
};

export default CopyToDraftButton;
