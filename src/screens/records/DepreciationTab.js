import { useTranslation } from 'react-i18next';

import { getYearlyAmount } from '../../../domain/depreciation/straightLine';
import EmptyState from '../../components/common/EmptyState';
import HouseRecordList from '../../components/houses/HouseRecordList';
import DecliningBalanceNote from '../../components/records/DecliningBalanceNote';
import RecordRow from '../../components/records/RecordRow';
import { useHouseRecords } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';

const DepreciationTab = ({ navigation, houseId }) => {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormat();
  const items = useHouseRecords('depreciationItems', houseId, 'purchaseDate');

  const renderItem = (item) => {
    const yearlyText = t('depreciation.perYear', { amount: formatMoney(getYearlyAmount(item)) });
    return (
      <RecordRow
        collection="depreciationItems"
        record={item}
        icon="cube-outline"
        title={item.name}
        subtitle={`${formatDay(item.purchaseDate)} · ${yearlyText}`}
        amount={item.cost}
      />
    );
  };

  return (
    <HouseRecordList
      houseId={houseId}
      items={items}
      renderItem={renderItem}
      emptyState={
        <EmptyState
          icon="cube-outline"
          title={t('depreciation.emptyTitle')}
          message={t('depreciation.emptyMessage')}
        />
      }
      floatingAction={{
        label: t('depreciation.add'),
        onPress: () => navigation.navigate('DepreciationForm', { houseId }),
      }}
    >
      <DecliningBalanceNote houseId={houseId} />
    </HouseRecordList>
  );
};

export default DepreciationTab;
