import { ScrollView, StyleSheet, View } from 'react-native';

import { COLUMN, SPACING } from '../../theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import ScreenFrame from './ScreenFrame';

/** A scrolling screen. `band` spans the full width above the content column. */
const Screen = ({ band, footer, floatingAction, scrollRef, scrollViewProps, children }) => (
  <ScreenFrame footer={footer} floatingAction={floatingAction}>
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...scrollViewProps}>
      {band}
      <View style={[styles.content, floatingAction && styles.clearance]}>{children}</View>
    </ScrollView>
  </ScreenFrame>
);

const styles = StyleSheet.create({
  content: { ...COLUMN, padding: SPACING.page, gap: SPACING.betweenCards },
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

export default Screen;
