import { useTranslation } from 'react-i18next';

import Pill from '../common/Pill';

export const TONE_BY_SUBMISSION_STATUS = {
  sending: 'warning',
  accepted: 'success',
  filed_by_hand: 'success',
  rejected: 'error',
  failed: 'error',
};

const SubmissionPill = ({ status }) => {
  const { t } = useTranslation();
  return (
    <Pill tone={TONE_BY_SUBMISSION_STATUS[status]} label={t(`submissionStatuses.${status}`)} />
  );
};

export default SubmissionPill;
