import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';

/** A titled list of FigureRows. */
const FigureCard = ({ title, subtitle, children }) => (
  <Card role="group" aria-label={title} style={styles.card}>
    <View style={styles.header}>
      <AppText variant="cardTitle">{title}</AppText>
      {Boolean(subtitle) && (
        <AppText variant="meta" color="secondary">
          {subtitle}
        </AppText>
      )}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.tight },
  header: { paddingBottom: SPACING.betweenCards },
});

export default FigureCard;
