import { View } from 'react-native';

import { createThemedStyles } from '../../theme/themedStyles';
import { COLUMN, SPACING } from '../../theme/tokens';
import BandStatusBar from './BandStatusBar';

const OVERLAP = 64;
// iOS shows the area above the content when the user pulls it down.
const OVERSCROLL_HEIGHT = 600;

/** The blue band at the top of a screen. The first card below it overlaps its lower edge. */
const Band = ({ children }) => {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <BandStatusBar />
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  band: {
    backgroundColor: colors.band,
    paddingTop: OVERSCROLL_HEIGHT,
    marginTop: -OVERSCROLL_HEIGHT,
    paddingBottom: OVERLAP,
    marginBottom: -OVERLAP,
  },
  content: { ...COLUMN, paddingHorizontal: SPACING.page },
}));

export default Band;
