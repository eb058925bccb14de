import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findSubmissionOfPayload, isRetryable } from '../../../domain/tax/submissions';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import SectionTitle from '../../components/common/SectionTitle';
import ChangesSinceFiling from '../../components/tax/ChangesSinceFiling';
import ReturnSections from '../../components/tax/ReturnSections';
import SubmissionBanner from '../../components/tax/SubmissionBanner';
import UndoFilingButton from '../../components/tax/UndoFilingButton';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useBooks';
import { useSubmissions } from '../../hooks/useSubmissions';
import {
  selectChangesSinceSubmission,
  selectFiledSubmission,
  selectTaxReturn,
} from '../../store/taxSelectors';

/** Retry sends the same figures again, so it is offered only while the books still give them. */
const RetryFooter = ({ submission, submissions, onOpenPreview }) => {
  const { t } = useTranslation();
  const { tax } = useServices();
  const { id, year, formType } = submission;
  const { payload } = useSelector((state) => selectTaxReturn(state, year, formType));
  const retrying = useAction(() => tax.submitReturn({ payload }));

  if (findSubmissionOfPayload(submissions, payload)?.id === id) {
    return (
      <Button label={t('common.retry')} isLoading={retrying.isRunning} onPress={retrying.run} />
    );
  }
  return (
    <>
      <AppText color="secondary">{t('submission.outdated')}</AppText>
      <Button variant="secondary" label={t('submission.openPreview')} onPress={onOpenPreview} />
    </>
  );
};

/** One submission's status and figures, and how the books differ from the year's latest filing. */
const SubmissionScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const storedSubmission = useRecord('submissions', route.params.submissionId);
  const submissions = useSubmissions();
  const submission = submissions.find(({ id }) => id === storedSubmission.id) ?? storedSubmission;
  const { id, year, formType, status, payload } = submission;
  const filedSubmission = useSelector((state) => selectFiledSubmission(state, year));
  const changes = useSelector((state) => selectChangesSinceSubmission(state, filedSubmission));
  const needsCorrection = filedSubmission?.id === id && changes.length > 0;

  const openPreview = () =>
    status === 'filed_by_hand'
      ? navigation.navigate('TaxSheet', { year }, { pop: true })
      : navigation.navigate('SubmitReturn', { year, formType }, { pop: true });

  const renderFooter = () => {
    if (needsCorrection) return <Button label={t('correction.start')} onPress={openPreview} />;
    if (!isRetryable(submission)) return null;
    return (
      <RetryFooter submission={submission} submissions={submissions} onOpenPreview={openPreview} />
    );
  };

  return (
    // The content has no control, so the scroll view itself takes the keyboard's focus.
    <Screen footer={renderFooter()} scrollViewProps={{ tabIndex: 0 }}>
      <AppText variant="section">{`${year} · ${t(`formTypes.${formType}`)}`}</AppText>
      <SubmissionBanner submission={submission} />
      {needsCorrection && <ChangesSinceFiling changes={changes} />}
      <SectionTitle title={t('submission.figuresTitle')} />
      <ReturnSections payload={payload} />
      {payload.fastEiendom.length === 0 && (
        <AppText color="secondary">{t('tax.nothingToFile')}</AppText>
      )}
      {status === 'filed_by_hand' && <UndoFilingButton submissionId={id} />}
    </Screen>
  );
};

export default SubmissionScreen;
