import { StyleSheet, View } from 'react-native';

import EmptyState from '../../components/common/EmptyState';
import { LIGHT_COLORS } from '../../theme/colors';

/** For whoever builds the app, so it is in English only. */
const StartupErrorScreen = ({ error }) => (
  <View style={styles.page}>
    <EmptyState
      icon="construct-outline"
      title="Leiebok is not set up"
      message={`${error.message}. See docs/building.md.`}
    />
  </View>
);

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: LIGHT_COLORS.page },
});

export default StartupErrorScreen;
