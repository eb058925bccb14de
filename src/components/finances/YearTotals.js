import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/tokens';
import Columns from '../common/Columns';
import Pill from '../common/Pill';
import FigureTile from './FigureTile';

const TILES = [
  { figure: 'income', icon: 'trending-up-outline', kind: 'income' },
  { figure: 'expenses', icon: 'receipt-outline', kind: 'expense' },
  { figure: 'depreciation', icon: 'cube-outline', kind: 'depreciation' },
  { figure: 'net', icon: 'wallet-outline' },
  { figure: 'taxDue', icon: 'calculator-outline', color: 'accent' },
];

/** `reportSoFar` is given for the current year only. */
const YearTotals = ({ report, reportSoFar, onOpenLines, onExplainTax }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  return (
    <Columns count={2} gap={SPACING.betweenCards}>
      {TILES.map(({ figure, kind, ...tileProps }) => (
        <FigureTile
          key={figure}
          label={t(`figures.${figure}`)}
          amount={report[figure]}
          amountSoFar={reportSoFar?.[figure]}
          testID={`total-${figure}`}
          onPress={() => (figure === 'taxDue' ? onExplainTax() : onOpenLines({ kind }))}
          {...tileProps}
        >
          {figure === 'taxDue' && report.taxable < 0 && (
            <Pill tone="error" label={`${t('figures.loss')} ${formatMoney(-report.taxable)}`} />
          )}
        </FigureTile>
      ))}
    </Columns>
  );
};

export default YearTotals;
