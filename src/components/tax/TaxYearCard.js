import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getFilingDueDate } from '../../../domain/tax/filingStatus';
import { useYearReport } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
import { selectFiledSubmission, selectTaxReturn } from '../../store/taxSelectors';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Figure from '../common/Figure';
import Pill from '../common/Pill';
import Row from '../common/Row';
import SubmissionPill from './SubmissionPill';

/** A year's tax and its filing status. `latestSubmission` is undefined without one. */
const TaxYearCard = ({ year, latestSubmission }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDay } = useFormat();
  const { taxable, taxDue } = useYearReport({ year });
  const { payload } = useSelector((state) => selectTaxReturn(state, year));
  const filedSubmission = useSelector((state) => selectFiledSubmission(state, year));
  const hasReturn = payload.fastEiendom.length > 0;

  return (
    <Card onPress={() => navigation.navigate('TaxExplanation', { year })}>
      <Row isSpread>
        <AppText variant="cardTitle">{t('tax.yearTitle', { year })}</AppText>
        {latestSubmission ? (
          <SubmissionPill status={latestSubmission.status} />
        ) : (
          <Pill label={t(hasReturn ? 'tax.notFiled' : 'tax.nothingToFile')} />
        )}
      </Row>
      <Columns count={2}>
        <Figure
          variant="figure"
          label={t(taxable < 0 ? 'figures.loss' : 'explanation.taxable')}
          amount={taxable}
          testID="tax-taxable"
        />
        <Figure
          variant="figure"
          color="accent"
          label={t('figures.taxDue')}
          amount={taxDue}
          testID="tax-due"
        />
      </Columns>
      {hasReturn && !filedSubmission && (
        <AppText variant="meta" color="secondary">
          {t('tax.dueDate', { day: formatLongDay(getFilingDueDate(year)) })}
        </AppText>
      )}
    </Card>
  );
};

export default TaxYearCard;
