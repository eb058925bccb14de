import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import AppText from './AppText';
import LargeAmount from './LargeAmount';

/** A muted label above an amount. Figures share the width of a Row, and wrap when they are long. */
const Figure = ({ label, amount, variant = 'amount', color = 'ink', testID }) => {
  const { formatMoney } = useFormat();
  return (
    <View style={styles.figure}>
      <AppText variant="meta" color="muted">
        {label}
      </AppText>
      {variant === 'figure' ? (
        <LargeAmount amount={amount} color={color} testID={testID} />
      ) : (
        <AppText variant={variant} color={amount < 0 ? 'danger' : color} testID={testID}>
          {formatMoney(amount)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' } });

export default Figure;
