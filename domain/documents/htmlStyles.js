import {
  BORDER_WIDTHS,
  COLORS,
  FONT_SIZES,
  LABEL_WIDTH_FRACTION,
  LINE_HEIGHT,
  PAGE,
  PHOTO_HEIGHT,
  PHOTOS_PER_ROW,
  SPACING,
} from './layout.js';

const THIN_BORDER = `${BORDER_WIDTHS.thin}pt solid`;

export const PAGE_RULE = `@page { size: A4; margin: ${PAGE.margin}pt; }`;

export const HTML_STYLES = `
* { box-sizing: border-box; margin: 0; }
body {
  color: ${COLORS.text};
  font: ${FONT_SIZES.body}pt/${LINE_HEIGHT} Roboto, 'Helvetica Neue', Arial, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}
p, th, td { white-space: pre-line; }
p, table, .photos { margin-bottom: ${SPACING.block}pt; }
tr, .group { break-inside: avoid; }
.no-wrap { white-space: nowrap; }
.page-break { break-after: page; }

header {
  border-bottom: ${BORDER_WIDTHS.thick}pt solid ${COLORS.accent};
  margin-bottom: ${SPACING.block}pt;
  padding-bottom: ${SPACING.block}pt;
}
header p { color: ${COLORS.label}; font-size: ${FONT_SIZES.subtitle}pt; margin: 0; }
h1 { font-size: ${FONT_SIZES.title}pt; }
h2 {
  break-after: avoid;
  color: ${COLORS.accent};
  font-size: ${FONT_SIZES.heading}pt;
  padding: ${SPACING.beforeHeading}pt 0 ${SPACING.cell}pt;
}

table { border-collapse: collapse; table-layout: fixed; width: 100%; }
th, td {
  border-bottom: ${THIN_BORDER} ${COLORS.border};
  padding: ${SPACING.cell}pt;
  text-align: left;
  vertical-align: top;
}
tr > :first-child { padding-left: 0; }
tr > :last-child { padding-right: 0; }
th[scope='row'] {
  color: ${COLORS.label};
  font-weight: normal;
  width: ${LABEL_WIDTH_FRACTION * 100}%;
}
.data { font-size: ${FONT_SIZES.table}pt; }
.amount { font-variant-numeric: tabular-nums; text-align: right; }
.total { font-weight: bold; }

.caption { color: ${COLORS.label}; font-size: ${FONT_SIZES.caption}pt; }
.photos, .signatures { column-gap: ${SPACING.column}pt; display: grid; }
.photos { grid-template-columns: repeat(${PHOTOS_PER_ROW}, minmax(0, 1fr)); }
.photos .caption { padding-top: ${SPACING.cell}pt; }
.photos img { display: block; max-height: ${PHOTO_HEIGHT}pt; max-width: 100%; }
.signatures { grid-auto-columns: minmax(0, 1fr); grid-auto-flow: column; }
.signatures .caption {
  border-top: ${THIN_BORDER} ${COLORS.text};
  margin-top: ${SPACING.signature}pt;
  padding-top: ${SPACING.cell}pt;
}
`;
