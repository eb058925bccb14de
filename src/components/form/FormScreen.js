import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ScrollToFieldContext } from '../../context/ScrollToFieldContext';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { SPACING } from '../../theme/tokens';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import Screen from '../common/Screen';

/** Shows a form from useAppForm. With `submitLabel`, the button stays above the keyboard. */
const FormScreen = ({ form, submitLabel, band, children }) => {
  const scrollRef = useRef(null);
  const fieldsRef = useRef(null);
  const scrollViewProps = useFocusedInputScroll(scrollRef);

  const scrollToField = (fieldView) =>
    fieldView?.measureLayout(fieldsRef.current, (x, y) => scrollRef.current?.scrollTo({ y }));

  const footer = submitLabel && (
    <>
      <ErrorBanner error={form.submitError} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollToFieldContext value={scrollToField}>
        <Screen band={band} footer={footer} scrollRef={scrollRef} scrollViewProps={scrollViewProps}>
          <View ref={fieldsRef} collapsable={false} style={styles.fields}>
            {children}
          </View>
        </Screen>
      </ScrollToFieldContext>
    </FormProvider>
  );
};

const styles = StyleSheet.create({ fields: { gap: SPACING.betweenFields } });

export default FormScreen;
