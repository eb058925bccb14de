import Chip from './Chip';
import OptionPicker from './OptionPicker';

/** A filter: shows the current option and opens the list. The value null means "all". */
const SelectChip = ({ label, value, ...listProps }) => (
  <OptionPicker
    title={label}
    value={value}
    {...listProps}
    renderButton={({ valueLabel = label, onPress }) => (
      <Chip
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        hasMenu
        isSelected={value !== null}
        onPress={onPress}
      />
    )}
  />
);

export default SelectChip;
