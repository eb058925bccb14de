import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import SectionTitle from '../common/SectionTitle';
import SubmissionPill from './SubmissionPill';

const SubmissionList = ({ submissions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useFormat();

  return (
    <>
      <SectionTitle title={t('submission.listTitle')} />
      {submissions.length === 0 && <AppText color="secondary">{t('submission.emptyList')}</AppText>}
      {submissions.map(({ id, year, formType, status, sentAt }) => (
        <ListRow
          key={id}
          title={`${year} · ${t(`formTypes.${formType}`)}`}
          subtitle={formatInstant(sentAt)}
          onPress={() => navigation.navigate('Submission', { submissionId: id })}
        >
          <SubmissionPill status={status} />
        </ListRow>
      ))}
    </>
  );
};

export default SubmissionList;
