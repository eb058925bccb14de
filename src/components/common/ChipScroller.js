import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';

// The scroll view clips its content, which includes a chip's focus ring.
const FOCUS_RING_WIDTH = 2;

/** One line of chips that scrolls sideways, through the page's margins. */
const ChipScroller = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.page, marginVertical: -FOCUS_RING_WIDTH },
  chips: { gap: 6, paddingHorizontal: SPACING.page, paddingVertical: FOCUS_RING_WIDTH },
});

export default ChipScroller;
