import OptionPicker from '../common/OptionPicker';
import PickerButton from './PickerButton';

const SelectBox = ({ label, options, value, onChange, hasError }) => (
  <OptionPicker
    title={label}
    options={options}
    value={value}
    onChange={onChange}
    renderButton={(buttonProps) => (
      <PickerButton label={label} icon="chevron-down" hasError={hasError} {...buttonProps} />
    )}
  />
);

export default SelectBox;
