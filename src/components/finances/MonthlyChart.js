import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../theme/themedStyles';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';

const PLOT_HEIGHT = 120;
const MIN_BAR_HEIGHT = 2;

const getCosts = ({ expenses, depreciation }) => expenses + depreciation;

const MonthlyChart = ({ months }) => {
  const { t } = useTranslation();
  const { formatMoney, getMonthName } = useFormat();
  const styles = useStyles();
  const maxAmount = Math.max(...months.flatMap((month) => [month.income, getCosts(month)]));
  const getBarStyle = (amount) => ({
    height: amount > 0 ? Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * PLOT_HEIGHT) : 0,
  });

  return (
    <Card>
      <View accessible role="img" aria-label={t('finances.chartLabel')}>
        <AppText variant="meta" color="muted">
          {formatMoney(maxAmount)}
        </AppText>
        <View style={styles.columns}>
          {months.map((month, index) => (
            <View key={index} style={styles.column}>
              <View style={styles.plot}>
                <View style={[styles.bar, styles.income, getBarStyle(month.income)]} />
                <View style={[styles.bar, styles.costs, getBarStyle(getCosts(month))]} />
              </View>
              <AppText variant="caption" color="muted" style={styles.monthInitial}>
                {getMonthName(index + 1)[0].toUpperCase()}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <Row>
        <View style={[styles.swatch, styles.income]} />
        <AppText variant="meta" color="secondary">
          {t('figures.income')}
        </AppText>
        <View style={[styles.swatch, styles.costs]} />
        <AppText variant="meta" color="secondary">
          {t('finances.costs')}
        </AppText>
      </Row>
    </Card>
  );
};

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1, gap: 4 },
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
    height: PLOT_HEIGHT + 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  bar: { width: '34%', borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  income: { backgroundColor: colors.accent },
  costs: { backgroundColor: colors.chartCosts },
  monthInitial: { textAlign: 'center' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));

export default MonthlyChart;
