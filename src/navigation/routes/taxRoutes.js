import AnnualStatementScreen from '../../screens/tax/AnnualStatementScreen';
import FilingChecksScreen from '../../screens/tax/FilingChecksScreen';
import SubmissionScreen from '../../screens/tax/SubmissionScreen';
import SubmitReturnScreen from '../../screens/tax/SubmitReturnScreen';
import TaxExplanationScreen from '../../screens/tax/TaxExplanationScreen';
import TaxSheetScreen from '../../screens/tax/TaxSheetScreen';

const YEAR_PATH = 'tax/:year(\\d{4})';

export const TAX_ROUTES = [
  {
    name: 'TaxExplanation',
    component: TaxExplanationScreen,
    path: `${YEAR_PATH}/explanation`,
    titleKey: 'explanation.title',
  },
  {
    name: 'FilingChecks',
    component: FilingChecksScreen,
    path: `${YEAR_PATH}/checks`,
    titleKey: 'filingChecks.title',
  },
  {
    name: 'SubmitReturn',
    component: SubmitReturnScreen,
    path: `${YEAR_PATH}/submit`,
    titleKey: 'submit.title',
  },
  {
    name: 'TaxSheet',
    component: TaxSheetScreen,
    path: `${YEAR_PATH}/sheet`,
    titleKey: 'taxSheet.title',
  },
  {
    name: 'AnnualStatement',
    component: AnnualStatementScreen,
    path: `${YEAR_PATH}/statement`,
    titleKey: 'statement.title',
  },
  {
    name: 'Submission',
    component: SubmissionScreen,
    path: 'tax/submissions/:submissionId',
    titleKey: 'submission.title',
  },
];
