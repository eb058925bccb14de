import { useTranslation } from 'react-i18next';

import { useChangeDateText } from '../../hooks/useChangeDateText';
import Pill from '../common/Pill';
import RecordRow from '../records/RecordRow';
import { ICON_BY_CHANGE_TYPE } from './changeIcons';

/** One event of listTimelineEvents. */
const ChangeRow = ({ event: { change, type, isInEffect } }) => {
  const { t } = useTranslation();
  const getDateText = useChangeDateText();

  return (
    <RecordRow
      collection="tenancyChanges"
      record={change}
      icon={ICON_BY_CHANGE_TYPE[type]}
      title={t(`changeTypes.${type}`)}
      subtitle={getDateText(change)}
      amount={change.monthlyRent}
    >
      {!isInEffect && <Pill label={t('tenancy.notInEffect')} />}
    </RecordRow>
  );
};

export default ChangeRow;
