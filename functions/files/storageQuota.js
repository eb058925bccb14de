import { AggregateField } from 'firebase-admin/firestore';

import { AppError } from '../../domain/errors.js';
import { STORAGE_QUOTA_BYTES } from '../../domain/files.js';
import { getAccountReference, updateAccount } from '../common/accounts.js';
import { queryOwnedDocuments } from '../common/records.js';
import { runUserTransaction } from '../common/runUserTransaction.js';

export const chargeStorage = (scope, account, sizeBytes) => {
  const storageBytes = account.storageBytes + sizeBytes;
  if (storageBytes > STORAGE_QUOTA_BYTES) throw new AppError('storageFull');
  updateAccount(scope, { storageBytes });
};

/** Sets `storageBytes` to the total size of the user's files. Unlike a refund, it is idempotent. */
export const recountStorage = (db, userId) =>
  runUserTransaction(db, userId, async (scope) => {
    const account = await scope.transaction.get(getAccountReference(db, userId));
    if (!account.exists) return;
    const totalQuery = queryOwnedDocuments(db, 'files', userId).aggregate({
      storageBytes: AggregateField.sum('sizeBytes'),
    });
    updateAccount(scope, (await scope.transaction.get(totalQuery)).data());
  });
