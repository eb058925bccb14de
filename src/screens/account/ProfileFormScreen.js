import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { profileSchema } from '../../../domain/schemas/profile';
import ProfileFields from '../../components/account/ProfileFields';
import FormScreen from '../../components/form/FormScreen';
import { useServices } from '../../context/ServicesContext';
import { useEditorForm } from '../../hooks/useEditorForm';
import { selectProfile } from '../../store/booksSelectors';

const ProfileFormScreen = () => {
  const { t } = useTranslation();
  const { account } = useServices();
  const profile = useSelector(selectProfile);
  const form = useEditorForm({
    schema: profileSchema,
    defaultValues: { taxId: '', ...profile },
    isStoredRecord: true,
    onSave: account.updateProfile,
  });

  return (
    <FormScreen form={form} submitLabel={t('common.save')}>
      <ProfileFields />
    </FormScreen>
  );
};

export default ProfileFormScreen;
