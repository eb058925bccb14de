import {
  BORDER_WIDTHS,
  COLORS,
  CONTENT_WIDTH,
  FONT_SIZES,
  getColumnFractions,
  LABEL_WIDTH_FRACTION,
  SPACING,
} from './layout.js';

const TABLE_LAYOUT = {
  hLineWidth: (lineIndex) => (lineIndex === 0 ? 0 : BORDER_WIDTHS.thin),
  hLineColor: () => COLORS.border,
  vLineWidth: () => 0,
  paddingTop: () => SPACING.cell,
  paddingBottom: () => SPACING.cell,
  paddingLeft: (columnIndex) => (columnIndex === 0 ? 0 : SPACING.cell),
  paddingRight: (columnIndex, { table }) =>
    columnIndex === table.widths.length - 1 ? 0 : SPACING.cell,
};

// Widths are fixed because pdfmake widens a '*' column past the page to fit an unbroken word.
const getColumnWidths = (fractions) => {
  const totalPadding = 2 * SPACING.cell * (fractions.length - 1);
  return fractions.map((fraction) => fraction * (CONTENT_WIDTH - totalPadding));
};

const createTableNode = ({ fractions, body, headerRows = 0 }) => ({
  table: { widths: getColumnWidths(fractions), body, headerRows, dontBreakRows: true },
  layout: TABLE_LAYOUT,
  marginBottom: SPACING.block,
});

export const convertLabelValueTable = ({ rows }) => {
  // pdfmake throws on a table without rows.
  if (rows.length === 0) return [];
  return createTableNode({
    fractions: [LABEL_WIDTH_FRACTION, 1 - LABEL_WIDTH_FRACTION],
    body: rows.map(([label, value]) => [{ text: label, color: COLORS.label }, { text: value }]),
  });
};

export const convertTable = ({ columns, rows, totalRow }) => {
  const convertRow = (texts, style) =>
    texts.map((text, columnIndex) => ({
      text,
      alignment: columns[columnIndex].isAmount ? 'right' : 'left',
      fontSize: FONT_SIZES.table,
      ...style,
    }));
  const labels = columns.map(({ label }) => label);

  return createTableNode({
    fractions: getColumnFractions(columns),
    headerRows: 1,
    body: [
      convertRow(labels, { bold: true }),
      ...rows.map((row) => convertRow(row)),
      ...(totalRow ? [convertRow(totalRow, { bold: true })] : []),
    ],
  });
};
