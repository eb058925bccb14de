import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import RecordRow from '../records/RecordRow';

const ICON_BY_KIND = {
  payment: 'cash-outline',
  from_deposit: 'wallet-outline',
  write_off: 'close-circle-outline',
};

const PaymentRow = ({ payment }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();

  return (
    <RecordRow
      collection="payments"
      record={payment}
      icon={ICON_BY_KIND[payment.kind]}
      title={t(`paymentKinds.${payment.kind}`)}
      subtitle={formatDay(payment.date)}
      amount={payment.amount}
    />
  );
};

export default PaymentRow;
