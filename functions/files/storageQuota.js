import { AggregateField, GrpcStatus } from 'firebase-admin/firestore';

import { AppError } from '../../domain/errors.js';
import { STORAGE_QUOTA_BYTES } from '../../domain/files.js';
import { getAccountReference, updateAccount } from '../common/accounts.js';
import { queryOwnedDocuments } from '../common/records.js';
import { createUpdatedAt } from '../common/writeMetadata.js';

export const chargeStorage = (scope, account, sizeBytes) => {
  const storageBytes = account.storageBytes + sizeBytes;
  if (storageBytes > STORAGE_QUOTA_BYTES) throw new AppError('storageFull');
  updateAccount(scope, { storageBytes });
};

export const sumStoredBytes = async (filesQuery) => {
  const total = await filesQuery.aggregate({ sizeBytes: AggregateField.sum('sizeBytes') }).get();
  return total.data().sizeBytes;
};

/** Sets `storageBytes` to the total size of the user's files. Unlike a refund, it is idempotent. */
export const recountStorage = async (db, userId) => {
  const account = await getAccountReference(db, userId).get();
  if (!account.exists) return;
  const storageBytes = await sumStoredBytes(queryOwnedDocuments(db, 'files', userId));
  // A transaction would deadlock with reserveFile. Each charge and refund writes the account, so
  // the precondition detects a stale sum.
  try {
    const precondition = { lastUpdateTime: account.updateTime };
    await account.ref.update({ storageBytes, ...createUpdatedAt() }, precondition);
  } catch (error) {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    await recountStorage(db, userId);
  }
};
