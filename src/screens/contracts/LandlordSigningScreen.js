import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isAwaitingParty } from '../../../domain/contracts/signingStateMachine';
import ErrorState from '../../components/common/ErrorState';
import LoadingState from '../../components/common/LoadingState';
import ScreenFrame from '../../components/common/ScreenFrame';
import ProviderView from '../../components/signing/ProviderView';
import { useServices } from '../../context/ServicesContext';
import { useRecord } from '../../hooks/useBooks';
import { useSignature } from '../../hooks/useSignature';
import { useSigningStatus } from '../../hooks/useSigningStatus';
import { getErrorMessage } from '../../i18n/messages';
import { showToast } from '../../utils/toast';

/** Shows the provider's pages. It trusts none of them, and closes when the server has an answer. */
const LandlordSigningScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { signing } = useServices();
  const { contractId } = route.params;
  const contract = useRecord('contracts', contractId);
  const canSign = isAwaitingParty(contract, useSignature(contractId, 'landlord'));
  const { value: status, error, retry } = useSigningStatus(contractId);

  useEffect(() => {
    if (!canSign) navigation.popTo('Signing', { contractId });
  }, [canSign, navigation, contractId]);

  const refreshStatus = () =>
    signing
      .refreshStatus(contractId)
      .catch((refreshError) => showToast(getErrorMessage(t, refreshError), 'error'));

  if (!status && !error) return <LoadingState />;
  return (
    <ScreenFrame>
      {error ? (
        <ErrorState title={t('signing.openFailed')} error={error} onRetry={retry} />
      ) : (
        <ProviderView url={status.landlordUrl} onPageLoad={refreshStatus} />
      )}
    </ScreenFrame>
  );
};

export default LandlordSigningScreen;
