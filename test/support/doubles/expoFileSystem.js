// jest-expo backs File, Directory and Paths with the in-memory native module that expo-file-system
// ships, so a test needs no jest.mock. Its contents persist between the tests of a file, and
// `lastModified` is a counter of writes, not a timestamp.
import { Directory, File, Paths } from 'expo-file-system';

/** Empties the cache and document directories. */
export const resetFileSystem = () =>
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());

/** Returns every File under `directory`, recursively. */
export const listFiles = (directory) =>
  directory.list().flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : [entry]));

/** Creates the file at `path` in the cache directory, as a picker does, and returns its URI. */
export const writeCacheFile = (path, bytes = Uint8Array.of(1)) => {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
};

/** Makes the next write store one byte and report no error, as Android does on a full disk. */
export const truncateNextWrite = () => {
  const spy = jest
    .spyOn(File.prototype, 'write')
    .mockImplementation(function write(bytes, options) {
      spy.mockRestore();
      this.write(bytes.slice(0, 1), options);
    });
};
