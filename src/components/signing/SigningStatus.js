import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  isAwaitingSignatures,
  isContractActionAllowed,
} from '../../../domain/contracts/signingStateMachine';
import { isSigned } from '../../../domain/tenancy/terms';
import { useSigningStatus } from '../../hooks/useSigningStatus';
import { selectProfile } from '../../store/booksSelectors';
import Banner from '../common/Banner';
import ErrorBanner from '../common/ErrorBanner';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';
import ContractSummary from '../contracts/ContractSummary';
import CopyToDraftButton from '../contracts/CopyToDraftButton';
import LeasePdfButton from '../contracts/LeasePdfButton';
import CancelSigningButton from './CancelSigningButton';
import DownloadSignedPdfButton from './DownloadSignedPdfButton';
import PartyCard from './PartyCard';
import SignAsLandlordButton from './SignAsLandlordButton';
import TenantLink from './TenantLink';

const SigningStatus = ({ contract }) => {
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);
  const { value: status, error, retry: reloadStatus } = useSigningStatus(contract.id);
  const isOpen = isAwaitingSignatures(contract.status);
  const isAborted = isContractActionAllowed(contract, 'copyToDraft');

  return (
    <Screen>
      <ContractSummary contract={contract} />
      {/* The sync bar already says that the device is offline. */}
      {isOpen && error?.code !== 'offline' && <ErrorBanner error={error} onRetry={reloadStatus} />}
      {isSigned(contract) && <Banner tone="success" message={t('signing.completed')} />}
      {status?.isSignedCopyQueued && (
        <Banner tone="warning" message={t('signing.signedCopyQueued')} />
      )}
      {isAborted && <Banner tone="warning" message={t(`lockReasons.${contract.status}`)} />}
      <SectionTitle title={t('signing.signatures')} />
      <PartyCard
        contract={contract}
        party="landlord"
        name={profile.name}
        pendingActions={<SignAsLandlordButton contract={contract} />}
      />
      <PartyCard
        contract={contract}
        party="tenant"
        name={contract.tenantName}
        pendingActions={
          <TenantLink contract={contract} link={status?.link} onResent={reloadStatus} />
        }
      />
      {Boolean(contract.signedPdfKey) && <DownloadSignedPdfButton contract={contract} />}
      {isAborted && <CopyToDraftButton contract={contract} />}
      <LeasePdfButton contract={contract} />
      {isOpen && <CancelSigningButton contract={contract} />}
    </Screen>
  );
};

export default SigningStatus;
