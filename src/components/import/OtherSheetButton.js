import { useState } from 'react';

import Button from '../common/Button';
import OptionListModal from '../common/OptionListModal';

const OtherSheetButton = ({ label, variant, sheetNames, onSelect }) => {
  const [isOpen, setIsOpen] = useState(false);
  if (sheetNames.length === 0) return null;

  return (
    <>
      <Button variant={variant} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionListModal
          title={label}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          onChange={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default OtherSheetButton;
