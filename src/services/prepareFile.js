import {
  assertFileSize,
  detectAttachmentMime,
  PDF_MIME,
} from '../../domain/attachments/fileChecks';
import { getMaxImageScale } from '../../domain/attachments/limits';
import { AppError } from '../../domain/errors';

const JPEG_QUALITY = 0.75;
const SHRINK_FACTOR = 0.8;

const encodeWithinLimits = async (image, limits, scale = getMaxImageScale(image, limits)) => {
  const scaleEdge = (pixels) => Math.max(1, Math.round(pixels * scale));
  const jpeg = await image.encodeJpeg({
    width: scaleEdge(image.width),
    height: scaleEdge(image.height),
    quality: JPEG_QUALITY,
  });
  return jpeg.bytes.length <= limits.maxBytes
    ? jpeg
    : encodeWithinLimits(image, limits, scale * SHRINK_FACTOR);
};

/** Checks a picked file and returns what to store: `{ mime, bytes, uri? }`. */
export const prepareFile = async (pickedFile, { limits, imageDecoder }) => {
  const { name, file } = pickedFile;
  assertFileSize({ name, sizeBytes: file.size });
  const bytes = new Uint8Array(await file.arrayBuffer());
  const mime = detectAttachmentMime({ name, bytes });
  if (mime === PDF_MIME) {
    if (!limits.acceptsPdf) throw new AppError('fileNotImage');
    return { mime, bytes };
  }

  const image = await imageDecoder.decodeImage(pickedFile, mime).catch((cause) => {
    throw new AppError('imageUnreadable', {}, { cause });
  });
  const jpeg = await encodeWithinLimits(image, limits).finally(image.release);
  // Android's JPEG encoder turns a transparent background black, which hides a receipt's text.
  const keepsPng = mime === 'image/png' && limits.acceptsPdf && bytes.length <= limits.maxBytes;
  return keepsPng ? { mime, bytes, uri: jpeg.uri } : { mime: 'image/jpeg', ...jpeg };
};
