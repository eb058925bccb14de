import { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';
import { doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore/lite';

import { AppError } from '../../../domain/errors';
import {
  CHUNK_BYTES,
  countChunks,
  createChunkId,
  getChunkBytes,
  getHouseIdOfFile,
} from '../../../domain/files';
import { awaitRequest } from './request';

/** The MediaStore port on Firestore. Chunks are base64: large Bytes crash the SDK on the phone. */
export const createMediaStore = ({ firestore, functions, getUserId }) => {
  const readDocument = async (collection, id) => {
    const snapshot = await awaitRequest(getDoc(doc(firestore, collection, id)));
    if (!snapshot.exists()) throw new AppError('fileMissing');
    return snapshot.data();
  };

  const writeChunks = async (fileKey, bytes, onProgress) => {
    const fileFields = { authUserId: getUserId(), houseId: getHouseIdOfFile(fileKey), fileKey };
    const chunkCount = countChunks(bytes.length);
    for (let index = 0; index < chunkCount; index += 1) {
      const data = encodeBase64(getChunkBytes(bytes, index));
      const chunkReference = doc(firestore, 'fileChunks', createChunkId(fileKey, index));
      await awaitRequest(setDoc(chunkReference, { ...fileFields, index, data }));
      onProgress((index + 1) / chunkCount);
    }
    await awaitRequest(
      updateDoc(doc(firestore, 'files', fileKey), { isReady: true, updatedAt: serverTimestamp() }),
    );
  };

  return {
    put: async (fileKey, bytes, mime, onProgress = () => {}) => {
      const reserveFile = () =>
        functions.call('reserveFile', { fileKey, mime, sizeBytes: bytes.length });
      onProgress(0);
      if ((await reserveFile()).isReady) return;
      try {
        await writeChunks(fileKey, bytes, onProgress);
      } catch (error) {
        // Another browser tab can finish the same upload first, which freezes the chunks.
        if (error.code !== 'permissionDenied' || !(await reserveFile()).isReady) throw error;
      }
    },

    get: async (fileKey) => {
      const { isReady, sizeBytes, chunkCount } = await readDocument('files', fileKey);
      if (!isReady) throw new AppError('fileMissing');

      const bytes = new Uint8Array(sizeBytes);
      for (let index = 0; index < chunkCount; index += 1) {
        const { data } = await readDocument('fileChunks', createChunkId(fileKey, index));
        bytes.set(decodeBase64(data), index * CHUNK_BYTES);
      }
      return bytes;
    },

    remove: async (fileKey) => {
      await functions.call('removeFile', { fileKey });
    },
  };
};
