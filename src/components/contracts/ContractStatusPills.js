import { useTranslation } from 'react-i18next';

import { getContractDisplayStatus } from '../../../domain/contracts/displayStatus';
import { isSigned } from '../../../domain/tenancy/terms';
import { useBooks, useToday } from '../../hooks/useBooks';
import Pill from '../common/Pill';

const TONE_BY_STATUS = {
  signed: 'success',
  sent: 'warning',
  partially_signed: 'warning',
  cancelled: 'error',
  rejected: 'error',
};

// The signing state stays visible after expiry, because only a signed contract has income.
const ContractStatusPills = ({ contract }) => {
  const { t } = useTranslation();
  const { tenancyChanges } = useBooks();
  const isExpired = getContractDisplayStatus(contract, tenancyChanges, useToday()) === 'expired';
  const expiredStatus = isSigned(contract) ? 'expired' : 'expiredUnsigned';

  return (
    <>
      <Pill
        tone={TONE_BY_STATUS[contract.status]}
        label={t(`contractStatuses.${contract.status}`)}
      />
      {isExpired && <Pill label={t(`contractStatuses.${expiredStatus}`)} />}
    </>
  );
};

export default ContractStatusPills;
