import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { depositField } from '../../../domain/schemas/fields';
import { computeSettlement } from '../../../domain/tenancy/settlement';
import { useFormat } from '../../hooks/useFormat';
import Card from '../common/Card';
import DetailRow from '../common/DetailRow';
import Figure from '../common/Figure';

/** The result of the form's deductions. It is hidden while one of them is not a valid amount. */
const SettlementSummary = ({ deposit }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [arrears, damage] = useWatch({ name: ['arrears', 'damage'] }).map(
    (value) => depositField.safeParse(value).data,
  );
  if (arrears === undefined || damage === undefined) return null;
  const { refund, shortfall } = computeSettlement(deposit, { arrears, damage });

  return (
    <Card>
      <DetailRow label={t('fields.deposit')} value={formatMoney(deposit)} />
      <DetailRow label={t('settlement.deductions')} value={formatMoney(-arrears - damage)} />
      <Figure
        variant="figure"
        label={t(shortfall > 0 ? 'settlement.shortfall' : 'settlement.refund')}
        amount={shortfall > 0 ? shortfall : refund}
        testID="settlement-result"
      />
    </Card>
  );
};

export default SettlementSummary;
