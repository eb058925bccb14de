import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getYear } from '../../../domain/days';
import { hasFigures } from '../../../domain/tax/explanation';
import IncompleteRestoreBanner from '../../components/backup/IncompleteRestoreBanner';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import EmptyState from '../../components/common/EmptyState';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import SectionTitle from '../../components/common/SectionTitle';
import SelectChip from '../../components/common/SelectChip';
import CategoryList from '../../components/finances/CategoryList';
import MonthList from '../../components/finances/MonthList';
import MonthlyChart from '../../components/finances/MonthlyChart';
import YearPicker from '../../components/finances/YearPicker';
import YearTotals from '../../components/finances/YearTotals';
import TaxExplanation from '../../components/tax/TaxExplanation';
import YearTaxNotes from '../../components/tax/YearTaxNotes';
import { useToday, useYearReport } from '../../hooks/useBooks';
import { useHouseOptions } from '../../hooks/useOptions';
import { SPACING } from '../../theme/tokens';

const FinancesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const houseOptions = useHouseOptions();
  const year = route.params?.year ?? getYear(today);
  // The filtered house may have been deleted since.
  const houseId = houseOptions.find(({ value }) => value === route.params?.houseId)?.value;
  const isCurrentYear = year === getYear(today);
  const report = useYearReport({ year, houseId });
  const reportSoFar = useYearReport({
    year,
    houseId,
    throughDay: isCurrentYear ? today : undefined,
  });
  // The first render leaves out what lies below the fold, so that the tab opens at once.
  const showsDetails = useDeferredValue(true, false);
  const openLines = (filters) => navigation.navigate('ReportLines', { year, houseId, ...filters });

  if (houseOptions.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="bar-chart-outline"
          title={t('finances.noHousesTitle')}
          message={t('finances.noHousesMessage')}
          action={{ label: t('houses.add'), onPress: () => navigation.navigate('HouseForm') }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <IncompleteRestoreBanner />
      <Row isSpread style={styles.filters}>
        <YearPicker year={year} onChange={(newYear) => navigation.setParams({ year: newYear })} />
        <SelectChip
          label={t('fields.house')}
          options={[{ value: null, label: t('finances.allHouses') }, ...houseOptions]}
          value={houseId ?? null}
          onChange={(newHouseId) => navigation.setParams({ houseId: newHouseId ?? undefined })}
        />
      </Row>
      <YearTotals
        report={report}
        reportSoFar={isCurrentYear ? reportSoFar : undefined}
        onOpenLines={openLines}
        onExplainTax={() => navigation.navigate('TaxExplanation', { year, houseId })}
      />
      {isCurrentYear && hasFigures(report) && (
        <AppText variant="meta" color="secondary">
          {t('finances.wholeYearNote')}
        </AppText>
      )}
      {Boolean(houseId) && <Banner message={t('finances.oneHouseNote')} />}
      <YearTaxNotes year={year} report={report} />

      {hasFigures(report) ? (
        <>
          <SectionTitle title={t('finances.chartTitle')} />
          <MonthlyChart months={report.months} />
        </>
      ) : (
        <EmptyState
          icon="bar-chart-outline"
          title={t('finances.emptyTitle', { year })}
          message={t('finances.emptyMessage')}
        />
      )}
      {hasFigures(report) && showsDetails && (
        <>
          <SectionTitle title={t('explanation.title')} />
          <TaxExplanation year={year} report={report} />
          <CategoryList
            title={t('finances.byCategory')}
            totals={report.expensesByCategory}
            onOpenLines={openLines}
          />
          <SectionTitle title={t('finances.byMonth')} />
          <MonthList year={year} months={report.months} onOpenLines={openLines} />
        </>
      )}
      <CategoryList
        title={t('finances.notDeducted')}
        totals={report.nonDeductibleByCategory}
        onOpenLines={openLines}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ filters: { columnGap: 0, rowGap: SPACING.inline } });

export default FinancesScreen;
