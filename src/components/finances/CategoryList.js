import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS } from '../../theme/tokens';
import Card from '../common/Card';
import DetailRow from '../common/DetailRow';
import SectionTitle from '../common/SectionTitle';

/** `totals` is `[{ category, amount }]` with the largest first. */
const CategoryList = ({ title, totals, onOpenLines }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const styles = useStyles();
  if (totals.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      <Card style={styles.card}>
        {totals.map(({ category, amount }) => (
          <View key={category}>
            <DetailRow
              label={t(`categories.${category}`)}
              value={formatMoney(amount)}
              onPress={() => onOpenLines({ category })}
            />
            <View style={[styles.bar, { width: `${(amount / totals[0].amount) * 100}%` }]} />
          </View>
        ))}
      </Card>
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 4, paddingTop: 4 },
  bar: {
    position: 'absolute',
    bottom: 2,
    height: 5,
    minWidth: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.chartCosts,
    pointerEvents: 'none',
  },
}));

export default CategoryList;
