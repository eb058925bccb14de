import { colorString, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

import { COLORS, FONT_SIZES, formatPageNumber, PAGE } from './layout.js';

/**
 * Draws a page number in the bottom margin of each page of `pdfBytes`. CSS page margin boxes cannot
 * do this on phones: Android's WebView lacks them before version 131, and on iOS expo-print draws
 * the web view only inside the margins.
 */
export const addPageNumbers = async (pdfBytes, language) => {
  const pdf = await PDFDocument.load(pdfBytes, { updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const size = FONT_SIZES.caption;
  const color = colorString(COLORS.label).rgb;

  pdf.getPages().forEach((page, pageIndex) => {
    const text = formatPageNumber(pageIndex + 1, pdf.getPageCount(), language);
    const x = page.getWidth() - PAGE.margin - font.widthOfTextAtSize(text, size);
    page.drawText(text, { x, y: PAGE.margin / 2, font, size, color });
  });
  return pdf.save();
};
