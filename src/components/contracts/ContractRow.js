import { useTranslation } from 'react-i18next';

import { isLate } from '../../../domain/tenancy/ledger';
import { getCurrentRent } from '../../../domain/tenancy/terms';
import { useContractPeriodText } from '../../hooks/useContractPeriodText';
import { useFormat } from '../../hooks/useFormat';
import { useTenancy } from '../../hooks/useTenancy';
import Pill from '../common/Pill';
import RecordRow from '../records/RecordRow';
import ContractStatusPills from './ContractStatusPills';

const ContractRow = ({ contract }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const period = useContractPeriodText(contract);
  const { terms, ledger, today } = useTenancy(contract.id);

  return (
    <RecordRow
      collection="contracts"
      record={contract}
      icon="document-text-outline"
      title={contract.tenantName}
      subtitle={period}
      value={t('common.perMonth', { amount: formatMoney(getCurrentRent(terms, today)) })}
    >
      <ContractStatusPills contract={contract} />
      {isLate(ledger) && <Pill tone="error" label={t('todos.lateRent.title')} />}
    </RecordRow>
  );
};

export default ContractRow;
