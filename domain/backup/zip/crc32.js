import { ZipPassThrough } from 'fflate';

/** Returns the unsigned CRC-32 of `bytes`. fflate exposes its implementation only on ZIP entries. */
export const computeCrc32 = (bytes) => {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
};
