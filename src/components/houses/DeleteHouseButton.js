import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../utils/toast';
import Button from '../common/Button';

const DeleteHouseButton = ({ house, form }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { houses, server } = useServices();
  const { choose } = useDialog();

  const deletion = useAction(async () => {
    server.assertOnline();
    const choice = await choose({
      title: t('houses.deleteTitle', { name: house.name }),
      message: t('houses.deleteMessage'),
      options: [
        { value: 'backup', label: t('backup.saveFirst') },
        { value: 'delete', label: t('common.delete'), variant: 'danger' },
      ],
    });
    if (choice === 'backup') navigation.navigate('Backup');
    if (choice !== 'delete') return;
    await houses.deleteHouse(house.id);
    showToast(t('common.deleted'));
    form.close(() => navigation.popToTop());
  });

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('houses.delete')}
      isLoading={deletion.isRunning}
      onPress={deletion.run}
    />
  );
};

export default DeleteHouseButton;
