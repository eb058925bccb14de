import { useState } from 'react';

import OptionListModal from '../common/OptionListModal';
import PickerButton from './PickerButton';

const SelectBox = ({ label, options, value, onChange, hasError }) => {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <PickerButton
        label={label}
        valueLabel={valueLabel}
        icon="chevron-down"
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionListModal
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SelectBox;
