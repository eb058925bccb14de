import { ScrollView, StyleSheet } from 'react-native';

import { COLUMN, SPACING } from '../../theme/tokens';
import ModalScreen from './ModalScreen';
import OptionGroup from './OptionGroup';

/** One choice among many `{ value, label, description? }` options. */
const OptionListModal = ({ title, options, value, onChange, onClose }) => {
  const selectValue = (newValue) => {
    onClose();
    onChange(newValue);
  };

  return (
    <ModalScreen title={title} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <OptionGroup
          label={title}
          options={options}
          value={value}
          onChange={selectValue}
          style={styles.list}
        />
      </ScrollView>
    </ModalScreen>
  );
};

const styles = StyleSheet.create({
  list: { ...COLUMN, padding: SPACING.page },
});

export default OptionListModal;
