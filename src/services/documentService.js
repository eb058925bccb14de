import { PDF_MIME } from '../../domain/attachments/fileChecks';

export const createDocumentService = ({ adapters: { pdfRenderer, sharing }, server }) => ({
  renderPdf: async (document) => {
    try {
      return await pdfRenderer.renderPdf(document);
    } catch (error) {
      // A browser downloads its renderer on first use.
      server.assertOnline();
      throw error;
    }
  },

  /** `loadPdf` resolves to the bytes. It is not called while the device is offline. */
  sharePdf: async (name, loadPdf) => {
    server.assertOnline();
    await sharing.shareFile({ name, mime: PDF_MIME, bytes: await loadPdf() });
  },
});
