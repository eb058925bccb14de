import chardet from 'chardet';
// Version 1 needs a UTF-16 TextDecoder at import, which Expo lacks.
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 1024;
const MIN_CONFIDENCE = 25;

// chardet needs seconds for a large file, and ASCII bytes tell it nothing.
const selectSample = (bytes) => {
  const nonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f);
  // An even offset keeps UTF-16 code units aligned.
  const offset = Math.max(0, nonAsciiIndex - (nonAsciiIndex % 2));
  return bytes.subarray(offset, offset + SAMPLE_BYTES);
};

// chardet labels some short Norwegian files Baltic or Central European, which corrupts æ and ø.
const isUnicodeMatch = ({ name, confidence }) =>
  name.startsWith('UTF-') && confidence >= MIN_CONFIDENCE;

export const decodeText = (bytes) => {
  const unicodeMatch = chardet.analyse(selectSample(bytes)).find(isUnicodeMatch);
  return iconv.decode(bytes, unicodeMatch?.name ?? 'windows-1252');
};
