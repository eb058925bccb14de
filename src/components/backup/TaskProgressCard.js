import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardWarning } from '../../hooks/useDiscardWarning';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

/** Shows a running useAbortableTask, and asks before the user leaves it. */
const TaskProgressCard = ({ task }) => {
  const { t } = useTranslation();
  const [isStopping, setIsStopping] = useState(false);
  const { phase = 'prepare', doneCount, totalCount } = task.progress ?? {};
  const label = t(`backup.phases.${phase}`);

  useDiscardWarning(!isStopping, null, {
    title: t('backup.leaveTitle'),
    message: t('backup.leaveMessage'),
    label: t('backup.stop'),
    cancelLabel: t('backup.stay'),
  });

  const stopTask = () => {
    setIsStopping(true);
    task.abort();
  };

  return (
    <Card>
      <Row isSpread>
        <AppText variant="cardTitle">{label}</AppText>
        {totalCount > 0 && (
          <AppText variant="amount">{t('backup.progress', { doneCount, totalCount })}</AppText>
        )}
      </Row>
      <ProgressBar label={label} fraction={totalCount > 0 ? doneCount / totalCount : 0} />
      <AppText variant="meta" color="secondary">
        {t('backup.keepOpen')}
      </AppText>
      <Button variant="text" label={t('backup.stop')} isLoading={isStopping} onPress={stopTask} />
    </Card>
  );
};

export default TaskProgressCard;
