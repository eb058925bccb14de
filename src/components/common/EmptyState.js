import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import IconBadge from './IconBadge';

/** Says why there is nothing to show. `action` is an optional `{ label, onPress }`. */
const EmptyState = ({ icon, title, message, action }) => (
  <View style={styles.container}>
    <IconBadge name={icon} size={64} />
    <AppText role="heading" aria-level={2} variant="section" style={styles.text}>
      {title}
    </AppText>
    <AppText color="secondary" style={styles.text}>
      {message}
    </AppText>
    {action && <Button style={styles.action} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 12,
    paddingVertical: 32,
    paddingHorizontal: SPACING.page,
  },
  action: { minWidth: 160, marginTop: SPACING.tight },
  text: { textAlign: 'center', maxWidth: 360 },
});

export default EmptyState;
