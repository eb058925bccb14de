import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import AppText from './AppText';
import Row from './Row';

/** `children` is an optional action at the right. */
const SectionTitle = ({ title, children }) => (
  <Row isSpread style={styles.row}>
    <AppText role="heading" aria-level={2} variant="section" style={styles.title}>
      {title}
    </AppText>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  row: { marginTop: SPACING.inline },
  title: { flexShrink: 1, maxWidth: '100%' },
});

export default SectionTitle;
