import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { selectFailedEntries, selectPendingCount } from '../../store/syncSlice';
import Button from '../common/Button';

const selectHasUnsyncedEntries = (state) =>
  selectPendingCount(state) + selectFailedEntries(state).length > 0;

const SignOutButton = ({ variant = 'secondary' }) => {
  const { t } = useTranslation();
  const { account } = useServices();
  const { confirm } = useDialog();
  const hasUnsyncedEntries = useSelector(selectHasUnsyncedEntries);
  const label = t('settings.signOut');

  const signOut = useAction(async () => {
    const question = {
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      label,
      variant: 'danger',
    };
    if (!hasUnsyncedEntries || (await confirm(question))) await account.signOut();
  });

  return <Button variant={variant} icon="log-out-outline" label={label} onPress={signOut.run} />;
};

export default SignOutButton;
