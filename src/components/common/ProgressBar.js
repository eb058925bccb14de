import { View } from 'react-native';

import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS } from '../../theme/tokens';

const ProgressBar = ({ fraction, label }) => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));

export default ProgressBar;
