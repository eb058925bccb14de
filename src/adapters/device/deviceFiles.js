import { Directory, File, Paths } from 'expo-file-system';

import { appendBytes } from './appendBytes';

/** Files are addressed by name, because iOS moves the document directory on every app update. */
export const createDeviceFiles = (directoryName) => {
  const directory = new Directory(Paths.document, directoryName);
  const findFile = (name) => {
    const file = new File(directory, name);
    return file.exists ? file : null;
  };

  return {
    put: async (name, bytes) => {
      directory.create({ idempotent: true });
      // A write that is interrupted must not leave a truncated file under the final name.
      const temporaryFile = new File(Paths.cache, `${directoryName}-${name}.partial`);
      temporaryFile.create({ overwrite: true });
      appendBytes(temporaryFile, bytes);
      temporaryFile.moveSync(new File(directory, name), { overwrite: true });
    },
    get: async (name) => findFile(name)?.bytes() ?? null,
    getUri: async (name) => findFile(name)?.uri ?? null,
    remove: async (name) => findFile(name)?.delete(),
    list: async () =>
      (directory.exists ? directory.list() : []).map((file) => ({
        name: file.name,
        sizeBytes: file.size,
        modifiedAt: file.lastModified,
      })),
  };
};
