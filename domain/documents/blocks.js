// A document is `{ title, subtitle?, language, blocks }`. Every text in it is a plain, already
// formatted string: the renderers preserve its line breaks and interpret no markup.

export const createHeading = (text) => ({ type: 'heading', text });

export const createParagraph = (text) => ({ type: 'paragraph', text });

/** `rows` is a list of `[label, value]`. A row with an empty value is omitted. */
export const createLabelValueTable = (rows) => ({
  type: 'labelValueTable',
  rows: rows.filter(([, value]) => value),
});

/**
 * `columns` is a list of `{ label, isAmount?, weight? }`. An amount column is right-aligned, and
 * widths are proportional to `weight` (default 1). Each row, like the optional `totalRow`, has one
 * string per column.
 */
export const createTable = ({ columns, rows, totalRow }) => ({
  type: 'table',
  columns,
  rows,
  totalRow,
});

/** `photos` is a list of `{ bytes, caption }`, where `bytes` is a JPEG in a Uint8Array. */
export const createPhotoGrid = (photos) => ({ type: 'photoGrid', photos });

/** `signers` is a list of `{ role, name }`. Each gets a date line and a signature line. */
export const createSignatureLines = ({ dateLabel, signers }) => ({
  type: 'signatureLines',
  dateLabel,
  signers,
});

/** Keeps `blocks` on one page, unless they are taller than a page. */
export const createGroup = (blocks) => ({ type: 'group', blocks });

export const createPageBreak = () => ({ type: 'pageBreak' });
