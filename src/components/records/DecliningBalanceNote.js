import { useTranslation } from 'react-i18next';

import { useRecord } from '../../hooks/useBooks';
import Banner from '../common/Banner';

/** Renders nothing for a house on straight-line depreciation. */
const DecliningBalanceNote = ({ houseId }) => {
  const { t } = useTranslation();
  const year = useRecord('houses', houseId)?.decliningFromYear;
  return year ? <Banner message={t('depreciation.decliningNote', { year })} /> : null;
};

export default DecliningBalanceNote;
