import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../common/Button';

/** Opens the letter of the saved `change`, so it is disabled while the form has unsaved edits. */
const ViewLetterButton = ({ change: { id, houseId, contractId } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirtyFields } = useFormState();

  return (
    <Button
      variant="secondary"
      icon="document-text-outline"
      label={t('tenancy.viewLetter')}
      disabled={Object.keys(dirtyFields).length > 0}
      onPress={() => navigation.navigate('TenancyLetter', { houseId, contractId, changeId: id })}
    />
  );
};

export default ViewLetterButton;
