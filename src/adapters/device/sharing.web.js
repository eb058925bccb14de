// A browser reads the URL after the click returns, and no event reports when it has finished.
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Resolves to whether the share sheet opened, including when the user then dismissed it. */
const openShareSheet = async (shareData) => {
  if (!navigator.canShare?.(shareData)) return false;
  try {
    await navigator.share(shareData);
    return true;
  } catch (error) {
    if (error.name === 'AbortError') return true;
    // The user activation expired while the data was prepared, or the file type is not permitted.
    if (error.name === 'NotAllowedError') return false;
    throw error;
  }
};

const downloadFile = (file) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
};

/** Calls `produceChunks(writeChunk)`, then shares the chunks as one file. Shares nothing on error. */
const shareStreamedFile = async ({ name, mime }, produceChunks) => {
  // A Blob is stored outside the JavaScript heap, and the browser can page it to disk.
  const blobs = [];
  await produceChunks((bytes) => {
    blobs.push(new Blob([bytes]));
  });
  const file = new File(blobs, name, { type: mime });
  if (!(await openShareSheet({ files: [file] }))) downloadFile(file);
};

const shareFile = ({ name, mime, bytes }) =>
  shareStreamedFile({ name, mime }, (writeChunk) => writeChunk(bytes));

const shareText = async (text) => {
  if (await openShareSheet({ text })) return 'shared';
  await navigator.clipboard.writeText(text);
  return 'copied';
};

export const sharing = { shareFile, shareStreamedFile, shareText };
