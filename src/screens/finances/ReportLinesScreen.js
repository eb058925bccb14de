import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { sumAmounts } from '../../../domain/money';
import { filterLines } from '../../../domain/report/filterLines';
import { listYearLines } from '../../../domain/report/yearLines';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import Figure from '../../components/common/Figure';
import ListRow from '../../components/common/ListRow';
import ListScreen from '../../components/common/ListScreen';
import { ICON_BY_CATEGORY } from '../../components/records/categoryIcons';
import { useBooks, useRecord } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
import { openRecord } from '../../navigation/recordLinks';
import { selectAttachmentOwnerIds } from '../../store/booksSelectors';

const LINE_KINDS = {
  income: { textKey: 'figures.income', icon: 'trending-up-outline' },
  expense: { textKey: 'figures.expenses' },
  depreciation: { textKey: 'figures.depreciation', icon: 'cube-outline' },
};

const getTextKey = ({ kind, category }) =>
  category ? `categories.${category}` : (LINE_KINDS[kind]?.textKey ?? 'figures.net');

/** The rows behind a total. With no `kind` and no `category`, the total is the net result. */
const ReportLinesScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatMonth } = useFormat();
  const books = useBooks();
  const house = useRecord('houses', params.houseId);
  const attachmentOwnerIds = useSelector(selectAttachmentOwnerIds);
  const lines = useMemo(
    () => filterLines(listYearLines(books, params), params, attachmentOwnerIds),
    [books, params, attachmentOwnerIds],
  );
  const isNetResult = !params.kind && !params.category;
  const getAmount = (line) => (isNetResult && line.kind !== 'income' ? -line.amount : line.amount);
  const period = params.month ? formatMonth(params.month) : params.year;
  const labelParts = [
    t(getTextKey(params)),
    params.letting &&
      t(params.letting === 'short' ? 'explanation.shortLetting' : 'explanation.longLetting'),
    params.receipt === 'missing' && t('expenses.noReceipt'),
    period,
    house?.name,
  ];

  const openLine = ({ collection, recordId }) => {
    const record = books[collection]?.find(({ id }) => id === recordId);
    // The declining balance pool has no record of its own, so its line refers to the house.
    if (collection === 'houses') {
      navigation.navigate('HouseDetail', { houseId: recordId, screen: 'Depreciation' });
    } else if (record) {
      openRecord(navigation, collection, record);
    }
  };

  const renderLine = (line) => (
    <ListRow
      icon={ICON_BY_CATEGORY[line.category] ?? LINE_KINDS[line.kind].icon}
      title={line.label}
      subtitle={`${formatDay(line.date)} · ${t(getTextKey(line))}`}
      value={formatMoney(getAmount(line))}
      onPress={() => openLine(line)}
    />
  );

  const header = (
    <Card>
      <Figure
        variant="figure"
        label={labelParts.filter(Boolean).join(' · ')}
        amount={sumAmounts(lines, getAmount)}
        testID="lines-total"
      />
    </Card>
  );

  return (
    <ListScreen
      items={lines}
      getKey={(line) => `${line.recordId}/${line.date}`}
      renderItem={renderLine}
      header={header}
      emptyState={
        <EmptyState
          icon="receipt-outline"
          title={t('finances.noRowsTitle')}
          message={t('finances.noRowsMessage')}
        />
      }
    />
  );
};

export default ReportLinesScreen;
