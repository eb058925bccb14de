import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { COLUMN, RAISED, SPACING } from '../../theme/tokens';
import Banner from './Banner';

// Leaves the header's buttons uncovered on both sides.
const HEADER_BUTTON_WIDTH = 56;

const renderToast = ({ type, text1, isVisible }) => (
  <View aria-live="polite" style={styles.container}>
    {isVisible && <Banner tone={type} message={text1} style={RAISED} />}
  </View>
);

const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

const AppToast = () => {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.tight} />;
};

const styles = StyleSheet.create({
  container: { ...COLUMN, paddingHorizontal: HEADER_BUTTON_WIDTH, pointerEvents: 'none' },
});

export default AppToast;
