import { deflateSync, Zip, ZipPassThrough } from 'fflate';

import { DEFLATE_METHOD } from './zipReader.js';

// Info-ZIP's unzip misreads a UTF-8 name if its entry claims to come from MS-DOS, the default.
const UNIX_FILE_ATTRIBUTES = { os: 3, attrs: 0o100644 * 2 ** 16 };

// Zip retains every entry until it ends, and fflate's own ZipDeflate entry retains its buffers.
class SingleChunkEntry extends ZipPassThrough {
  constructor(path, compressionLevel) {
    super(path);
    this.compression = DEFLATE_METHOD;
    this.compressionLevel = compressionLevel;
  }

  process(bytes) {
    this.ondata(null, deflateSync(bytes, { level: this.compressionLevel }), true);
  }
}

/** Writes a ZIP to the synchronous `writeChunk(bytes)`, holding one entry in memory at a time. */
export const createZipWriter = (writeChunk, modifiedAt) => {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeChunk(chunk);
  });

  return {
    /** Returns the entry's `{ sizeBytes, crc32 }`. */
    addEntry: (path, bytes, compressionLevel) => {
      const entry = new SingleChunkEntry(path, compressionLevel);
      zip.add(Object.assign(entry, UNIX_FILE_ATTRIBUTES, { mtime: modifiedAt }));
      entry.push(bytes, true);
      return { sizeBytes: entry.size, crc32: entry.crc >>> 0 };
    },

    end: () => zip.end(),
  };
};
