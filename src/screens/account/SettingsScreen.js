import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import LanguageChips from '../../components/account/LanguageChips';
import SignOutButton from '../../components/account/SignOutButton';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import DetailRow from '../../components/common/DetailRow';
import ListRow from '../../components/common/ListRow';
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

  return (
    <Screen>
      <ListRow icon="person-outline" title={name} subtitle={email} onPress={editProfile} />
      <Card>
        <DetailRow
          label={t('profile.taxId')}
          value={taxId ? maskTaxId(taxId) : t('profile.notSet')}
          onPress={editProfile}
        />
        <DetailRow label={t('profile.taxRate')} value={formatRate(taxRate)} onPress={editProfile} />
      </Card>
      <Card>
        <DetailRow label={t('settings.currency')} value={t('settings.currencyName')} />
      </Card>

      <SectionTitle title={t('settings.language')} />
      <LanguageChips />

      <SectionTitle title={t('settings.data')} />
      <ListRow
        icon="enter-outline"
        title={t('import.link')}
        subtitle={t('import.linkHint')}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="cloud-done-outline"
        title={t('sync.title')}
        subtitle={syncSummary?.text ?? t('sync.doneTitle')}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <ListRow
        icon="archive-outline"
        title={t('backup.title')}
        subtitle={t('backup.subtitle')}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="refresh-outline"
        title={t('restore.title')}
        subtitle={t('restore.subtitle')}
        onPress={() => navigation.navigate('Restore')}
      />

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
