import { StyleSheet, Text } from 'react-native';

import { useColors } from '../../theme/themedStyles';
import { TYPOGRAPHY } from '../../theme/tokens';

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours. */
const AppText = ({ variant = 'body', color = 'ink', style, ...textProps }) => {
  const colors = useColors();
  return <Text style={[styles[variant], { color: colors[color] }, style]} {...textProps} />;
};

const styles = StyleSheet.create(TYPOGRAPHY);

export default AppText;
