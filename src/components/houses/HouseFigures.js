import { useTranslation } from 'react-i18next';

import { useCurrentYear, useYearReport } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
import AppText from '../common/AppText';
import Columns from '../common/Columns';
import Figure from '../common/Figure';

/** A house's income, expenses and net for the current year. */
const HouseFigures = ({ houseId }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { houses } = useYearReport({ year: useCurrentYear() });
  const totals = houses.find((house) => house.houseId === houseId);
  if (!totals) return null;

  return (
    <>
      <Columns count={3}>
        <Figure label={t('figures.income')} amount={totals.income} />
        <Figure label={t('figures.expenses')} amount={totals.expenses} />
        <Figure label={t('figures.shortNet')} amount={totals.net} />
      </Columns>
      {totals.depreciation > 0 && (
        <AppText variant="meta" color="muted">
          {t('houses.afterDepreciation', { amount: formatMoney(totals.depreciation) })}
        </AppText>
      )}
    </>
  );
};

export default HouseFigures;
