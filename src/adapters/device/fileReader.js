import { FileMode } from 'expo-file-system';

export const fileReader = {
  /** Reads a range of a picked file. `File.slice` would read the whole file first. */
  readBytes: async ({ file }, offset, length) => {
    // The read is synchronous, so a loop of reads would block rendering and touches.
    await new Promise((resolve) => setTimeout(resolve));
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
};
