import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/common/EmptyState';
import ContractRow from '../../components/contracts/ContractRow';
import HouseRecordList from '../../components/houses/HouseRecordList';
import OtherIncomeLink from '../../components/records/OtherIncomeLink';
import { useHouseRecords } from '../../hooks/useBooks';

const ContractsTab = ({ navigation, houseId }) => {
  const { t } = useTranslation();
  const contracts = useHouseRecords('contracts', houseId, 'startDate');

  return (
    <HouseRecordList
      houseId={houseId}
      items={contracts}
      renderItem={(contract) => <ContractRow contract={contract} />}
      emptyState={
        <EmptyState
          icon="document-text-outline"
          title={t('contracts.emptyTitle')}
          message={t('contracts.emptyMessage')}
        />
      }
      floatingAction={{
        label: t('contracts.add'),
        onPress: () => navigation.navigate('ContractForm', { houseId }),
      }}
    >
      <OtherIncomeLink houseId={houseId} />
    </HouseRecordList>
  );
};

export default ContractsTab;
