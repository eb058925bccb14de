import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../utils/toast';
import Button from '../common/Button';

/** Asks, deletes a submission that was filed by hand, and closes its screen. */
const UndoFilingButton = ({ submissionId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tax } = useServices();
  const { confirm } = useDialog();

  const undoing = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('submission.undoTitle'),
      message: t('submission.undoMessage'),
      label: t('common.delete'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    await tax.undoFiledByHand(submissionId);
    showToast(t('common.deleted'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Button
      variant="danger"
      label={t('submission.undo')}
      isLoading={undoing.isRunning}
      onPress={undoing.run}
    />
  );
};

export default UndoFilingButton;
