import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/themedStyles';
import { COLUMN, SPACING } from '../../theme/tokens';
import SyncBar from '../sync/SyncBar';
import FloatingButton from './FloatingButton';

/** Keeps a screen's content and footer clear of the keyboard and the home bar. */
const ScreenFrame = ({ footer, floatingAction, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so it may cover the inset too.
      keyboardVerticalOffset={headerHeight - bottomInset}
      style={styles.page}
    >
      <View style={styles.page}>
        {children}
        {floatingAction && <FloatingButton {...floatingAction} />}
      </View>
      <SyncBar />
      <View style={[footer && styles.footerBar, { paddingBottom: bottomInset }]}>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footer: {
    ...COLUMN,
    gap: SPACING.inline,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.betweenCards,
  },
}));

export default ScreenFrame;
