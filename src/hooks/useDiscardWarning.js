import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../context/DialogContext';
import { useUnloadWarning } from './useUnloadWarning';

/**
 * While `hasChanges`, asks before the screen or the page closes, unless `isClosingRef` is set.
 * Returns `confirmDiscard()`, which asks the same question for an action inside the screen.
 * The optional `dialogTexts` replace the question's default texts.
 */
export const useDiscardWarning = (hasChanges, isClosingRef, dialogTexts) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialog();

  const confirmDiscard = async () =>
    !hasChanges ||
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      label: t('common.discard'),
      variant: 'danger',
      cancelLabel: t('common.keepEditing'),
      ...dialogTexts,
    });

  useUnloadWarning(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isClosingRef?.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return confirmDiscard;
};
