import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import AppText from './AppText';

/** `tone` is 'success', 'warning', 'error' or 'neutral'. */
const Pill = ({ label, tone = 'neutral' }) => {
  const { fill, text } = useColors().pills[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <AppText variant="caption" style={{ color: text }}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.inline,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});

export default Pill;
