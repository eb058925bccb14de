import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import OptionRow from './OptionRow';

/** Like ChipGroup, for `{ value, label, description? }` options that are too long for chips. */
const OptionGroup = ({ label, options, value, onChange, style }) => (
  <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
    {options.map((option) => (
      <OptionRow
        key={String(option.value)}
        label={option.label}
        description={option.description}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({ group: { gap: SPACING.inline } });

export default OptionGroup;
