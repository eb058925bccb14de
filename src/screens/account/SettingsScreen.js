import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import LanguageChips from '../../components/account/LanguageChips';
import SignOutButton from '../../components/account/SignOutButton';
import Button from '../../components/common/Button';
import ListGroup from '../../components/common/ListGroup';
import Screen from '../../components/common/Screen';
import SectionTitle from '../../components/common/SectionTitle';
import { useFormat } from '../../hooks/useFormat';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { selectProfile } from '../../store/booksSelectors';
import { selectUser } from '../../store/sessionSlice';

const maskTaxId = (taxId) => `${taxId.slice(0, 6)} •••••`;

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatRate } = useFormat();
  const { name, taxId, taxRate } = useSelector(selectProfile);
  const { email } = useSelector(selectUser);
  const syncSummary = useSyncSummary();
  const editProfile = () => navigation.navigate('ProfileForm');

  const profileRows = [
    { icon: 'person-outline', title: name, subtitle: email, onPress: editProfile },
    {
      icon: 'id-card-outline',
      title: t('profile.taxId'),
      subtitle: taxId ? maskTaxId(taxId) : t('profile.notSet'),
      onPress: editProfile,
    },
    {
      icon: 'calculator-outline',
      title: t('profile.taxRate'),
      subtitle: formatRate(taxRate),
      onPress: editProfile,
    },
    { icon: 'cash-outline', title: t('settings.currency'), subtitle: t('settings.currencyName') },
  ];
  const dataRows = [
    {
      icon: 'enter-outline',
      title: t('import.link'),
      subtitle: t('import.linkHint'),
      onPress: () => navigation.navigate('Import'),
    },
    {
      icon: 'cloud-done-outline',
      title: t('sync.title'),
      subtitle: syncSummary?.text ?? t('sync.doneTitle'),
      onPress: () => navigation.navigate('SyncStatus'),
    },
    {
      icon: 'archive-outline',
      title: t('backup.title'),
      subtitle: t('backup.subtitle'),
      onPress: () => navigation.navigate('Backup'),
    },
    {
      icon: 'refresh-outline',
      title: t('restore.title'),
      subtitle: t('restore.subtitle'),
      onPress: () => navigation.navigate('Restore'),
    },
  ];

  return (
    <Screen>
      <ListGroup rows={profileRows} />

      <SectionTitle title={t('settings.language')} />
      <LanguageChips />

      <SectionTitle title={t('settings.data')} />
      <ListGroup rows={dataRows} />

      <SectionTitle title={t('settings.account')} />
      <SignOutButton />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
};

export default SettingsScreen;
