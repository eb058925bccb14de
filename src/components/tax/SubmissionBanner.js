import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import Banner from '../common/Banner';
import { TONE_BY_SUBMISSION_STATUS } from './SubmissionPill';

const SubmissionBanner = ({ submission: { status, sentAt, receiptRef, error } }) => {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();

  // The `error` of a failure is a code, and that of a rejection is the portal's own text.
  const reason = status === 'failed' ? t(`submissionFailures.${error}`) : error;
  const lines = [
    t(`submissionMessages.${status}`, { time: formatInstant(sentAt), reason }),
    receiptRef && t('submission.receipt', { receiptRef }),
  ];

  return (
    <View aria-live="polite" testID="submission-status">
      <Banner
        tone={status === 'sending' ? 'info' : TONE_BY_SUBMISSION_STATUS[status]}
        title={t(`submissionStatuses.${status}`)}
        message={lines.filter(Boolean).join('\n')}
      />
    </View>
  );
};

export default SubmissionBanner;
