import { useTranslation } from 'react-i18next';

import Banner from '../../components/common/Banner';
import Screen from '../../components/common/Screen';
import TaxExplanation from '../../components/tax/TaxExplanation';
import YearTaxNotes from '../../components/tax/YearTaxNotes';
import { useYearReport } from '../../hooks/useBooks';

const TaxExplanationScreen = ({ route }) => {
  const { t } = useTranslation();
  const { year, houseId } = route.params;
  const report = useYearReport({ year, houseId });

  return (
    <Screen>
      <TaxExplanation year={year} report={report} />
      {Boolean(houseId) && <Banner message={t('finances.oneHouseNote')} />}
      <YearTaxNotes year={year} report={report} />
    </Screen>
  );
};

export default TaxExplanationScreen;
