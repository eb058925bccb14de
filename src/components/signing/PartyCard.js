import { useTranslation } from 'react-i18next';

import { isAwaitingParty } from '../../../domain/contracts/signingStateMachine';
import { useFormat } from '../../hooks/useFormat';
import { useSignature } from '../../hooks/useSignature';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Row from '../common/Row';

const TONE_BY_STATE = { pending: 'warning', signed: 'success', rejected: 'error' };

/** One party's signature. `pendingActions` is shown while that party can still sign. */
const PartyCard = ({ contract, party, name, pendingActions }) => {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const signature = useSignature(contract.id, party);
  const { state, signedAt, verifiedName } = signature;
  const canSign = isAwaitingParty(contract, signature);
  const displayState = state === 'pending' && !canSign ? 'notSigned' : state;

  return (
    <Card role="group" aria-label={t(`parties.${party}`)}>
      <Row isSpread>
        <AppText variant="label" color="secondary">
          {t(`parties.${party}`)}
        </AppText>
        <Row>
          {Boolean(signedAt) && (
            <AppText variant="meta" color="secondary">
              {formatInstant(signedAt)}
            </AppText>
          )}
          <Pill tone={TONE_BY_STATE[displayState]} label={t(`signatureStates.${displayState}`)} />
        </Row>
      </Row>
      <AppText variant="cardTitle">{name}</AppText>
      {Boolean(verifiedName) && (
        <AppText variant="meta" color="secondary">
          {t('signing.verifiedAs', { name: verifiedName })}
        </AppText>
      )}
      {canSign && pendingActions}
    </Card>
  );
};

export default PartyCard;
