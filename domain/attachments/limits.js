import { BYTES_PER_MEGABYTE } from '../files.js';
import { MAX_FILE_BYTES } from '../schemas/attachment.js';

/** An image above MAX_FILE_BYTES is shrunk, but only up to this size is it decoded at all. */
export const MAX_SOURCE_IMAGE_BYTES = 50 * BYTES_PER_MEGABYTE;

// Documents are limited by area, so that a long, narrow receipt stays readable.
const DOCUMENT_LIMITS = {
  maxCount: 10,
  acceptsPdf: true,
  maxBytes: MAX_FILE_BYTES,
  maxEdgePixels: 8000,
  maxAreaPixels: 5_000_000,
};

export const LIMITS_BY_ATTACHMENT_KIND = {
  receipt: DOCUMENT_LIMITS,
  scan: DOCUMENT_LIMITS,
  photo: {
    maxCount: 20,
    acceptsPdf: false,
    // The lease PDF embeds each JPEG unchanged, so 20 photos use 8 MB of the 10 MB file limit.
    maxBytes: 400_000,
    maxEdgePixels: 1600,
    maxAreaPixels: Infinity,
  },
};

/** Returns the largest scale, at most 1, at which an image is within the pixel limits. */
export const getMaxImageScale = ({ width, height }, { maxEdgePixels, maxAreaPixels }) =>
  Math.min(1, maxEdgePixels / Math.max(width, height), Math.sqrt(maxAreaPixels / (width * height)));
