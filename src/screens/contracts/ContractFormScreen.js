import { useState } from 'react';

import { isContractActionAllowed } from '../../../domain/contracts/signingStateMachine';
import DraftContractForm from '../../components/contracts/DraftContractForm';
import LockedContract from '../../components/contracts/LockedContract';
import { useRecord } from '../../hooks/useBooks';

const ContractFormScreen = ({ navigation, route }) => {
  const { houseId, contractId } = route.params;
  const contract = useRecord('contracts', contractId);
  const [formKey, setFormKey] = useState(0);

  // The form stays in the stack under the next screen, so it restarts from the saved draft.
  const reloadForm = (savedId) => {
    navigation.setParams({ contractId: savedId });
    setFormKey((key) => key + 1);
  };

  if (contract && !isContractActionAllowed(contract, 'edit')) {
    return <LockedContract contract={contract} />;
  }
  return (
    <DraftContractForm
      key={`${contractId}-${formKey}`}
      contract={contract}
      houseId={houseId}
      onSaved={reloadForm}
    />
  );
};

export default ContractFormScreen;
