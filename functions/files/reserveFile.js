import { AppError } from '../../domain/errors.js';
import { countChunks, getHouseIdOfFile } from '../../domain/files.js';
import { loadAccountWithHouse } from '../common/accounts.js';
import { runUserTransaction } from '../common/runUserTransaction.js';
import { createUpdatedAt } from '../common/writeMetadata.js';
import { getFileReference } from './fileReferences.js';
import { chargeStorage } from './storageQuota.js';

const assertSameFile = (file, { userId, mime, sizeBytes }) => {
  // The key is free again when the removal ends, and the app retries this code.
  if (file.isRemoving) throw new AppError('unavailable');
  if (file.authUserId !== userId || file.mime !== mime || file.sizeBytes !== sizeBytes) {
    throw new AppError('fileMismatch');
  }
};

/** Creates the file's document and charges its size to the quota, once. Returns `{ isReady }`. */
export const reserveFile = (db, userId, { fileKey, mime, sizeBytes }) =>
  runUserTransaction(db, userId, async (scope) => {
    const houseId = getHouseIdOfFile(fileKey);
    const account = await loadAccountWithHouse(scope, houseId);
    const reference = getFileReference(db, fileKey);
    const file = (await scope.transaction.get(reference)).data();

    if (file) {
      assertSameFile(file, { userId, mime, sizeBytes });
      // A resumed upload must not look abandoned to the daily sweep.
      scope.transaction.update(reference, createUpdatedAt());
      return { isReady: file.isReady };
    }

    chargeStorage(scope, account, sizeBytes);
    scope.transaction.create(reference, {
      authUserId: userId,
      houseId,
      mime,
      sizeBytes,
      chunkCount: countChunks(sizeBytes),
      isReady: false,
      ...createUpdatedAt(),
    });
    return { isReady: false };
  });
