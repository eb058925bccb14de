// The HTML and pdfmake renderers share these values, so their pages match. Lengths are in points.
import { fromByteArray } from 'base64-js';

// A4
export const PAGE = { width: 595, height: 842, margin: 56 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const COLORS = { text: '#0f172a', label: '#475569', accent: '#0369a1', border: '#cbd5e1' };
export const FONT_SIZES = { title: 24, subtitle: 12, heading: 12, body: 10, table: 9, caption: 8 };
export const LINE_HEIGHT = 1.45;

export const SPACING = { block: 6, beforeHeading: 12, cell: 4, column: 16, signature: 40 };
export const BORDER_WIDTHS = { thin: 0.5, thick: 1.5 };
export const LABEL_WIDTH_FRACTION = 0.28;
export const PHOTO_HEIGHT = 192;
export const PHOTOS_PER_ROW = 2;

export const formatPageNumber = (pageNumber, pageCount, language) =>
  language === 'nb' ? `Side ${pageNumber} av ${pageCount}` : `Page ${pageNumber} of ${pageCount}`;

/** Returns each column's share of the table width. The shares sum to 1. */
export const getColumnFractions = (columns) => {
  const weights = columns.map(({ weight = 1 }) => weight);
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  return weights.map((weight) => weight / totalWeight);
};

export const splitPhotosIntoRows = (photos) =>
  Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_ROW) }, (_, rowIndex) =>
    photos.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW),
  );

export const createJpegDataUrl = (bytes) => `data:image/jpeg;base64,${fromByteArray(bytes)}`;
