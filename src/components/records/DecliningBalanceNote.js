import { useTranslation } from 'react-i18next';

import { ALL_YEARS } from '../../../domain/tax/taxSettings';
import { useRecord } from '../../hooks/useBooks';
import Banner from '../common/Banner';

/** Renders nothing for a house on straight-line depreciation. */
const DecliningBalanceNote = ({ houseId }) => {
  const { t } = useTranslation();
  const year = useRecord('houses', houseId)?.decliningFromYear;
  if (!year) return null;
  const context = year === ALL_YEARS ? 'allYears' : undefined;
  return <Banner message={t('depreciation.decliningNote', { year, context })} />;
};

export default DecliningBalanceNote;
