import { ScrollView, StyleSheet } from 'react-native';

/** One line of chips that scrolls sideways. */
const ChipScroller = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({ chips: { gap: 6 } });

export default ChipScroller;
