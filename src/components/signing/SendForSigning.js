import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import Screen from '../common/Screen';
import LeasePdfButton from '../contracts/LeasePdfButton';
import LockedContractFields from '../contracts/LockedContractFields';

/** Shows a draft for confirmation before it is sent. `sending` is from useAction. */
const SendForSigning = ({ contract, sending }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signing } = useServices();
  const { value: setup, error, retry } = useAsyncValue(signing.getSetup);

  if (error) {
    return (
      <Screen>
        <ErrorState title={t('signing.setupFailed')} error={error} onRetry={retry} />
      </Screen>
    );
  }
  if (!setup) return <LoadingState />;

  const sendFooter = (
    <>
      <ErrorBanner error={sending.error} />
      <Button
        icon="paper-plane-outline"
        label={t('signing.send')}
        isLoading={sending.isRunning}
        onPress={sending.run}
      />
    </>
  );
  const paperFooter = (
    <Button
      icon="create-outline"
      label={t('paperSigning.title')}
      onPress={() => navigation.replace('PaperSigning', { contractId: contract.id })}
    />
  );

  return (
    <Screen footer={setup.isSetUp ? sendFooter : paperFooter}>
      {setup.isSetUp ? (
        <Banner message={t('signing.sendExplanation', { email: contract.tenantEmail })} />
      ) : (
        <Banner
          tone="warning"
          title={t('signing.notSetUpTitle')}
          message={t('signing.notSetUpMessage')}
        />
      )}
      <LockedContractFields contract={contract} />
      <LeasePdfButton contract={contract} />
    </Screen>
  );
};

export default SendForSigning;
