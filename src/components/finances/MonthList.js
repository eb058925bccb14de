import { useTranslation } from 'react-i18next';

import { createMonth } from '../../../domain/days';
import { useFormat } from '../../hooks/useFormat';
import { capitalize } from '../../utils/capitalize';
import ListGroup from '../common/ListGroup';

const MonthList = ({ year, months, onOpenLines }) => {
  const { t } = useTranslation();
  const { formatAmount, formatMoney, getMonthName } = useFormat();

  const describeMonth = (totals) =>
    ['income', 'expenses', 'depreciation']
      .filter((figure) => totals[figure] > 0)
      .map((figure) => `${t(`figures.${figure}`)}\u00a0${formatAmount(totals[figure])}`)
      .join(' · ');

  const rows = months.map((totals, index) => ({
    title: capitalize(getMonthName(index + 1)),
    subtitle: describeMonth(totals),
    value: formatMoney(totals.income - totals.expenses - totals.depreciation),
    onPress: () => onOpenLines({ month: createMonth(year, index + 1) }),
  }));
  return <ListGroup rows={rows} />;
};

export default MonthList;
