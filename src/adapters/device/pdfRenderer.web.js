import { createPdfDefinition } from '../../../domain/documents/createPdfDefinition';

// pdfmake and its fonts are about 800 KB gzipped, so they load on first use.
const loadPdfMake = async () => {
  const [{ default: pdfMake }, { default: fonts }] = await Promise.all([
    import('pdfmake/build/pdfmake'),
    import('pdfmake/build/vfs_fonts'),
  ]);
  pdfMake.addVirtualFileSystem(fonts);
  return pdfMake;
};

export const pdfRenderer = {
  renderPdf: async (document) => {
    const pdfMake = await loadPdfMake();
    return new Uint8Array(await pdfMake.createPdf(createPdfDefinition(document)).getBuffer());
  },
};
