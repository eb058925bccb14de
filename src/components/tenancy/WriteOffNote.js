import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import Banner from '../common/Banner';

/** Says that saving the form can reduce the ledger's write-offs. Renders nothing without any. */
const WriteOffNote = ({ ledger: { writtenOff } }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (writtenOff === 0) return null;
  return <Banner message={t('payments.writeOffNote', { amount: formatMoney(writtenOff) })} />;
};

export default WriteOffNote;
