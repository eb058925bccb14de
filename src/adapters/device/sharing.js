import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// On Android the receiving app may still be reading a file after the share sheet has closed, so a
// shared file is kept until a later share finds it expired.
const RETENTION_MS = 60 * 60 * 1000;

// A UTF-16 code unit is at most 3 bytes in UTF-8, and a file name is limited to 255 bytes.
const MAX_FILE_NAME_LENGTH = 85;

// Truncates from the start to keep the extension.
const sanitizeFileName = (name) =>
  name.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-').slice(-MAX_FILE_NAME_LENGTH);

/** Creates an empty file in a directory named by its creation time in milliseconds. */
const createSharedFile = (name) => {
  const now = Date.now();
  const rootDirectory = new Directory(Paths.cache, 'shared-files');
  rootDirectory.create({ idempotent: true });
  rootDirectory
    .list()
    .filter((directory) => now - Number(directory.name) > RETENTION_MS)
    .forEach((directory) => directory.delete());

  const file = new File(rootDirectory, String(now), sanitizeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  return file;
};

/** Calls `produceChunks(writeChunk)`, then shares the chunks as one file. Shares nothing on error. */
const shareStreamedFile = async ({ name, mime }, produceChunks) => {
  const file = createSharedFile(name);
  try {
    await produceChunks((bytes) => file.write(bytes, { append: true }));
    await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
  } catch (error) {
    file.delete();
    throw error;
  }
};

const shareFile = ({ name, mime, bytes }) =>
  shareStreamedFile({ name, mime }, (writeChunk) => writeChunk(bytes));

const shareText = async (text) => {
  await Share.share({ message: text });
  return 'shared';
};

export const sharing = { shareFile, shareStreamedFile, shareText };
