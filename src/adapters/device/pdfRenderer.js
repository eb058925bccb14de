import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE } from '../../../domain/documents/layout';
import { renderDocumentAsHtml } from '../../../domain/documents/renderDocumentAsHtml';

const PRINT_OPTIONS = {
  width: PAGE.width,
  height: PAGE.height,
  // iOS only. Android takes its margins from the @page rule.
  margins: { top: PAGE.margin, right: PAGE.margin, bottom: PAGE.margin, left: PAGE.margin },
  // Android only. Without it, the WebView scales the text by the system font size.
  textZoom: 100,
};

const printHtml = async (html) => {
  const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
};

export const pdfRenderer = {
  renderPdf: async (document) => {
    // An inline require keeps the evaluation of pdf-lib out of the app's startup.
    const { addPageNumbers } = require('../../../domain/documents/addPageNumbers');
    const html = renderDocumentAsHtml(document, { hasPageRule: Platform.OS === 'android' });
    return addPageNumbers(await printHtml(html), document.language);
  },
};

/** Writes `bytes` to the cache directory for the native viewer. The caller deletes the File. */
export const writeTemporaryPdf = (bytes) => {
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.write(bytes);
  return file;
};
