import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { capitalize } from '../../utils/capitalize';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Figure from '../common/Figure';
import Pill from '../common/Pill';
import Row from '../common/Row';

const TONE_BY_STATUS = { settled: 'success', late: 'error' };

const getMonthStatus = ({ due, paid, isDue }, hasPayments) => {
  if (paid === due) return 'settled';
  if (!isDue) return 'notDue';
  return hasPayments ? 'late' : 'notRecorded';
};

const MonthRow = ({ month, hasPayments }) => {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const status = getMonthStatus(month, hasPayments);

  return (
    <Card testID={`month-${month.month}`}>
      <Row isSpread>
        <AppText variant="cardTitle">{capitalize(formatMonth(month.month))}</AppText>
        <Pill tone={TONE_BY_STATUS[status]} label={t(`monthStatuses.${status}`)} />
      </Row>
      <Columns count={3}>
        <Figure label={t('payments.due')} amount={month.due} />
        <Figure label={t('payments.paid')} amount={month.paid} />
        <Figure label={t('payments.owed')} amount={month.owed} />
      </Columns>
    </Card>
  );
};

export default MonthRow;
