import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sumAmounts } from '../../../domain/money';
import { listUnpaidMonths } from '../../../domain/tenancy/ledger';
import { computeExcessWriteOff } from '../../../domain/tenancy/writeOffs';
import { useFormat } from '../../hooks/useFormat';
import { useMarkPaid } from '../../hooks/useMarkPaid';
import { SPACING } from '../../theme/tokens';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Row from '../common/Row';
import LedgerTotals from './LedgerTotals';
import NextRentRow from './NextRentRow';
import ReminderChip from './ReminderChip';

const RentCard = ({ tenancy, onOpen }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { markMonthPaid, markAllPaid, undo, lastPayments } = useMarkPaid(tenancy);
  const { contract, books, ledger } = tenancy;
  // A save removes any excess, but entries from two devices can combine into one.
  const excessWriteOff = computeExcessWriteOff(contract, books);
  const owedMonthCount = ledger.months.filter(({ owed }) => owed > 0).length;

  return (
    <Card style={styles.card}>
      <NextRentRow month={listUnpaidMonths(ledger)[0]} markPaid={markMonthPaid} />
      {lastPayments.length > 0 && (
        <Banner
          tone="success"
          message={t('payments.recorded', { amount: formatMoney(sumAmounts(lastPayments)) })}
          action={{ label: t('payments.undo'), onPress: undo.run }}
        />
      )}
      {ledger.hasPayments ? (
        <LedgerTotals ledger={ledger} />
      ) : (
        <AppText variant="meta" color="secondary">
          {t('payments.untrackedNote')}
        </AppText>
      )}
      {excessWriteOff > 0 && (
        <Banner
          tone="warning"
          message={t('payments.excessWriteOff', { amount: formatMoney(excessWriteOff) })}
        />
      )}
      <Row>
        {owedMonthCount > 1 && (
          <Chip icon="checkmark-done" label={t('payments.allPaid')} onPress={markAllPaid.run} />
        )}
        <Chip icon="add" label={t('payments.add')} onPress={() => onOpen('PaymentForm')} />
        {owedMonthCount > 0 && (
          <>
            <ReminderChip tenancy={tenancy} />
            <Chip
              icon="close-circle-outline"
              label={t('payments.writeOff')}
              onPress={() => onOpen('PaymentForm', { kind: 'write_off' })}
            />
          </>
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: SPACING.card } });

export default RentCard;
