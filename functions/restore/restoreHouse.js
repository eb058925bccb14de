import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '../../domain/errors.js';
import { BYTES_PER_MEGABYTE, STORAGE_QUOTA_BYTES } from '../../domain/files.js';
import { deriveId } from '../../domain/ids.js';
import { MAX_HOUSES } from '../../domain/schemas/house.js';
import { loadAccount, loadAccountWithHouse } from '../common/accounts.js';
import { queryOwnedDocuments } from '../common/records.js';
import { runUserTransaction } from '../common/runUserTransaction.js';
import { createUpdatedAt } from '../common/writeMetadata.js';
import { sumStoredBytes } from '../files/storageQuota.js';
import { createHouse } from '../houses/createHouse.js';

/** Returns the same id for a repeated call, and the next unused one after the house is deleted. */
const deriveHouseId = (account, { backupCreatedAt, houseId }, attempt = 0) => {
  const id = deriveId('restore', account.authUserId, backupCreatedAt, houseId, attempt);
  return account.deletedHouseIds.includes(id)
    ? deriveHouseId(account, { backupCreatedAt, houseId }, attempt + 1)
    : id;
};

const sumUploadedBytes = ({ db, userId }, houseId) =>
  sumStoredBytes(queryOwnedDocuments(db, 'files', userId).where('houseId', '==', houseId));

/** Refuses, without writing, a restore that the house limit or the storage quota would stop. */
export const assertRestoreCapacity = async (scope, { backupCreatedAt, houses }) => {
  const account = await loadAccount(scope);
  const houseIds = new Set(account.houseIds);
  let requiredBytes = 0;
  for (const { id, sizeBytes } of houses) {
    const houseId = deriveHouseId(account, { backupCreatedAt, houseId: id });
    houseIds.add(houseId);
    requiredBytes += Math.max(0, sizeBytes - (await sumUploadedBytes(scope, houseId)));
  }

  if (houseIds.size > MAX_HOUSES) throw new AppError('houseLimit');
  const freeBytes = STORAGE_QUOTA_BYTES - account.storageBytes;
  if (requiredBytes > freeBytes) {
    throw new AppError('restoreQuotaExceeded', {
      requiredMegabytes: Math.ceil(requiredBytes / BYTES_PER_MEGABYTE),
      freeMegabytes: Math.floor(freeBytes / BYTES_PER_MEGABYTE),
    });
  }
};

/** Creates the backup's `house` under a new id, marked as incomplete. Returns `{ id }`. */
export const beginRestore = async (adapters, userId, { backupCreatedAt, house }) => {
  const restoredFrom = { backupCreatedAt, houseId: house.id };
  const account = await runUserTransaction(adapters.db, userId, loadAccount);
  const id = deriveHouseId(account, restoredFrom);
  await createHouse(adapters, userId, { ...house, id, restoredFrom, isRestoring: true });
  return { id };
};

// The revision stays, so that an edit of the house that is still queued does not conflict.
export const finishRestore = async (scope, { houseId }) => {
  await loadAccountWithHouse(scope, houseId);
  scope.transaction.update(scope.db.collection('houses').doc(houseId), {
    isRestoring: FieldValue.delete(),
    ...createUpdatedAt(),
  });
};
