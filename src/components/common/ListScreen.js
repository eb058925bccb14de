import { FlatList, StyleSheet } from 'react-native';

import { COLUMN, SPACING } from '../../theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import ScreenFrame from './ScreenFrame';

/** A screen that is one virtualised list. Items are keyed by `id` unless `getKey` is given. */
const ListScreen = ({
  items,
  renderItem,
  getKey,
  header,
  emptyState,
  footer,
  floatingAction,
  visibleRowCount = 8,
}) => (
  <ScreenFrame footer={footer} floatingAction={floatingAction}>
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, floatingAction && styles.clearance]}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={visibleRowCount}
      windowSize={5}
    />
  </ScreenFrame>
);

const styles = StyleSheet.create({
  content: { ...COLUMN, padding: SPACING.page, gap: SPACING.inline },
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: SPACING.inline },
});

export default ListScreen;
