import { renderWithPdfMake } from '../../domain/documents/renderWithPdfMake.js';
import { AppError } from '../../domain/errors.js';
import { MAX_FILE_BYTES } from '../../domain/schemas/attachment.js';

// A backup with a file above MAX_FILE_BYTES cannot be restored, so the appendix needs a margin.
const MAX_LEASE_BYTES = MAX_FILE_BYTES - 256 * 1024;

// The dynamic import keeps pdf-lib out of the other functions' cold starts.
const loadPdf = async (bytes) => {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  return PDFDocument.load(new Uint8Array(bytes), {
    forIncrementalUpdate: true,
    updateMetadata: false,
  });
};

/** Throws `leaseTooLarge` or `pdfUnreadable` for a file that appendDocument could not extend. */
export const assertExtensiblePdf = async (bytes) => {
  if (bytes.length > MAX_LEASE_BYTES) throw new AppError('leaseTooLarge');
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
