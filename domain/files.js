export const BYTES_PER_MEGABYTE = 1024 ** 2;
export const STORAGE_QUOTA_BYTES = 2 * 1024 ** 3;

// As base64 this is 960,000 characters, which fits Firestore's 1 MiB document limit.
export const CHUNK_BYTES = 720_000;

/** A key starts with the house id, so a store can link a file to its house from the key alone. */
export const createFileKey = (houseId, fileId) => `${houseId}_${fileId}`;

export const getHouseIdOfFile = (fileKey) => fileKey.split('_')[0];

export const getFileId = (fileKey) => fileKey.split('_')[1];

export const countChunks = (sizeBytes) => Math.ceil(sizeBytes / CHUNK_BYTES);

export const createChunkId = (fileKey, index) => `${fileKey}_${index}`;

export const getChunkBytes = (bytes, index) =>
  bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);

export const sumFileSizes = (files) => files.reduce((total, file) => total + file.sizeBytes, 0);
