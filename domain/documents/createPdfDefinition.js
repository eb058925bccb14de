import {
  BORDER_WIDTHS,
  COLORS,
  CONTENT_WIDTH,
  createJpegDataUrl,
  FONT_SIZES,
  formatPageNumber,
  LINE_HEIGHT,
  PAGE,
  PHOTO_HEIGHT,
  PHOTOS_PER_ROW,
  SPACING,
  splitPhotosIntoRows,
} from './layout.js';
import { convertLabelValueTable, convertTable } from './pdfDefinitionTables.js';

// A heading that starts below this fraction of the page has no room for content under it.
const MAX_HEADING_VERTICAL_RATIO = 0.88;

const STYLES = {
  title: { fontSize: FONT_SIZES.title, bold: true },
  subtitle: { fontSize: FONT_SIZES.subtitle, color: COLORS.label },
  heading: {
    fontSize: FONT_SIZES.heading,
    bold: true,
    color: COLORS.accent,
    margin: [0, SPACING.beforeHeading, 0, SPACING.cell],
  },
  paragraph: { marginBottom: SPACING.block },
  caption: { fontSize: FONT_SIZES.caption, color: COLORS.label, marginTop: SPACING.cell },
};

const getColumnWidth = (columnCount) =>
  (CONTENT_WIDTH - SPACING.column * (columnCount - 1)) / columnCount;

const createLine = ({ length, lineWidth, lineColor, margin }) => ({
  canvas: [{ type: 'line', x1: 0, y1: 0, x2: length, y2: 0, lineWidth, lineColor }],
  margin,
});

const createTitleNodes = (title, subtitle) => [
  { text: title, style: 'title' },
  ...(subtitle ? [{ text: subtitle, style: 'subtitle' }] : []),
  createLine({
    length: CONTENT_WIDTH,
    lineWidth: BORDER_WIDTHS.thick,
    lineColor: COLORS.accent,
    margin: [0, SPACING.block],
  }),
];

const convertPhotoRow = (photos) => {
  const width = getColumnWidth(PHOTOS_PER_ROW);
  const columns = photos.map(({ bytes, caption }) => ({
    width,
    stack: [
      { image: createJpegDataUrl(bytes), fit: [width, PHOTO_HEIGHT] },
      { text: caption, style: 'caption' },
    ],
  }));
  return { columns, unbreakable: true, marginBottom: SPACING.block };
};

const convertSignatureLines = ({ dateLabel, signers }) => {
  const width = getColumnWidth(signers.length);
  const createLabelledLine = (label) => [
    createLine({
      length: width,
      lineWidth: BORDER_WIDTHS.thin,
      lineColor: COLORS.text,
      margin: [0, SPACING.signature, 0, 0],
    }),
    { text: label, style: 'caption' },
  ];
  const columns = signers.map(({ role, name }) => ({
    width,
    stack: [...createLabelledLine(dateLabel), ...createLabelledLine(role), { text: name }],
  }));
  return { columns, unbreakable: true, marginBottom: SPACING.block };
};

const BLOCK_CONVERTERS = {
  heading: ({ text }) => ({ text, style: 'heading' }),
  paragraph: ({ text }) => ({ text, style: 'paragraph' }),
  labelValueTable: convertLabelValueTable,
  table: convertTable,
  photoGrid: ({ photos }) => splitPhotosIntoRows(photos).map(convertPhotoRow),
  signatureLines: convertSignatureLines,
  group: ({ blocks }) => ({ stack: blocks.map(convertBlock), unbreakable: true }),
  pageBreak: () => ({ stack: [], pageBreak: 'after' }),
};

const convertBlock = (block) => BLOCK_CONVERTERS[block.type](block);

// pageBreakBefore must skip a grouped heading: a break inside a group leaves a blank page.
const convertTopLevelBlock = (block) =>
  block.type === 'heading' ? { ...convertBlock(block), headlineLevel: 1 } : convertBlock(block);

/** Returns the argument of pdfmake's createPdf. The caller registers the Roboto font. */
export const createPdfDefinition = ({ title, subtitle, language, blocks }) => ({
  info: { title, creator: 'Leiebok' },
  language,
  pageSize: { width: PAGE.width, height: PAGE.height },
  pageMargins: PAGE.margin,
  defaultStyle: {
    color: COLORS.text,
    columnGap: SPACING.column,
    fontSize: FONT_SIZES.body,
    lineHeight: LINE_HEIGHT,
    lineHeightMode: 'css',
  },
  styles: STYLES,
  content: [...createTitleNodes(title, subtitle), ...blocks.map(convertTopLevelBlock)],
  footer: (pageNumber, pageCount) => ({
    text: formatPageNumber(pageNumber, pageCount, language),
    style: 'caption',
    alignment: 'right',
    margin: [PAGE.margin, PAGE.margin / 2 - FONT_SIZES.caption, PAGE.margin, 0],
  }),
  pageBreakBefore: ({ headlineLevel, startPosition }) =>
    headlineLevel === 1 && startPosition.verticalRatio > MAX_HEADING_VERTICAL_RATIO,
});
