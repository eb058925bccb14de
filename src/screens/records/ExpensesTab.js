import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { filterExpenses } from '../../../domain/expenses/filterExpenses';
import { sumAmounts } from '../../../domain/money';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import NoMatchesState from '../../components/common/NoMatchesState';
import Row from '../../components/common/Row';
import HouseRecordList from '../../components/houses/HouseRecordList';
import ExpenseFilters from '../../components/records/ExpenseFilters';
import ExpenseRow from '../../components/records/ExpenseRow';
import { useHouseRecords } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
import { selectAttachmentOwnerIds } from '../../store/booksSelectors';

const NO_FILTERS = { query: '', year: null, category: null, isMissingReceipt: false };

const ExpensesTab = ({ navigation, houseId }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const expenses = useHouseRecords('expenses', houseId, 'date');
  const ruleCount = useHouseRecords('recurringRules', houseId, 'startDate').length;
  const attachmentOwnerIds = useSelector(selectAttachmentOwnerIds);
  const [filters, setFilters] = useState(NO_FILTERS);

  const matches = useMemo(() => {
    const categoryLabels = t('categories', { returnObjects: true });
    return filterExpenses(expenses, filters, { categoryLabels, attachmentOwnerIds });
  }, [expenses, filters, attachmentOwnerIds, t]);

  const emptyState =
    expenses.length === 0 ? (
      <EmptyState
        icon="receipt-outline"
        title={t('expenses.emptyTitle')}
        message={t('expenses.emptyMessage')}
        action={{
          label: t('import.link'),
          variant: 'secondary',
          onPress: () => navigation.navigate('Import', { houseId }),
        }}
      />
    ) : (
      <NoMatchesState
        title={t('expenses.noMatchTitle')}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
    );

  return (
    <HouseRecordList
      houseId={houseId}
      items={matches}
      renderItem={(expense) => (
        <ExpenseRow expense={expense} hasReceipt={attachmentOwnerIds.has(expense.id)} />
      )}
      emptyState={emptyState}
      floatingAction={{
        label: t('expenses.add'),
        onPress: () => navigation.navigate('ExpenseForm', { houseId }),
      }}
    >
      {expenses.length > 0 && <ExpenseFilters filters={filters} onChange={setFilters} />}
      {expenses.length + ruleCount > 0 && (
        <Row isSpread>
          <AppText variant="meta" color="secondary" testID="expense-summary">
            {t('expenses.summary', {
              count: matches.length,
              total: formatMoney(sumAmounts(matches)),
            })}
          </AppText>
          {ruleCount > 0 && (
            <Button
              variant="text"
              icon="repeat"
              label={t('recurring.link', { count: ruleCount })}
              onPress={() => navigation.navigate('RecurringRules', { houseId })}
            />
          )}
        </Row>
      )}
    </HouseRecordList>
  );
};

export default ExpensesTab;
