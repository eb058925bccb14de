import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { isFiled } from '../../../domain/tax/filingStatus';
import { DEFAULT_FORM_TYPE, FORM_TYPES } from '../../../domain/tax/payload';
import {
  findSubmissionOfPayload,
  isRetryable,
  listSubmissionsOfForm,
} from '../../../domain/tax/submissions';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import ChipGroup from '../../components/common/ChipGroup';
import ErrorBanner from '../../components/common/ErrorBanner';
import Screen from '../../components/common/Screen';
import YearPicker from '../../components/finances/YearPicker';
import ReturnPreview from '../../components/tax/ReturnPreview';
import SubmissionBanner from '../../components/tax/SubmissionBanner';
import SubmissionList from '../../components/tax/SubmissionList';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useOptions } from '../../hooks/useOptions';
import { useReturnPreview } from '../../hooks/useReturnPreview';
import { useSubmissions } from '../../hooks/useSubmissions';

const getSubmitTextKey = (submission, submissionsOfForm) => {
  if (submission) return isRetryable(submission) ? 'common.retry' : 'submit.submit';
  return submissionsOfForm.some(isFiled) ? 'submit.submitCorrection' : 'submit.submit';
};

const SubmitReturnScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { tax } = useServices();
  const scrollRef = useRef(null);
  const { year } = params;
  const formType = FORM_TYPES.includes(params.formType) ? params.formType : DEFAULT_FORM_TYPE;
  const formTypeOptions = useOptions('formTypes', FORM_TYPES);
  const preview = useReturnPreview({ year, formType });
  const submissions = useSubmissions();
  const submission = findSubmissionOfPayload(submissions, preview.payload);
  const { value: isPortalAvailable } = useAsyncValue(tax.checkPortalAvailable);

  const sending = useAction(
    async () => {
      if (!(await preview.confirmFiling())) return;
      // The status appears at the top.
      scrollRef.current?.scrollTo({ y: 0 });
      await tax.submitReturn(preview);
    },
    { hasInlineError: true },
  );
  const hasNoPortal = isPortalAvailable === false || sending.error?.code === 'portalUnavailable';

  const footer = hasNoPortal ? (
    <>
      <Banner message={t('errors.portalUnavailable')} />
      <Button
        label={t('submit.openTaxSheet')}
        onPress={() => navigation.navigate('TaxSheet', { year })}
      />
    </>
  ) : (
    <>
      <ErrorBanner error={sending.error} />
      <Button
        label={t(getSubmitTextKey(submission, listSubmissionsOfForm(submissions, preview.payload)))}
        disabled={preview.blockers.length > 0 || (submission !== null && isFiled(submission))}
        isLoading={sending.isRunning || submission?.status === 'sending'}
        onPress={sending.run}
      />
    </>
  );

  return (
    <Screen footer={footer} scrollRef={scrollRef}>
      <YearPicker year={year} onChange={(newYear) => navigation.setParams({ year: newYear })} />
      <AppText variant="label" color="secondary">
        {t('submit.formType')}
      </AppText>
      <ChipGroup
        label={t('submit.formType')}
        options={formTypeOptions}
        value={formType}
        onChange={(newFormType) => navigation.setParams({ formType: newFormType })}
      />
      <AppText variant="meta" color="secondary">
        {t(`formTypeHints.${formType}`)}
      </AppText>
      {submission && <SubmissionBanner submission={submission} />}
      <ReturnPreview preview={preview} title={t('submit.previewTitle')} />
      <SubmissionList submissions={submissions} />
    </Screen>
  );
};

export default SubmitReturnScreen;
