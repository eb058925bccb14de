import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const TONE_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

/** A lasting state. `action` is an optional `{ label, onPress, isLoading }`. */
const Banner = ({ tone = 'info', title, message, action, style }) => {
  const { fill, border, text } = useColors().banners[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }, style]}
    >
      <Icon name={TONE_ICONS[tone]} color={text} />
      <View style={styles.content}>
        {Boolean(title) && (
          <AppText variant="label" style={{ color: text }}>
            {title}
          </AppText>
        )}
        <AppText style={{ color: text }}>{message}</AppText>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.inline,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS.banner,
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -SPACING.inline },
});

export default Banner;
