import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isContractActionAllowed } from '../../../domain/contracts/signingStateMachine';
import LockedContract from '../../components/contracts/LockedContract';
import SendForSigning from '../../components/signing/SendForSigning';
import SigningStatus from '../../components/signing/SigningStatus';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useBooks';

/** Sends a draft, and then shows its signing status. */
const SigningScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { signing } = useServices();
  const contract = useRecord('contracts', route.params.contractId);
  const sending = useAction(() => signing.sendForSigning(contract), { hasInlineError: true });
  // The contract is locked before its link is mailed, so the status waits for the call to end.
  const isUnsent = isContractActionAllowed(contract, 'send') || sending.isRunning;

  useLayoutEffect(() => {
    navigation.setOptions({ title: t(isUnsent ? 'signing.sendTitle' : 'signing.statusTitle') });
  }, [navigation, isUnsent, t]);

  if (isUnsent) return <SendForSigning contract={contract} sending={sending} />;
  if (contract.signingMethod !== 'eid') return <LockedContract contract={contract} />;
  return <SigningStatus contract={contract} />;
};

export default SigningScreen;
