import { AppError } from '../../domain/errors';
import { buildProposals } from '../../domain/import/buildProposals';
import { createImportChanges } from '../../domain/import/createImportChanges';
import { groupImportRecords } from '../../domain/import/listImports';
import { assertFileSize } from '../../domain/import/reader/limits';
import { addWriteOffAdjustments } from '../../domain/tenancy/writeOffs';
import { selectBooks } from '../store/booksSelectors';
import { splitIntoChunks } from '../utils/splitIntoChunks';

const VALIDATION_CHUNK_SIZE = 5000;
const RENDER_DELAY_MS = 10;

const loadReader = () =>
  import('../../domain/import/reader/readImportFile').catch((cause) => {
    throw new AppError('unavailable', {}, { cause });
  });

// Each step blocks the JavaScript thread, so the screen must render before it starts.
const reportProgress = (onProgress, progress) => {
  onProgress(progress);
  return new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
};

// In a smaller import, a step ends before its name can be read.
const isLongImport = (rows) => rows.length > VALIDATION_CHUNK_SIZE;

/** `onProgress` receives `{ step, fraction }`. */
export const createImportService = ({ adapters: { filePicker }, store, sync, records }) => ({
  /** A browser downloads the reader on demand. If that fails here, readFile tries again. */
  preloadReader: () => loadReader().catch(() => {}),

  /** Resolves to `{ fileName, bytes }`, or to null if the user cancels. */
  pickFile: async () => {
    // No type filter: banks and Android's file providers give CSV files many MIME types.
    const [pickedFile] = await filePicker.pickFiles();
    if (!pickedFile) return null;
    const { name, file } = pickedFile;
    assertFileSize(file.size);
    return { fileName: name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  /** Resolves to the result of readImportFile. */
  readFile: async (source, answers, onProgress) => {
    await reportProgress(onProgress, { step: 'reading', fraction: 0 });
    const { readImportFile } = await loadReader();
    return readImportFile(source, answers);
  },

  /** Resolves to one proposal per row of `file`. */
  matchRows: async (file, onProgress) => {
    if (isLongImport(file.rows)) {
      await reportProgress(onProgress, { step: 'matching', fraction: 0.5 });
    }
    return buildProposals(file, selectBooks(store.getState()));
  },

  /** Saves the included proposals on the device, all or none, and resolves to the importId. */
  saveProposals: async (proposals, onProgress) => {
    const importId = records.createId();
    const chunks = splitIntoChunks(proposals, VALIDATION_CHUNK_SIZE);
    const allChanges = [];
    // Validation and the commit each take about half of the time.
    for (const [index, chunk] of chunks.entries()) {
      await reportProgress(onProgress, { step: 'checking', fraction: index / chunks.length / 2 });
      const { changes, invalidRows } = createImportChanges(chunk, importId);
      if (invalidRows.length > 0) throw new AppError('importRowInvalid', invalidRows[0]);
      allChanges.push(...changes);
    }
    if (isLongImport(proposals)) {
      await reportProgress(onProgress, { step: 'saving', fraction: 0.5 });
    }
    await sync.commit(addWriteOffAdjustments(selectBooks(store.getState()), allChanges));
    return importId;
  },

  undoImport: (importId) => {
    const books = selectBooks(store.getState());
    const deletions = groupImportRecords(books, importId).flatMap((group) =>
      records.createDeleteChanges(group.collection, group.records),
    );
    return sync.commit(addWriteOffAdjustments(books, deletions));
  },
});
