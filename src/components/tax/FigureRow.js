import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/themedStyles';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

/** A line of a calculation, inside a FigureCard. `children` stand to the right of the value. */
const FigureRow = ({ label, caption, value, isTotal = false, onPress, testID, children }) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress && (() => onPress())} style={styles.row}>
      <Row style={styles.content}>
        <View style={styles.texts}>
          <AppText variant={isTotal ? 'label' : 'body'}>{label}</AppText>
          {Boolean(caption) && (
            <AppText variant="meta" color="muted">
              {caption}
            </AppText>
          )}
        </View>
        <AppText
          variant="amount"
          color={isTotal ? 'primary' : 'ink'}
          testID={testID}
          style={styles.value}
        >
          {value}
        </AppText>
      </Row>
      {children}
    </Container>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  content: { flex: 1, justifyContent: 'flex-end', rowGap: 2, paddingVertical: SPACING.inline },
  // A value wider than the rest of the row wraps below the label.
  texts: { flexGrow: 1, flexBasis: '50%' },
  value: { maxWidth: '100%', textAlign: 'right' },
}));

export default FigureRow;
