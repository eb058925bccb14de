import { useTranslation } from 'react-i18next';

import { getContractDisplayStatus } from '../../../domain/income/contractStatus';
import { getEffectiveEndDate } from '../../../domain/tenancy/terms';
import { useBooks, useToday } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
import Pill from '../common/Pill';
import RecordRow from '../records/RecordRow';

const TONE_BY_STATUS = {
  signed: 'success',
  sent: 'warning',
  partially_signed: 'warning',
  cancelled: 'error',
  rejected: 'error',
};

const ContractRow = ({ contract }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { tenancyChanges } = useBooks();
  const status = getContractDisplayStatus(contract, tenancyChanges, useToday());
  const endDate = getEffectiveEndDate(contract, tenancyChanges);
  const period = `${formatDay(contract.startDate)} – ${endDate ? formatDay(endDate) : t('contracts.noEndDate')}`;

  return (
    <RecordRow
      collection="contracts"
      record={contract}
      icon="document-text-outline"
      title={contract.tenantName}
      subtitle={period}
      amount={contract.monthlyRent}
    >
      <Pill tone={TONE_BY_STATUS[status]} label={t(`contractStatuses.${status}`)} />
    </RecordRow>
  );
};

export default ContractRow;
