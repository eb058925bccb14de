import {
  formatAmount,
  formatDay,
  formatLongDay,
  formatMoney,
  formatPercent,
} from '../../format.js';
import { sumAmounts } from '../../money.js';
import { sortBy } from '../../sortBy.js';
import { computeYearReport } from '../../report/yearReport.js';
import { explainCeiling, explainHouseTax, explainTaxDue } from '../../tax/explanation.js';
import {
  createGroup,
  createHeading,
  createLabelValueTable,
  createPageBreak,
  createParagraph,
  createTable,
} from '../blocks.js';
import { listStatementEntries, TEXT_KEY_BY_AMOUNT_KIND } from './statementEntries.js';
import { listStatementNotes } from './statementNotes.js';

const SUMMARY_COLUMNS = [
  { figure: 'income', textKey: 'figures.income' },
  { figure: 'expenses', textKey: 'figures.expenses' },
  { figure: 'depreciation', textKey: 'figures.depreciation' },
  { figure: 'net', textKey: 'figures.net' },
  { figure: 'taxable', textKey: 'explanation.taxable' },
];

const createSummaryTable = (report, houseYears, { t, language }) => {
  const createRow = (name, figures) => [
    name,
    ...SUMMARY_COLUMNS.map(({ figure }) => formatAmount(figures[figure], language)),
  ];
  return createTable({
    columns: [
      { label: t('fields.house'), weight: 1.2 },
      ...SUMMARY_COLUMNS.map(({ textKey }) => ({ label: t(textKey), isAmount: true })),
    ],
    rows: houseYears.map(({ house, houseReport }) => createRow(house.name, houseReport)),
    totalRow: createRow(t('statement.total'), report),
  });
};

const createExplanationTable = (explanationRows, { t, language }) => {
  const rows = explanationRows.map(({ label, caption, amount }) => [
    caption ? `${label}\n${caption}` : label,
    formatAmount(amount, language),
  ]);
  return createTable({
    columns: [
      { label: t('explanation.title'), weight: 4 },
      { label: t('fields.amount'), isAmount: true },
    ],
    rows: rows.slice(0, -1),
    totalRow: rows.at(-1),
  });
};

/** Replaces an item's monthly charges with their sum, dated as the last of them. */
const mergeChargesByItem = (entries) => {
  const entryByRecordId = new Map();
  for (const entry of entries) {
    const earlierAmount = entryByRecordId.get(entry.recordId)?.amount ?? 0;
    entryByRecordId.set(entry.recordId, { ...entry, amount: earlierAmount + entry.amount });
  }
  return [...entryByRecordId.values()];
};

const createEntrySection = (heading, entries, { t, language }) => {
  if (entries.length === 0) return [];
  const hasAmounts = entries[0].kind !== 'change';
  const table = createTable({
    columns: [
      { label: t('fields.date') },
      { label: t('statement.text'), weight: 2.6 },
      { label: t('statement.type'), weight: 2.4 },
      { label: hasAmounts ? t('fields.amount') : '', isAmount: true, weight: 1.3 },
    ],
    rows: entries.map(({ date, label, type, amount }) => [
      formatDay(date, language),
      label,
      type,
      hasAmounts ? formatAmount(amount, language) : '',
    ]),
    totalRow: hasAmounts
      ? [t('statement.total'), '', '', formatAmount(sumAmounts(entries), language)]
      : undefined,
  });
  return [createHeading(heading), table];
};

const createHouseSection = ({ house, houseReport, entries }, locale) => {
  const { t, language } = locale;
  const { use, sharePercent } = houseReport;
  const listEntries = (kind) => {
    const entriesOfKind = entries.filter((entry) => entry.kind === kind);
    return kind === 'depreciation' ? mergeChargesByItem(entriesOfKind) : entriesOfKind;
  };
  const textKeyByKind = { change: 'statement.tenancyChanges', ...TEXT_KEY_BY_AMOUNT_KIND };

  return [
    createPageBreak(),
    createHeading(house.name),
    createLabelValueTable([
      [t('houses.address'), house.address],
      [t('statement.use'), t(`houseUses.${use}`)],
      [t('statement.share'), formatPercent(sharePercent, language)],
    ]),
    createExplanationTable(explainHouseTax(houseReport, locale), locale),
    ...Object.entries(textKeyByKind).flatMap(([kind, textKey]) =>
      createEntrySection(t(textKey), listEntries(kind), locale),
    ),
  ];
};

const listCeilingNotes = (houseYears, locale) =>
  houseYears
    .filter(({ houseReport }) => houseReport.exceededCeiling)
    .map(
      ({ house, houseReport }) =>
        `${house.name}: ${explainCeiling(houseReport.exceededCeiling, locale)}`,
    );

/** Returns a year's totals, tax and entries as a document. `locale` is `{ t, language }`. */
export const createAnnualStatement = (books, { year, today }, locale) => {
  const { t, language } = locale;
  const report = computeYearReport(books, { year });
  const allEntries = listStatementEntries(books, year, locale);
  const houseYears = sortBy(books.houses, 'name', 'id')
    .map((house) => ({
      house,
      houseReport: report.houses.find(({ houseId }) => houseId === house.id),
      entries: allEntries.filter(({ houseId }) => houseId === house.id),
    }))
    .filter(({ entries }) => entries.length > 0);
  const taxRow = explainTaxDue(report, locale);
  const notes = [
    ...listCeilingNotes(houseYears, locale),
    ...listStatementNotes(books, { year, today }, locale),
  ];

  return {
    title: t('statement.documentTitle', { year }),
    subtitle: `${books.profile.name} · ${formatLongDay(today, language)}`,
    language,
    blocks: [
      createHeading(t('statement.summary')),
      createSummaryTable(report, houseYears, locale),
      createGroup([
        createHeading(`${t('figures.taxDue')}: ${formatMoney(taxRow.amount, language)}`),
        createParagraph(taxRow.caption),
      ]),
      ...notes.map(createParagraph),
      ...houseYears.flatMap((houseYear) => createHouseSection(houseYear, locale)),
    ],
  };
};
