import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `role` is 'radio', 'checkbox' or, for a chip that only acts, 'button'. */
const Chip = ({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  hasMenu = false,
  ...touchableProps
}) => {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'secondary';
  const iconName = icon ?? (isSelected && !hasMenu ? 'checkmark' : null);

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
    maxWidth: '100%',
    paddingHorizontal: SPACING.card,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));

export default Chip;
