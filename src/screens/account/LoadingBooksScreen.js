import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import SignOutButton from '../../components/account/SignOutButton';
import ErrorState from '../../components/common/ErrorState';
import LoadingState from '../../components/common/LoadingState';
import { useServices } from '../../context/ServicesContext';
import { selectIsOnline, selectSyncErrorCode } from '../../store/syncSlice';
import { createThemedStyles } from '../../theme/themedStyles';

/** Shown until the device has a complete copy of the books, since a part would give wrong totals. */
const LoadingBooksScreen = () => {
  const { t } = useTranslation();
  const { session } = useServices();
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);
  const errorCode = useSelector(selectSyncErrorCode);

  if (!errorCode) return <LoadingState message={t('sync.loadingBooks')} />;
  return (
    <View style={styles.page}>
      <ErrorState
        title={t('sync.loadFailed')}
        error={{ code: isOnline ? errorCode : 'offline' }}
        onRetry={session.openBooks}
      />
      <SignOutButton variant="text" />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));

export default LoadingBooksScreen;
