import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../utils/toast';
import Button from '../common/Button';

const CancelSigningButton = ({ contract }) => {
  const { t } = useTranslation();
  const { server, signing } = useServices();
  const { confirm } = useDialog();

  const cancellation = useAction(async () => {
    server.assertOnline();
    const isConfirmed = await confirm({
      title: t('signing.cancelTitle'),
      message: t('signing.cancelMessage'),
      label: t('signing.cancelConfirm'),
      cancelLabel: t('signing.cancelDismiss'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    await signing.cancelSigning(contract.id);
    showToast(t('signing.cancelled'));
  });

  return (
    <Button
      variant="danger"
      icon="close-circle-outline"
      label={t('common.cancel')}
      isLoading={cancellation.isRunning}
      onPress={cancellation.run}
    />
  );
};

export default CancelSigningButton;
