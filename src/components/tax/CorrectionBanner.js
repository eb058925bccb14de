import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectChangesSinceSubmission, selectFiledSubmission } from '../../store/taxSelectors';
import Banner from '../common/Banner';

/** Renders nothing unless `year` is filed and the books now give other figures. */
const CorrectionBanner = ({ year }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submission = useSelector((state) => selectFiledSubmission(state, year));
  const changes = useSelector((state) => selectChangesSinceSubmission(state, submission));
  if (changes.length === 0) return null;

  return (
    <Banner
      tone="warning"
      message={t('correction.message', { year })}
      action={{
        label: t('correction.showChanges'),
        onPress: () => navigation.navigate('Submission', { submissionId: submission.id }),
      }}
    />
  );
};

export default CorrectionBanner;
