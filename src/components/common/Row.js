import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';

/** Lays children out side by side, and wraps them when the screen or the text size demands it. */
const Row = ({ isSpread = false, style, ...viewProps }) => (
  <View style={[styles.row, isSpread && styles.spread, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.inline },
  spread: { justifyContent: 'space-between', rowGap: 0 },
});

export default Row;
