import { createPdfDefinition } from './createPdfDefinition.js';

// pdfmake and its fonts are about 800 KB gzipped, so they load on first use.
const loadPdfMake = async () => {
  const [{ default: pdfMake }, { default: fonts }] = await Promise.all([
    import('pdfmake/build/pdfmake.js'),
    import('pdfmake/build/vfs_fonts.js'),
  ]);
  pdfMake.addVirtualFileSystem(fonts);
  return pdfMake;
};

/** Resolves to the PDF of `document` as a Uint8Array. For the browser and the server. */
export const renderWithPdfMake = async (document) => {
  const pdfMake = await loadPdfMake();
  return new Uint8Array(await pdfMake.createPdf(createPdfDefinition(document)).getBuffer());
};
