import { FieldValue } from 'firebase-admin/firestore';

import { getAccountReference, updateAccount } from '../common/accounts.js';
import { deleteMatches } from '../common/deleteMatches.js';
import { queryOwnedDocuments } from '../common/records.js';
import { runUserTransaction } from '../common/runUserTransaction.js';
import { createUpdatedAt } from '../common/writeMetadata.js';
import { getFileReference } from './fileReferences.js';

// Every field that holds a file key must be listed, or the daily sweep removes its file.
const FILE_KEY_FIELDS = [
  { collection: 'attachments', field: 'fileKey' },
  { collection: 'contracts', field: 'pdfKey' },
  { collection: 'contracts', field: 'signedPdfKey' },
];

const isFileInUse = async ({ db, transaction, userId }, fileKey) => {
  for (const { collection, field } of FILE_KEY_FIELDS) {
    const query = queryOwnedDocuments(db, collection, userId).where(field, '==', fileKey);
    if (!(await transaction.get(query.limit(1))).empty) return true;
  }
  return false;
};

/** Returns 'missing', 'inUse' or 'marked'. */
const markForRemoval = async (scope, fileKey, updatedBefore) => {
  const file = await scope.transaction.get(getFileReference(scope.db, fileKey));
  if (file.get('authUserId') !== scope.userId) return 'missing';
  if (updatedBefore && file.get('updatedAt').toDate() >= updatedBefore) return 'inUse';
  if (await isFileInUse(scope, fileKey)) return 'inUse';
  // With chunkCount 0, the security rules refuse every further chunk.
  const closedFields = { isRemoving: true, isReady: false, chunkCount: 0 };
  scope.transaction.update(file.ref, { ...closedFields, ...createUpdatedAt() });
  return 'marked';
};

const deleteAndRefund = async (scope, fileKey) => {
  const { db, transaction, userId } = scope;
  // Read outside the transaction: concurrent removals would deadlock on the account's read lock.
  const account = await getAccountReference(db, userId).get();
  const file = await transaction.get(getFileReference(db, fileKey));
  if (!file.get('isRemoving')) return;
  transaction.delete(file.ref);
  if (account.exists) {
    updateAccount(scope, { storageBytes: FieldValue.increment(-file.get('sizeBytes')) });
  }
};

/**
 * Removes a file and refunds its size. Returns false, and changes nothing, if a record refers to
 * the file or it was updated after the optional Date `updatedBefore`.
 */
export const removeUnusedFile = async (db, userId, fileKey, { updatedBefore } = {}) => {
  // A file's chunks can exceed one commit's size limit, hence three steps.
  const state = await runUserTransaction(db, userId, (scope) =>
    markForRemoval(scope, fileKey, updatedBefore),
  );
  if (state === 'marked') {
    await deleteMatches(
      queryOwnedDocuments(db, 'fileChunks', userId).where('fileKey', '==', fileKey),
    );
    await runUserTransaction(db, userId, (scope) => deleteAndRefund(scope, fileKey));
  }
  return state !== 'inUse';
};
