import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollToFieldContext } from '../../context/ScrollToFieldContext';
import { getValidationMessage } from '../../i18n/messages';
import AppText from '../common/AppText';

/**
 * Connects an `Input` component to the form, with its label above and its error or hint below.
 * The input receives `label`, `value`, `onChange`, `onBlur`, `hasError`, `ref` and all other props.
 */
const Field = ({ name, label, hint, Input, ...inputProps }) => {
  const { t } = useTranslation();
  const {
    field: { ref: registerField, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const scrollToField = useContext(ScrollToFieldContext);
  const containerRef = useRef(null);
  const inputRef = useRef(null);

  // The form calls focus() on the first field that has an error.
  useImperativeHandle(registerField, () => ({
    focus: () => {
      inputRef.current?.focus();
      scrollToField(containerRef.current);
    },
  }));

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <Input
        ref={inputRef}
        label={label}
        value={value}
        onChange={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...inputProps}
      />
      {error && (
        <AppText role="alert" variant="meta" color="danger">
          {getValidationMessage(t, error.message)}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="meta" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: 6 } });

export default Field;
