import { StyleSheet, View } from 'react-native';

import { COLUMN, RADIUS, RAISED, SPACING } from '../../theme/tokens';
import Button from './Button';

/** The bottom padding that keeps scrolled content clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

const FloatingButton = ({ label, onPress }) => (
  <View style={styles.anchor}>
    <Button label={label} icon="add" onPress={onPress} style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  anchor: {
    ...COLUMN,
    position: 'absolute',
    bottom: 0,
    padding: SPACING.page,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: { ...RAISED, borderRadius: RADIUS.pill, paddingHorizontal: 20 },
});

export default FloatingButton;
