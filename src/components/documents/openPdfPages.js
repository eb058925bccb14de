import { AppError } from '../../../domain/errors';

// These paths are served from the Expo root's public/ directory.
const WORKER_URL = '/pdf.worker.min.mjs';
const IMAGE_DECODERS_URL = '/pdfjs-wasm/';

const FILE_ERROR_NAMES = ['InvalidPDFException', 'PasswordException'];

// getTextContent iterates its stream with `for await`, which not every Safari version supports.
const readPageText = async (pageProxy) => {
  const items = [];
  const writable = new WritableStream({ write: (chunk) => items.push(...chunk.items) });
  await pageProxy.streamTextContent().pipeTo(writable);
  return items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
};

const readPages = (documentProxy) =>
  Promise.all(
    Array.from({ length: documentProxy.numPages }, async (_, pageIndex) => {
      const pageProxy = await documentProxy.getPage(pageIndex + 1);
      return { pageProxy, text: await readPageText(pageProxy) };
    }),
  );

/** Browser only. Resolves to `{ pages: [{ pageProxy, text }], close }`. Loads pdfjs on first use. */
export const openPdfPages = async (bytes) => {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  GlobalWorkerOptions.workerSrc = WORKER_URL;
  // pdfjs transfers the buffer of `data` to its worker, which would empty the caller's array.
  const loadingTask = getDocument({ data: new Uint8Array(bytes), wasmUrl: IMAGE_DECODERS_URL });
  const close = () => loadingTask.destroy();
  try {
    return { pages: await readPages(await loadingTask.promise), close };
  } catch (error) {
    close();
    if (!FILE_ERROR_NAMES.includes(error.name)) throw error;
    throw new AppError('pdfUnreadable', {}, { cause: error });
  }
};
