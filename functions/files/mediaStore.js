import { AppError } from '../../domain/errors.js';
import { countChunks, getChunkBytes, getHouseIdOfFile } from '../../domain/files.js';
import { loadAccountWithHouse } from '../common/accounts.js';
import { runUserTransaction } from '../common/runUserTransaction.js';
import { createUpdatedAt } from '../common/writeMetadata.js';
import { getChunkReference, getFileReference } from './fileReferences.js';
import { removeUnusedFile } from './removeUnusedFile.js';
import { reserveFile } from './reserveFile.js';

/** The MediaStore port for one user, on the same documents and quota as the app's store. */
export const createMediaStore = (db, userId) => ({
  /** A file is immutable: if `fileKey` is already stored, its content stays. */
  put: async (fileKey, bytes, mime) => {
    const { isReady } = await reserveFile(db, userId, { fileKey, mime, sizeBytes: bytes.length });
    if (isReady) return;

    const houseId = getHouseIdOfFile(fileKey);
    for (let index = 0; index < countChunks(bytes.length); index += 1) {
      const data = Buffer.from(getChunkBytes(bytes, index)).toString('base64');
      const chunk = { authUserId: userId, houseId, fileKey, index, data };
      await runUserTransaction(db, userId, async (scope) => {
        await loadAccountWithHouse(scope, houseId);
        scope.transaction.set(getChunkReference(db, fileKey, index), chunk);
      });
    }
    await getFileReference(db, fileKey).update({ isReady: true, ...createUpdatedAt() });
  },

  /** Returns a Buffer. */
  get: async (fileKey) => {
    const file = (await getFileReference(db, fileKey).get()).data();
    if (file?.authUserId !== userId || !file.isReady) throw new AppError('fileMissing');

    const chunkReferences = Array.from({ length: file.chunkCount }, (_, index) =>
      getChunkReference(db, fileKey, index),
    );
    const chunks = await db.getAll(...chunkReferences);
    if (!chunks.every((chunk) => chunk.exists)) throw new AppError('fileMissing');
    return Buffer.concat(chunks.map((chunk) => Buffer.from(chunk.get('data'), 'base64')));
  },

  remove: async (fileKey) => {
    if (!(await removeUnusedFile(db, userId, fileKey))) throw new AppError('fileInUse');
  },
});
