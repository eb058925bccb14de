import { filetypename } from 'magic-bytes.js';

import { AppError } from '../../errors.js';
import { decodeText } from './decodeText.js';
import { parseDelimitedText } from './parseDelimitedText.js';
import { readWorkbook } from './readWorkbook.js';

const SIGNATURE_BYTES = 100;
// 'doc' is the OLE container, which also holds .xls files and password-protected workbooks.
const UNSUPPORTED_TYPES = ['doc', 'pdf', 'rtf', 'jpg', 'png', 'heif', 'webp', 'gz'];
// Some banks export HTML or XML under an .xls name.
const MARKUP_START = /^\s*<(?:\?xml|!doctype|html|table)/i;

/** Resolves to `{ name, rows }` per sheet. Text files have one sheet, whose name is null. */
export const readSheets = async (bytes) => {
  const types = filetypename(bytes.subarray(0, SIGNATURE_BYTES));
  if (types.includes('zip')) return readWorkbook(bytes);
  if (types.some((type) => UNSUPPORTED_TYPES.includes(type))) {
    throw new AppError('importFileUnsupported');
  }
  const text = decodeText(bytes);
  if (MARKUP_START.test(text)) throw new AppError('importFileUnsupported');
  return [{ name: null, rows: parseDelimitedText(text) }];
};
