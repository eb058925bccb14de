import { useTranslation } from 'react-i18next';

import { explainCeiling, hasFigures } from '../../../domain/tax/explanation';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useBooks';
import { useLocale } from '../../hooks/useLocale';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import CorrectionBanner from './CorrectionBanner';

const CeilingBanner = ({ year, houseReport: { houseId, exceededCeiling } }) => {
  const locale = useLocale();
  const { t } = locale;
  const { tax } = useServices();
  const { name } = useRecord('houses', houseId);
  const methodSwitch = useAction(async () => {
    await tax.switchToDecliningBalance({ year, houseIds: [houseId] });
    showToast(t('common.saved'));
  });

  return (
    <Banner
      tone="warning"
      title={name}
      message={explainCeiling(exceededCeiling, locale)}
      action={{
        label: t('ceiling.switch', { year }),
        isLoading: methodSwitch.isRunning,
        onPress: methodSwitch.run,
      }}
    />
  );
};

/** Warns of unconfirmed rates, changes since filing and exceeded ceilings in a year `report`. */
const YearTaxNotes = ({ year, report }) => {
  const { t } = useTranslation();
  return (
    <>
      {!report.areRatesConfirmed && hasFigures(report) && (
        <AppText variant="meta" color="secondary">
          {t('explanation.ratesUnconfirmed', { year })}
        </AppText>
      )}
      <CorrectionBanner year={year} />
      {report.houses
        .filter(({ exceededCeiling }) => exceededCeiling)
        .map((houseReport) => (
          <CeilingBanner key={houseReport.houseId} year={year} houseReport={houseReport} />
        ))}
    </>
  );
};

export default YearTaxNotes;
