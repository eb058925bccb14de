import { useTranslation } from 'react-i18next';

import { canScheduleIndexRise } from '../../../domain/tenancy/indexRise';
import { listTimelineEvents } from '../../../domain/tenancy/timeline';
import { useFormat } from '../../hooks/useFormat';
import Chip from '../common/Chip';
import ListRow from '../common/ListRow';
import Row from '../common/Row';
import SectionTitle from '../common/SectionTitle';
import { ICON_BY_CHANGE_TYPE } from './changeIcons';
import ChangeRow from './ChangeRow';

const listActions = ({ contract, terms, today }) =>
  [
    { type: 'rent', routeName: 'RentChangeForm' },
    canScheduleIndexRise(contract, terms, today) && {
      type: 'indexRise',
      routeName: 'IndexRiseForm',
    },
    terms.endDate && { type: 'extension', routeName: 'ExtensionForm' },
    { type: 'end', routeName: 'EndChangeForm' },
    terms.endDate && contract.deposit > 0 && { type: 'settlement', routeName: 'SettlementForm' },
  ].filter(Boolean);

/** The changes that can be made, and then the start and the changes that have been made. */
const Timeline = ({ tenancy, onOpen }) => {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormat();
  const { contract, books } = tenancy;

  return (
    <>
      <SectionTitle title={t('tenancy.timeline')} />
      <Row>
        {listActions(tenancy).map(({ type, routeName }) => (
          <Chip
            key={type}
            icon={ICON_BY_CHANGE_TYPE[type]}
            label={t(`changeActions.${type}`)}
            onPress={() => onOpen(routeName)}
          />
        ))}
      </Row>
      <ListRow
        icon="key-outline"
        title={t('tenancy.start')}
        subtitle={formatDay(contract.startDate)}
        value={formatMoney(contract.monthlyRent)}
        onPress={() => onOpen('ContractForm')}
      />
      {listTimelineEvents(contract, books.tenancyChanges).map((event) => (
        <ChangeRow key={event.change.id} event={event} />
      ))}
    </>
  );
};

export default Timeline;
