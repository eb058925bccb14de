import { useState } from 'react';
import { TextInput } from 'react-native';

import { useColors } from '../../theme/themedStyles';
import { useControlStyles } from './controlStyles';

const TextBox = ({
  label,
  value,
  onChange,
  onBlur,
  hasError,
  Component = TextInput,
  ...textInputProps
}) => {
  const colors = useColors();
  const styles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <Component
      aria-label={label}
      aria-invalid={hasError}
      value={value ?? ''}
      onChangeText={(text) => onChange(text)}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      placeholderTextColor={colors.muted}
      style={[
        styles.box,
        styles.text,
        textInputProps.multiline && styles.multiline,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
      {...textInputProps}
    />
  );
};

export default TextBox;
