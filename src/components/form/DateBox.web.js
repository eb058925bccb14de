import { StyleSheet } from 'react-native';

import { MAX_YEAR } from '../../../domain/days';
import { useIsDarkMode } from '../../theme/themedStyles';
import { useControlStyles } from './controlStyles';

// The browser reports a half-typed date as empty, which an optional field would accept.
const INCOMPLETE_DATE = 'incomplete';

const DateBox = ({ ref, label, value, onChange, hasError }) => {
  const styles = useControlStyles();
  const colorScheme = useIsDarkMode() ? 'dark' : 'light';
  const { paddingHorizontal, ...boxStyle } = StyleSheet.flatten([
    styles.box,
    styles.text,
    hasError && styles.invalid,
  ]);

  const reportValue = ({ target }) => {
    const newValue = target.validity.badInput ? INCOMPLETE_DATE : target.value;
    if (newValue !== (value ?? '')) onChange(newValue);
  };

  return (
    <input
      ref={ref}
      type="date"
      max={`${MAX_YEAR}-12-31`}
      aria-label={label}
      aria-invalid={hasError}
      value={!value || value === INCOMPLETE_DATE ? '' : value}
      onChange={reportValue}
      onBlur={reportValue}
      style={{
        ...boxStyle,
        paddingInline: paddingHorizontal,
        boxSizing: 'border-box',
        width: '100%',
        fontFamily: 'Roboto, system-ui, sans-serif',
        colorScheme,
      }}
    />
  );
};

export default DateBox;
