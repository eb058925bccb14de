import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/themedStyles';
import { COLUMN, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import AppText from './AppText';
import AppToast from './AppToast';
import IconButton from './IconButton';

/** Covers the whole screen for as long as it is mounted. */
const ModalScreen = ({ title, onClose, headerAction, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Modal aria-label={title} animationType="fade" onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.page}>
          <View style={styles.header}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <AppText role="heading" variant="section" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            <View style={styles.action}>{headerAction}</View>
          </View>
          <KeyboardAvoidingView behavior="padding" style={styles.page}>
            {children}
          </KeyboardAvoidingView>
        </SafeAreaView>
        {/* A native modal covers the app's own toast. */}
        <AppToast />
      </SafeAreaProvider>
    </Modal>
  );
};

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { ...COLUMN, flexDirection: 'row', alignItems: 'center', padding: SPACING.inline },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: TOUCH_TARGET },
}));

export default ModalScreen;
