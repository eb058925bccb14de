import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { CONTROL_HEIGHT, SPACING } from '../../theme/tokens';
import { capitalize } from '../../utils/capitalize';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';

/** The oldest unpaid `month`, if any, with its button. `markPaid` is from useAction. */
const NextRentRow = ({ month, markPaid }) => {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatMonth } = useFormat();

  if (!month) {
    return (
      <View style={styles.row}>
        <Icon name="checkmark-circle-outline" size={24} color="success" />
        <AppText variant="cardTitle" style={styles.texts}>
          {t('payments.nothingOwed')}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="cardTitle">{capitalize(formatMonth(month.month))}</AppText>
        <AppText variant="meta" color="secondary">
          {t('payments.dueOn', {
            amount: formatMoney(month.amount),
            day: formatDay(month.dueDate),
          })}
        </AppText>
      </View>
      <Button
        icon="checkmark"
        label={t('payments.markPaid')}
        isLoading={markPaid.isRunning}
        onPress={() => markPaid.run(month)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.inline,
    minHeight: CONTROL_HEIGHT,
  },
  texts: { flex: 1 },
});

export default NextRentRow;
