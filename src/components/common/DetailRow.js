import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

/** A label and its value, inside a card. */
const DetailRow = ({ label, value, onPress, testID }) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress && (() => onPress())} style={styles.container}>
      <Row isSpread style={styles.texts}>
        <AppText color="secondary" style={styles.text}>
          {label}
        </AppText>
        <AppText variant="amount" testID={testID} style={styles.text}>
          {value}
        </AppText>
      </Row>
      {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  texts: { flex: 1 },
  text: { flexShrink: 1, maxWidth: '100%' },
});

export default DetailRow;
