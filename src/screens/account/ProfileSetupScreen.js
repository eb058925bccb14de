import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DEFAULT_TAX_RATE, profileSchema } from '../../../domain/schemas/profile';
import ProfileFields from '../../components/account/ProfileFields';
import SignOutButton from '../../components/account/SignOutButton';
import AppText from '../../components/common/AppText';
import FormScreen from '../../components/form/FormScreen';
import { useServices } from '../../context/ServicesContext';
import { useAppForm } from '../../hooks/useAppForm';
import { selectUser } from '../../store/sessionSlice';

const ProfileSetupScreen = () => {
  const { t } = useTranslation();
  const { account } = useServices();
  const user = useSelector(selectUser);
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: { name: user.name ?? '', taxId: '', taxRate: DEFAULT_TAX_RATE },
    onSubmit: account.createProfile,
  });

  return (
    <FormScreen form={form} submitLabel={t('profile.continue')}>
      <AppText color="secondary">{t('profile.setupIntro')}</AppText>
      <ProfileFields />
      <SignOutButton variant="text" />
    </FormScreen>
  );
};

export default ProfileSetupScreen;
