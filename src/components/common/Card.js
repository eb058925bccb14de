import { View } from 'react-native';

import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import Touchable from './Touchable';

const Card = ({ style, ...containerProps }) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
};

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.inline,
    padding: SPACING.card,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
}));

export default Card;
