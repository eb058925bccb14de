import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';

/** Like Field, for a value that takes effect at once instead of belonging to a form. */
const LabelledInput = ({ Input, hint, ...inputProps }) => (
  <View style={styles.field}>
    <AppText variant="label" color="secondary">
      {inputProps.label}
    </AppText>
    <Input {...inputProps} />
    {Boolean(hint) && (
      <AppText variant="meta" color="secondary">
        {hint}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({ field: { gap: 6 } });

export default LabelledInput;
