import { useContractPeriodText } from '../../hooks/useContractPeriodText';
import RecordRow from '../records/RecordRow';
import ContractStatusPills from './ContractStatusPills';

const ContractRow = ({ contract }) => {
  const period = useContractPeriodText(contract);

  return (
    <RecordRow
      collection="contracts"
      record={contract}
      icon="document-text-outline"
      title={contract.tenantName}
      subtitle={period}
      amount={contract.monthlyRent}
    >
      <ContractStatusPills contract={contract} />
    </RecordRow>
  );
};

export default ContractRow;
