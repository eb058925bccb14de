import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { useColors } from '../../theme/themedStyles';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import AppText from '../common/AppText';

const SwitchRow = ({ label, hint, value, onChange }) => {
  const colors = useColors();

  return (
    <View style={styles.row}>
      {/* The label is part of the touch target; assistive technology uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        <AppText variant="cardTitle">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="meta" color="secondary">
            {hint}
          </AppText>
        )}
      </Pressable>
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={label}
        value={Boolean(value)}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        thumbColor={colors.onBand}
        activeThumbColor={colors.onBand}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.inline },
  texts: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
});

export default SwitchRow;
