// Random access to a ZIP through `source`, which is `{ sizeBytes, readBytes(offset, length) }`.
// fflate needs the whole archive in memory or reads it only in order, and verifies no checksum.
// Field offsets are those of PKWARE's APPNOTE.TXT, section 4.3. Malformed data throws an Error.
import { inflateSync, strFromU8 } from 'fflate';

import { BYTES_PER_MEGABYTE } from '../../files.js';
import { computeCrc32 } from './crc32.js';

export const DEFLATE_METHOD = 8;
const STORED_METHOD = 0;
const ENCRYPTED_FLAG = 1;

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 65_535;

// Enough for 300,000 entries.
const MAX_DIRECTORY_BYTES = 64 * BYTES_PER_MEGABYTE;

const readRange = (source, offset, length) => {
  if (offset + length > source.sizeBytes) {
    throw new RangeError(`offset ${offset} + length ${length} exceeds ${source.sizeBytes} bytes`);
  }
  return source.readBytes(offset, length);
};

const readFields = async (source, offset, length) => {
  const bytes = await readRange(source, offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const getUint32 = (index) => view.getUint32(index, true);
  return {
    getUint16: (index) => view.getUint16(index, true),
    getUint32,
    getUint64: (index) => getUint32(index) + getUint32(index + 4) * 2 ** 32,
    getText: (index, byteCount) => strFromU8(bytes.subarray(index, index + byteCount)),
  };
};

const locateDirectory = async (source) => {
  const tailLength = Math.min(source.sizeBytes, END_RECORD.length + MAX_COMMENT_BYTES);
  const tail = await readFields(source, source.sizeBytes - tailLength, tailLength);
  let endIndex = tailLength - END_RECORD.length;
  while (endIndex >= 0 && tail.getUint32(endIndex) !== END_RECORD.signature) endIndex -= 1;
  if (endIndex < 0) throw new Error('End of central directory record not found');

  const locatorIndex = endIndex - ZIP64_LOCATOR.length;
  if (locatorIndex < 0 || tail.getUint32(locatorIndex) !== ZIP64_LOCATOR.signature) {
    return { length: tail.getUint32(endIndex + 12), offset: tail.getUint32(endIndex + 16) };
  }
  const recordOffset = tail.getUint64(locatorIndex + 8);
  const record = await readFields(source, recordOffset, ZIP64_END_RECORD_LENGTH);
  return { length: record.getUint64(40), offset: record.getUint64(48) };
};

export const hasZipSignature = async (source) =>
  source.sizeBytes >= 4 && (await readFields(source, 0, 4)).getUint32(0) === LOCAL_HEADER.signature;

/** The ZIP64 extra field holds, in this order, each value that is a placeholder in the header. */
const readSizesAndOffset = ({ getUint16, getUint32, getUint64 }, headerIndex, extraIndex) => {
  const values = [24, 20, 42].map((fieldOffset) => getUint32(headerIndex + fieldOffset));
  if (!values.includes(ZIP64_PLACEHOLDER)) return values;

  let index = extraIndex;
  while (getUint16(index) !== ZIP64_EXTRA_FIELD_ID) index += 4 + getUint16(index + 2);
  const valueIndexes = [index + 4, index + 12, index + 20];
  return values.map((value) =>
    value === ZIP64_PLACEHOLDER ? getUint64(valueIndexes.shift()) : value,
  );
};

/** Returns the central directory. Archivers encode names differently, so only ASCII is reliable. */
export const listZipEntries = async (source) => {
  const { offset, length } = await locateDirectory(source);
  if (length > MAX_DIRECTORY_BYTES) throw new RangeError(`Central directory has ${length} bytes`);
  const directory = await readFields(source, offset, length);
  const { getUint16, getUint32, getText } = directory;

  const entries = [];
  let index = 0;
  while (index < length) {
    if (getUint32(index) !== DIRECTORY_HEADER.signature) {
      throw new Error(`No central directory header at offset ${offset + index}`);
    }
    const method = getUint16(index + 10);
    const isEncrypted = Boolean(getUint16(index + 8) & ENCRYPTED_FLAG);
    const nameLength = getUint16(index + 28);
    const extraIndex = index + DIRECTORY_HEADER.length + nameLength;
    const [sizeBytes, compressedSizeBytes, headerOffset] = readSizesAndOffset(
      directory,
      index,
      extraIndex,
    );
    entries.push({
      name: getText(index + DIRECTORY_HEADER.length, nameLength),
      method,
      isSupported: !isEncrypted && [STORED_METHOD, DEFLATE_METHOD].includes(method),
      crc32: getUint32(index + 16),
      sizeBytes,
      compressedSizeBytes,
      headerOffset,
    });
    const extraAndCommentLength = getUint16(index + 30) + getUint16(index + 32);
    index = extraIndex + extraAndCommentLength;
  }
  return entries;
};

/** Returns the entry's verified content. It never inflates more than `entry.sizeBytes`. */
export const readZipEntry = async (source, entry) => {
  // Deflate adds far less than this to incompressible data.
  if (entry.compressedSizeBytes > 2 * entry.sizeBytes + 1024) {
    throw new RangeError(`compressedSizeBytes of ${entry.name} is ${entry.compressedSizeBytes}`);
  }
  const header = await readFields(source, entry.headerOffset, LOCAL_HEADER.length);
  const nameAndExtraLength = header.getUint16(26) + header.getUint16(28);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.length + nameAndExtraLength;
  const data = await readRange(source, dataOffset, entry.compressedSizeBytes);
  const bytes =
    entry.method === DEFLATE_METHOD
      ? inflateSync(data, { out: new Uint8Array(entry.sizeBytes) })
      : data;
  if (bytes.length !== entry.sizeBytes || computeCrc32(bytes) !== entry.crc32) {
    throw new Error(`Size or CRC-32 mismatch in ${entry.name}`);
  }
  return bytes;
};
