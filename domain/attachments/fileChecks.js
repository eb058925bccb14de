import { filetypemime as detectMimeTypes, register as registerSignature } from 'magic-bytes.js';

import { AppError } from '../errors.js';
import { MAX_FILE_BYTES } from '../schemas/attachment.js';
import { MAX_NAME_LENGTH } from '../schemas/fields.js';
import { truncateText } from '../text.js';
import { MAX_SOURCE_IMAGE_BYTES } from './limits.js';

export const PDF_MIME = 'application/pdf';

const PDF_EXTENSION = /\.pdf$/i;
const IMAGE_EXTENSION = /\.(jpe?g|jfif|png|hei[cf]|webp|gif|bmp|avif)$/i;
const IMAGE_MIME = /^image\/(jpeg|png|heif|webp|gif|bmp|avif)$/;
export const EXTENSION_BY_MIME = { [PDF_MIME]: '.pdf', 'image/jpeg': '.jpg', 'image/png': '.png' };

// Web shops often send a byte order mark or a blank line before a PDF, and PDF readers accept it.
const PADDING_BYTES = [0xef, 0xbb, 0xbf, 0x09, 0x0a, 0x0d, 0x20];
const HEADER_BYTES = 1024;

// magic-bytes.js lacks "ftypheix", the brand of a phone's 10-bit HEIC photos, at offset 4.
const HEIX_SIGNATURE = ['0x66', '0x74', '0x79', '0x70', '0x68', '0x65', '0x69', '0x78'];
registerSignature('heif', HEIX_SIGNATURE, { mime: 'image/heif', extension: 'heic' }, 4);

/** Runs before the file is read, so that a huge file is refused at once. */
export const assertFileSize = ({ name, sizeBytes }) => {
  if (sizeBytes === 0) throw new AppError('fileEmpty');
  if (sizeBytes <= MAX_FILE_BYTES) return;
  if (!IMAGE_EXTENSION.test(name)) throw new AppError('fileTooLarge');
  if (sizeBytes > MAX_SOURCE_IMAGE_BYTES) throw new AppError('imageTooLarge');
};

/** Returns the MIME type of the content. Phones mislabel image formats, so any image name fits. */
export const detectAttachmentMime = ({ name, bytes }) => {
  const header = bytes.subarray(0, HEADER_BYTES);
  const contentIndex = header.findIndex((byte) => !PADDING_BYTES.includes(byte));
  const mime = detectMimeTypes(header.subarray(contentIndex)).find(
    (type) => type === PDF_MIME || IMAGE_MIME.test(type),
  );
  if (PDF_EXTENSION.test(name) && mime !== PDF_MIME) throw new AppError('fileNotPdf');
  if (IMAGE_EXTENSION.test(name) && !IMAGE_MIME.test(mime)) throw new AppError('fileNotImage');
  if (!mime) throw new AppError('fileTypeUnsupported');
  return mime;
};

/** Returns `name` within the length limit and with the extension of `mime`. */
export const createAttachmentName = (name, mime) => {
  const extension = EXTENSION_BY_MIME[mime];
  const baseName = name.replace(PDF_EXTENSION, '').replace(IMAGE_EXTENSION, '');
  return truncateText(baseName, MAX_NAME_LENGTH - extension.length) + extension;
};
