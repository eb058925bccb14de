import { useState } from 'react';

import Chip from './Chip';
import OptionListModal from './OptionListModal';

/** A filter: shows the current option and opens the list. The value null means "all". */
const SelectChip = ({ label, options, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? label;

  return (
    <>
      <Chip
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        hasMenu
        isSelected={value !== null}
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

export default SelectChip;
