import { useContractPeriodText } from '../../hooks/useContractPeriodText';
import { useFormat } from '../../hooks/useFormat';
import ListRow from '../common/ListRow';
import ContractStatusPills from './ContractStatusPills';

/** Says which contract a screen is about. */
const ContractSummary = ({ contract }) => {
  const { formatMoney } = useFormat();
  const period = useContractPeriodText(contract);

  return (
    <ListRow
      icon="document-text-outline"
      title={contract.tenantName}
      subtitle={period}
      value={formatMoney(contract.monthlyRent)}
    >
      <ContractStatusPills contract={contract} />
    </ListRow>
  );
};

export default ContractSummary;
