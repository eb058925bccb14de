import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/tokens';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Row from './Row';

/** A record or a link in a list. `value` stands at the right; `children` are pills. */
const ListRow = ({ icon, title, subtitle, value, onPress, style, children }) => (
  <Card onPress={onPress && (() => onPress())} style={[styles.row, style]}>
    {icon && <IconBadge name={icon} />}
    <View style={styles.content}>
      <Row isSpread>
        <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {Boolean(value) && <AppText variant="amount">{value}</AppText>}
      </Row>
      <Row style={styles.details}>
        {Boolean(subtitle) && (
          <AppText variant="meta" color="secondary" style={styles.text}>
            {subtitle}
          </AppText>
        )}
        {children}
      </Row>
    </View>
    {onPress && !value && <Icon name="chevron-forward" size={18} color="muted" />}
  </Card>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.row,
  },
  content: { flex: 1, gap: 2 },
  // The title wraps first, and only a very long value moves to its own line.
  title: { flex: 1, minWidth: '52%' },
  details: { rowGap: 4 },
  text: { flexShrink: 1, maxWidth: '100%' },
});

export default ListRow;
