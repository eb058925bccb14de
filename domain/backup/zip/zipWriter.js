import { deflateSync, Zip, ZipPassThrough } from 'fflate';

import { DEFLATE_METHOD } from './zipReader.js';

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
      entry.mtime = modifiedAt;
      zip.add(entry);
      entry.push(bytes, true);
      return { sizeBytes: entry.size, crc32: entry.crc >>> 0 };
    },

    end: () => zip.end(),
  };
};
