import { useTranslation } from 'react-i18next';

import { createReminder } from '../../../domain/documents/letters/createReminder';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../utils/toast';
import Chip from '../common/Chip';

const ReminderChip = ({ tenancy }) => {
  const { t } = useTranslation();
  const { tenancies } = useServices();
  const { confirm } = useDialog();

  const share = useAction(async () => {
    const message = createReminder(tenancy);
    const question = { title: t('payments.reminderTitle'), message, label: t('common.share') };
    if (!(await confirm(question))) return;
    const outcome = await tenancies.shareReminder(message);
    if (outcome === 'copied') showToast(t('payments.reminderCopied'), 'info');
  });

  return <Chip icon="chatbubble-outline" label={t('payments.sendReminder')} onPress={share.run} />;
};

export default ReminderChip;
