import { renderWithPdfMake } from '../../domain/documents/renderWithPdfMake.js';
import { AppError } from '../../domain/errors.js';

// The dynamic import keeps pdf-lib out of the other functions' cold starts.
const loadPdf = async (bytes) => {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  return PDFDocument.load(new Uint8Array(bytes), {
    forIncrementalUpdate: true,
    updateMetadata: false,
  });
};

/** Throws `pdfUnreadable` for a file that appendDocument could not extend. */
export const assertReadablePdf = async (bytes) => {
  try {
    (await loadPdf(bytes)).getPage(0);
  } catch (cause) {
    throw new AppError('pdfUnreadable', {}, { cause });
  }
};

/** Adds the pages of `document` as an incremental update, so the result starts with `pdfBytes`. */
export const appendDocument = async (pdfBytes, document) => {
  const pdf = await loadPdf(pdfBytes);
  const appendix = await loadPdf(await renderWithPdfMake(document));
  const pages = await pdf.copyPages(appendix, appendix.getPageIndices());
  pages.forEach((page) => pdf.addPage(page));
  return pdf.save();
};
