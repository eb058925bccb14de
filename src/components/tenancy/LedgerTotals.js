import { useTranslation } from 'react-i18next';

import { getExcessWriteOff, isLate } from '../../../domain/tenancy/ledger';
import { useFormat } from '../../hooks/useFormat';
import Banner from '../common/Banner';
import Figure from '../common/Figure';
import Row from '../common/Row';

const LedgerTotals = ({ ledger }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { writtenOff } = ledger;
  const excessWriteOff = getExcessWriteOff(ledger);

  return (
    <>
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
      {excessWriteOff > 0 && (
        <Banner
          tone="warning"
          message={t('payments.excessWriteOff', { amount: formatMoney(excessWriteOff) })}
        />
      )}
    </>
  );
};

export default LedgerTotals;
