// Finances and the annual statement explain the tax with the same rows. A row is
// `{ key, label, caption?, amount, lineFilters?, isTotal? }`, where `lineFilters` select the year
// lines behind it. `locale` is `{ t, language }`, with the app's translation function.
import { formatAmount, formatMoney, formatPercent } from '../format.js';
import { applyShare } from './houseTax.js';

// 0 − amount, unlike −amount, is never −0.
const negateAmount = (amount) => 0 - amount;

const listOrdinaryRows = ({ ordinary, use }, { t }) => {
  if (!ordinary) return [];
  const rows = [
    {
      key: 'taxedIncome',
      amount: ordinary.income,
      lineFilters: { kind: 'income', letting: use === 'rental' ? undefined : 'long' },
    },
    {
      key: 'deductedExpenses',
      amount: negateAmount(ordinary.expenses),
      lineFilters: { kind: 'expense' },
    },
    {
      key: 'deductedDepreciation',
      amount: negateAmount(ordinary.depreciation),
      lineFilters: { kind: 'depreciation' },
    },
  ];
  return rows
    .filter(({ amount }) => amount !== 0)
    .map((row) => ({ ...row, label: t(`explanation.${row.key}`) }));
};

const createTaxFreeRow = ({ income, reason, limit }, { t, language }) => ({
  key: 'taxFree',
  label: t('explanation.taxFree', { income: formatMoney(income, language) }),
  caption: t(`omissionReasons.${reason}`, { limit: limit && formatMoney(limit, language) }),
  amount: 0,
  lineFilters: { kind: 'income', letting: 'long' },
});

const createStandardRow = ({ standard, use }, locale) => {
  const { t, language } = locale;
  const { income, allowance, excess, percent, result } = standard;
  const row = {
    key: 'standard',
    amount: result,
    lineFilters: { kind: 'income', letting: use === 'own_holiday_home' ? undefined : 'short' },
  };
  if (excess === 0) {
    const taxFree = { income, reason: 'withinAllowance', limit: allowance };
    return { ...createTaxFreeRow(taxFree, locale), ...row };
  }
  const label = t('explanation.standard', {
    percent: formatPercent(percent, language),
    income: formatAmount(income, language),
    allowance: formatAmount(allowance, language),
  });
  const caption = t('explanation.standardCaption', { excess: formatMoney(excess, language) });
  return { ...row, label, caption };
};

const getResultLabel = (amount, t) => t(amount < 0 ? 'explanation.loss' : 'explanation.taxable');

const listResultRows = ({ ordinary, standard, use, sharePercent, taxable }, { t, language }) => {
  // Under any other use, the result is not the sum of the house's lines.
  const lineFilters = use === 'rental' ? {} : undefined;
  const label = getResultLabel(taxable, t);
  const totalRow = { key: 'taxable', label, amount: taxable, isTotal: true };
  if (sharePercent === 100) return [{ ...totalRow, lineFilters }];

  const parts = { ordinaryResult: ordinary?.result, standardExcess: standard?.excess };
  const amount = applyShare(parts, 100);
  const caption = t('explanation.share', { percent: formatPercent(sharePercent, language) });
  return [
    { key: 'wholeHouse', label: t('explanation.wholeHouse'), amount, lineFilters, isTotal: true },
    { ...totalRow, caption },
  ];
};

const listUndeductedRows = ({ ordinary, expenses, depreciation }, { t, language }) => {
  if (ordinary) return [];
  const costs = [
    { key: 'undeductedExpenses', kind: 'expense', cost: expenses },
    { key: 'undeductedDepreciation', kind: 'depreciation', cost: depreciation },
  ];
  return costs
    .filter(({ cost }) => cost > 0)
    .map(({ key, kind, cost }) => ({
      key,
      label: t(`explanation.${key}`, { amount: formatMoney(cost, language) }),
      amount: 0,
      lineFilters: { kind },
    }));
};

export const hasFigures = ({ income, expenses, depreciation }) =>
  [income, expenses, depreciation].some((amount) => amount !== 0);

/** Returns the rows that lead from one house's rent to the owner's taxable amount. */
export const explainHouseTax = (houseReport, locale) => [
  ...listOrdinaryRows(houseReport, locale),
  ...(houseReport.taxFree ? [createTaxFreeRow(houseReport.taxFree, locale)] : []),
  ...(houseReport.standard ? [createStandardRow(houseReport, locale)] : []),
  ...listUndeductedRows(houseReport, locale),
  ...listResultRows(houseReport, locale),
];

/** Returns the row that leads from a year report's taxable amount to its tax. */
export const explainTaxDue = ({ taxable, taxRate, taxDue }, { t, language }) => ({
  key: 'taxDue',
  label: t('explanation.tax'),
  caption: t(taxable < 0 ? 'explanation.taxOfLoss' : 'explanation.taxOfProfit', {
    rate: formatPercent(taxRate * 100, language),
    amount: formatMoney(Math.abs(taxable), language),
  }),
  amount: taxDue,
});

export const explainCeiling = ({ straightLine, ceiling }, { t, language }) =>
  t('ceiling.message', {
    straightLine: formatMoney(straightLine, language),
    ceiling: formatMoney(ceiling, language),
  });
