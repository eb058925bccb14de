import { createChunkId } from '../../domain/files.js';

export const getFileReference = (db, fileKey) => db.collection('files').doc(fileKey);

export const getChunkReference = (db, fileKey, index) =>
  db.collection('fileChunks').doc(createChunkId(fileKey, index));
