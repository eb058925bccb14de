import { createThemedStyles } from '../../theme/themedStyles';
import { CONTROL_HEIGHT, RADIUS, SPACING, TYPOGRAPHY } from '../../theme/tokens';

export const useControlStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 12,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    outlineColor: colors.primary,
  },
  text: { ...TYPOGRAPHY.field, color: colors.ink },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.inline },
  pickerText: { flex: 1 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
