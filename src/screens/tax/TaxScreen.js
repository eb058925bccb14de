import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import IncompleteRestoreBanner from '../../components/backup/IncompleteRestoreBanner';
import EmptyState from '../../components/common/EmptyState';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import SectionTitle from '../../components/common/SectionTitle';
import YearPicker from '../../components/finances/YearPicker';
import CorrectionBanner from '../../components/tax/CorrectionBanner';
import FilingChecksRow from '../../components/tax/FilingChecksRow';
import SubmissionList from '../../components/tax/SubmissionList';
import TaxYearCard from '../../components/tax/TaxYearCard';
import YearTaxNotes from '../../components/tax/YearTaxNotes';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useCurrentYear, useYearReport } from '../../hooks/useBooks';
import { useSubmissions } from '../../hooks/useSubmissions';
import { selectHouses, selectReportYears } from '../../store/booksSelectors';

/** Last year is the one to file, unless the books start later. */
const useDefaultYear = () => {
  const currentYear = useCurrentYear();
  const recordedYears = useSelector(selectReportYears);
  return recordedYears.includes(currentYear - 1) ? currentYear - 1 : currentYear;
};

const TaxScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { tax } = useServices();
  const defaultYear = useDefaultYear();
  const year = route.params?.year ?? defaultYear;
  const houses = useSelector(selectHouses);
  const report = useYearReport({ year });
  const submissions = useSubmissions();
  const otherSubmittedYears = [...new Set(submissions.map((submission) => submission.year))].filter(
    (submittedYear) => submittedYear !== year,
  );
  const csvSharing = useAction(() => tax.shareYearCsv(year));

  if (houses.length === 0 && submissions.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="calculator-outline"
          title={t('tax.noHousesTitle')}
          message={t('tax.noHousesMessage')}
          action={{ label: t('houses.add'), onPress: () => navigation.navigate('HouseForm') }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <IncompleteRestoreBanner />
      <YearPicker year={year} onChange={(newYear) => navigation.setParams({ year: newYear })} />
      <TaxYearCard
        year={year}
        latestSubmission={submissions.find((submission) => submission.year === year)}
      />
      <YearTaxNotes year={year} report={report} />
      {otherSubmittedYears.map((otherYear) => (
        <CorrectionBanner key={otherYear} year={otherYear} />
      ))}

      <SectionTitle title={t('tax.filingTitle')} />
      <FilingChecksRow year={year} />
      <ListRow
        icon="paper-plane-outline"
        title={t('submit.title')}
        subtitle={t('submit.subtitle')}
        onPress={() => navigation.navigate('SubmitReturn', { year })}
      />
      <ListRow
        icon="copy-outline"
        title={t('taxSheet.title')}
        subtitle={t('taxSheet.subtitle')}
        onPress={() => navigation.navigate('TaxSheet', { year })}
      />

      <SectionTitle title={t('tax.documentsTitle')} />
      <ListRow
        icon="document-text-outline"
        title={t('statement.title')}
        subtitle={t('statement.subtitle')}
        onPress={() => navigation.navigate('AnnualStatement', { year })}
      />
      <ListRow
        icon="grid-outline"
        title={t('statement.csvTitle')}
        subtitle={t('statement.csvSubtitle')}
        onPress={csvSharing.run}
      />

      <SubmissionList submissions={submissions} />
    </Screen>
  );
};

export default TaxScreen;
