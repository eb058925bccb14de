import { ScrollView, StyleSheet, View } from 'react-native';

import { COLUMN, SPACING } from '../../theme/tokens';
import ModalScreen from './ModalScreen';
import OptionRow from './OptionRow';

/** One choice among many `{ value, label, description? }` options. */
const OptionListModal = ({ title, options, value, onChange, onClose }) => {
  const selectOption = (option) => {
    onClose();
    onChange(option.value);
  };

  return (
    <ModalScreen title={title} onClose={onClose}>
      <ScrollView>
        <View role="radiogroup" aria-label={title} style={styles.list}>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              label={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </ScrollView>
    </ModalScreen>
  );
};

const styles = StyleSheet.create({
  list: { ...COLUMN, padding: SPACING.page, gap: SPACING.inline },
});

export default OptionListModal;
