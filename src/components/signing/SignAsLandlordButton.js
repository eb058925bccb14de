import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import Button from '../common/Button';

const SignAsLandlordButton = ({ contract }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { server } = useServices();

  const openProvider = useAction(() => {
    server.assertOnline();
    navigation.navigate('LandlordSigning', { contractId: contract.id });
  });

  return (
    <Button
      icon="finger-print-outline"
      label={t('signing.signAsLandlord')}
      onPress={openProvider.run}
    />
  );
};

export default SignAsLandlordButton;
