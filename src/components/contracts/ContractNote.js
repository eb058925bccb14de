import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import Banner from '../common/Banner';

/** Shows a note from listContractNotes. Renders nothing while `note` is undefined. */
const ContractNote = ({ note }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (!note) return null;

  const { minYears, maxDeposit } = note.details;
  const values = { count: minYears, maxDeposit: maxDeposit && formatMoney(maxDeposit) };
  return <Banner tone="warning" message={t(`contractNotes.${note.code}`, values)} />;
};

export default ContractNote;
