import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ignoreSecondTap } from '../utils/ignoreSecondTap';
import { showToast } from '../utils/toast';
import { useAppForm } from './useAppForm';
import { useDiscardWarning } from './useDiscardWarning';

/**
 * useAppForm for a screen that closes after saving, and asks before it discards changes.
 * `onSave` may return a function that navigates; the default is to go back. If it returns false,
 * nothing was saved and the screen stays open.
 */
export const useEditorForm = ({
  schema,
  defaultValues,
  isStoredRecord,
  onSave,
  hasOtherChanges = false,
  successMessage,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  /** Leaves the screen without asking. */
  const close = (navigate = navigation.goBack) => {
    isClosingRef.current = true;
    ignoreSecondTap();
    navigate();
  };

  const form = useAppForm({
    schema,
    defaultValues,
    isStoredRecord,
    onSubmit: async (...saveArguments) => {
      // The button can still be tapped while the screen slides away.
      if (isClosingRef.current) return;
      const navigate = await onSave(...saveArguments);
      if (navigate === false) return;
      showToast(successMessage ?? t('common.saved'));
      close(navigate);
    },
  });

  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0 || hasOtherChanges;
  useDiscardWarning(hasChanges, isClosingRef);

  return { ...form, hasChanges, close };
};
