import { useTranslation } from 'react-i18next';

import { computeStayIncome } from '../../../domain/income/stayIncome';
import EmptyState from '../../components/common/EmptyState';
import HouseRecordList from '../../components/houses/HouseRecordList';
import RecordRow from '../../components/records/RecordRow';
import { useHouseRecords } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';

const StaysTab = ({ navigation, houseId }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const stays = useHouseRecords('shortTermRentals', houseId, 'startDate');

  const renderStay = (stay) => (
    <RecordRow
      collection="shortTermRentals"
      record={stay}
      icon="calendar-outline"
      title={stay.guestName}
      subtitle={`${formatDay(stay.startDate)} – ${formatDay(stay.endDate)}`}
      amount={computeStayIncome(stay)}
    />
  );

  return (
    <HouseRecordList
      houseId={houseId}
      items={stays}
      renderItem={renderStay}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title={t('stays.emptyTitle')}
          message={t('stays.emptyMessage')}
        />
      }
      floatingAction={{
        label: t('stays.add'),
        onPress: () => navigation.navigate('StayForm', { houseId }),
      }}
    />
  );
};

export default StaysTab;
