import { useTranslation } from 'react-i18next';

import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../utils/toast';

const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { account, server } = useServices();
  const { confirm } = useDialog();

  const deletion = useAction(async () => {
    server.assertOnline();
    const isConfirmed = await confirm({
      title: t('deleteAccount.confirmTitle'),
      message: t('deleteAccount.confirmMessage'),
      label: t('deleteAccount.confirm'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    await account.deleteAccount();
    showToast(t('deleteAccount.done'));
  });

  return (
    <Screen>
      <Banner tone="warning" message={t('deleteAccount.warning')} />
      <AppText color="secondary">{t('deleteAccount.advice')}</AppText>
      <Button
        icon="archive-outline"
        label={t('backup.saveFirst')}
        disabled={deletion.isRunning}
        onPress={() => navigation.navigate('Backup')}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('deleteAccount.title')}
        isLoading={deletion.isRunning}
        onPress={deletion.run}
      />
    </Screen>
  );
};

export default DeleteAccountScreen;
