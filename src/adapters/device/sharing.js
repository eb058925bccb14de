import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { appendBytes } from './appendBytes';

const ROOT_DIRECTORY_NAME = 'shared-files';

// On Android the receiving app may still be reading a file after the share sheet has closed, so a
// shared file is kept until a later share or launch finds it expired.
const RETENTION_MS = 60 * 60 * 1000;

// A UTF-16 code unit is at most 3 bytes in UTF-8, and a file name is limited to 255 bytes.
const MAX_FILE_NAME_LENGTH = 85;

// Truncates from the start to keep the extension.
const sanitizeFileName = (name) =>
  name.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-').slice(-MAX_FILE_NAME_LENGTH);

export const removeExpiredSharedFiles = () => {
  const rootDirectory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
  if (!rootDirectory.exists) return;
  rootDirectory
    .list()
    .filter((directory) => Date.now() - Number(directory.name) > RETENTION_MS)
    .forEach((directory) => directory.delete());
};

/** Creates an empty file in a directory named by its creation time in milliseconds. */
const createSharedFile = (name) => {
  removeExpiredSharedFiles();
  const file = new File(Paths.cache, ROOT_DIRECTORY_NAME, `${Date.now()}`, sanitizeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  return file;
};

/** Calls `produceChunks(writeChunk)`, then shares the chunks as one file. Shares nothing on error. */
const shareStreamedFile = async ({ name, mime }, produceChunks) => {
  const file = createSharedFile(name);
  try {
    await produceChunks((bytes) => appendBytes(file, bytes));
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
