import { useState } from 'react';

import OptionListModal from './OptionListModal';

/** `renderButton({ valueLabel, onPress })` returns the control that opens the OptionListModal. */
const OptionPicker = ({ renderButton, ...listProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = listProps.options.find(({ value }) => value === listProps.value)?.label;

  return (
    <>
      {renderButton({ valueLabel, onPress: () => setIsOpen(true) })}
      {isOpen && <OptionListModal {...listProps} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default OptionPicker;
