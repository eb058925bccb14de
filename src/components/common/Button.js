import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useColors } from '../../theme/themedStyles';
import { CONTROL_HEIGHT, RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  tinted: 'primary',
  text: 'primary',
};

const SMALL_VARIANTS = ['tinted', 'text'];

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={labelColor} />}
      <AppText
        variant={SMALL_VARIANTS.includes(variant) ? 'label' : 'cardTitle'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.inline,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.inline,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.danger },
  tinted: {
    backgroundColor: colors.tint,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    paddingHorizontal: SPACING.inline,
    gap: SPACING.tight,
  },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.tight, gap: SPACING.tight },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export default Button;
