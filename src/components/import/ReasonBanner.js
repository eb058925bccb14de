import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import Banner from '../common/Banner';

/** Explains why `proposal` is left out by default, and names the record that it duplicates. */
const ReasonBanner = ({ proposal: { reason, duplicateOf } }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  if (!reason) return null;

  const record = duplicateOf?.record;
  const recordTexts = record && {
    name: record.supplier ?? record.name ?? record.text ?? record.guestName ?? t('import.payment'),
    day: formatDay(record.date ?? record.purchaseDate ?? record.startDate),
  };
  return <Banner tone="warning" message={t(`import.reasonHints.${reason}`, recordTexts)} />;
};

export default ReasonBanner;
