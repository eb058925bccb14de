// jest-expo backs File, Directory and Paths with the in-memory native module that expo-file-system
// ships, so a test needs no jest.mock. Its contents persist between the tests of a file, and
// `lastModified` is a counter of writes, not a timestamp.
import { Directory, Paths } from 'expo-file-system';

/** Empties the cache and document directories. */
export const resetFileSystem = () =>
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());

/** Returns every File under `directory`, recursively. */
export const listFiles = (directory) =>
  directory.list().flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : [entry]));
