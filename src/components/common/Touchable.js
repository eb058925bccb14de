import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../theme/tokens';
import { getKeyboardProps } from './getKeyboardProps';

/** The base of everything that can be tapped: a role, a full touch target and press feedback. */
const Touchable = ({ role = 'button', disabled = false, onPress, style, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={onPress}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...getKeyboardProps({ role, disabled, onPress })}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});

export default Touchable;
