import { useTranslation } from 'react-i18next';

import { isLate } from '../../../domain/tenancy/ledger';
import Figure from '../common/Figure';
import Row from '../common/Row';

const LedgerTotals = ({ ledger }) => {
  const { t } = useTranslation();
  const { writtenOff } = ledger;

  return (
    <Row>
      <Figure label={t('payments.due')} amount={ledger.due} />
      <Figure label={t('payments.paid')} amount={ledger.paid - writtenOff} testID="rent-paid" />
      {writtenOff > 0 && <Figure label={t('payments.writtenOff')} amount={writtenOff} />}
      <Figure
        label={t('payments.owed')}
        amount={ledger.owed}
        color={isLate(ledger) ? 'danger' : 'ink'}
        testID="rent-owed"
      />
      {ledger.credit > 0 && <Figure label={t('payments.credit')} amount={ledger.credit} />}
    </Row>
  );
};

export default LedgerTotals;
