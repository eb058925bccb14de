import { useState } from 'react';

import TextBox from './TextBox';

/**
 * Edits a number as text. The value is the parsed number or, while `parseText` returns undefined,
 * the text itself, so that validation can report it. On blur the box shows what was understood.
 */
const ParsedTextBox = ({ value, onChange, onBlur, parseText, formatValue, ...textBoxProps }) => {
  const [typed, setTyped] = useState(null);

  const handleChange = (text) => {
    const parsedValue = parseText(text) ?? text;
    setTyped({ text, value: parsedValue });
    onChange(parsedValue);
  };

  const handleBlur = () => {
    setTyped(null);
    onBlur?.();
  };

  const formattedValue = typeof value === 'number' ? formatValue(value) : value;
  const text = typed && typed.value === value ? typed.text : formattedValue;
  return (
    <TextBox
      inputMode="decimal"
      value={text}
      onChange={handleChange}
      onBlur={handleBlur}
      {...textBoxProps}
    />
  );
};

export default ParsedTextBox;
