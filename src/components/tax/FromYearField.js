import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { listYears } from '../../../domain/periods';
import { ALL_YEARS } from '../../../domain/tax/taxSettings';
import { useCurrentYear } from '../../hooks/useBooks';
import { selectReportYears } from '../../store/booksSelectors';
import Field from '../form/Field';
import SelectBox from '../form/SelectBox';

const PAST_YEAR_COUNT = 10;

/** The first year of a house's setting. `hasAllYearsOption` also offers ALL_YEARS. */
const FromYearField = ({ name, label, hasAllYearsOption = false }) => {
  const { t } = useTranslation();
  const selectedYear = useWatch({ name });
  const currentYear = useCurrentYear();
  const recordedYears = useSelector(selectReportYears);
  const recentYears = listYears(currentYear - PAST_YEAR_COUNT, currentYear + 1);

  const yearOptions = [...new Set([selectedYear, ...recordedYears, ...recentYears])]
    .filter((year) => year > ALL_YEARS)
    .sort((first, second) => second - first)
    .map((year) => ({ value: year, label: String(year) }));
  const options = hasAllYearsOption
    ? [{ value: ALL_YEARS, label: t('taxSettings.allYears') }, ...yearOptions]
    : yearOptions;

  return <Field name={name} label={label} Input={SelectBox} options={options} />;
};

export default FromYearField;
