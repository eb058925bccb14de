import { StyleSheet, Text } from 'react-native';

import { useColors } from '../../theme/themedStyles';
import { TYPOGRAPHY } from '../../theme/tokens';

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours. */
const AppText = ({ variant = 'body', color = 'ink', style, ...textProps }) => {
  const colors = useColors();
  return (
    <Text style={[styles.text, styles[variant], { color: colors[color] }, style]} {...textProps} />
  );
};

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // A long word then breaks, and does not widen its row.
  text: { minWidth: 0, maxWidth: '100%' },
});

export default AppText;
