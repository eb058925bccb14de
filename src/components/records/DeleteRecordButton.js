import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { selectAttachmentsOf } from '../../store/booksSelectors';
import { showToast } from '../../utils/toast';
import Button from '../common/Button';

/**
 * Asks, deletes `record` with its attachments, and closes `form`, which is from useEditorForm.
 * `message` replaces the default warning, and `onDelete` the default deletion.
 */
const DeleteRecordButton = ({ collection, record, name, label, form, message, onDelete }) => {
  const { t } = useTranslation();
  const { records } = useServices();
  const { confirm } = useDialog();
  const attachmentCount = useSelector((state) => selectAttachmentsOf(state, record.id).length);

  const deletion = useAction(async () => {
    const filesNote =
      attachmentCount > 0 ? `${t('records.deleteFiles', { count: attachmentCount })} ` : '';
    const isConfirmed = await confirm({
      title: t('records.deleteTitle', { name }),
      message: filesNote + (message ?? t('records.deleteMessage')),
      label: t('common.delete'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    await (onDelete ? onDelete() : records.deleteRecord(collection, record));
    showToast(t('common.deleted'));
    form.close();
  });

  return <Button variant="danger" icon="trash-outline" label={label} onPress={deletion.run} />;
};

export default DeleteRecordButton;
