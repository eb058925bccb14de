import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A radio button or a checkbox whose label is too long for a chip. */
const OptionRow = ({ role = 'radio', label, description, isSelected, onPress, disabled }) => (
  <Card
    role={role}
    aria-checked={isSelected}
    disabled={disabled}
    onPress={() => onPress()}
    style={styles.row}
  >
    <Icon
      name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
      size={22}
      color={isSelected ? 'primary' : 'muted'}
    />
    <View style={styles.texts}>
      <AppText variant="label">{label}</AppText>
      {Boolean(description) && (
        <AppText variant="meta" color="secondary">
          {description}
        </AppText>
      )}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});

export default OptionRow;
