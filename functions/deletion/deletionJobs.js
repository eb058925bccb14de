// A deletion has two steps. One transaction closes the house or account to writes and stores a job
// in `deletions`. Running the job is idempotent, and the job is the last document that it removes.
import { AppError } from '../../domain/errors.js';
import { getAccountReference, loadAccount, updateAccount } from '../common/accounts.js';
import { deleteMatches } from '../common/deleteMatches.js';
import { ignoreMissingUser } from '../common/ignoreMissingUser.js';
import { queryOwnedDocuments } from '../common/records.js';
import { runUserTransaction } from '../common/runUserTransaction.js';
import { recountStorage } from '../files/storageQuota.js';
import { cancelOpenOrders } from '../signing/endSigning.js';

export const JOB_COLLECTION = 'deletions';

const storeJob = ({ db, transaction }, job) => {
  const jobId = `${job.authUserId}_${job.houseId ?? 'account'}`;
  transaction.set(db.collection(JOB_COLLECTION).doc(jobId), job);
  return job;
};

const closeHouses = ({ houseIds, deletedHouseIds }, closedIds) => ({
  houseIds: houseIds.filter((id) => !closedIds.includes(id)),
  deletedHouseIds: [...deletedHouseIds, ...closedIds],
});

/** Returns the job to pass to `runDeletionJob`. */
export const beginHouseDeletion = ({ db, clock }, userId, houseId) =>
  runUserTransaction(db, userId, async (scope) => {
    const account = await loadAccount(scope);
    if (account.houseIds.includes(houseId)) {
      updateAccount(scope, closeHouses(account, [houseId]));
      scope.transaction.delete(db.collection('houses').doc(houseId));
    } else if (!account.deletedHouseIds.includes(houseId)) {
      throw new AppError('notFound');
    }
    return storeJob(scope, {
      authUserId: userId,
      houseId,
      closedHouseIds: [houseId],
      startedAt: clock.now(),
    });
  });

/** Returns the job to pass to `runDeletionJob`. */
export const beginAccountDeletion = ({ db, clock }, userId) =>
  runUserTransaction(db, userId, async (scope) => {
    const account = (await scope.transaction.get(getAccountReference(db, userId))).data();
    if (account) {
      updateAccount(scope, { ...closeHouses(account, account.houseIds), isDeleting: true });
    }
    const closedHouseIds = account ? [...account.houseIds, ...account.deletedHouseIds] : [];
    return storeJob(scope, { authUserId: userId, closedHouseIds, startedAt: clock.now() });
  });

export const isHouseBeingDeleted = async (db, houseId) => {
  const jobs = db.collection(JOB_COLLECTION).where('closedHouseIds', 'array-contains', houseId);
  return !(await jobs.limit(1).get()).empty;
};

const queryJobTargets = (db, collection, { authUserId, houseId }) => {
  const query = queryOwnedDocuments(db, collection, authUserId);
  return houseId ? query.where('houseId', '==', houseId) : query;
};

export const runDeletionJob = async (adapters, job) => {
  const { db, auth } = adapters;
  if (!job.houseId) await auth.deleteUser(job.authUserId).catch(ignoreMissingUser);
  await cancelOpenOrders(adapters, queryJobTargets(db, 'contracts', job));
  // Firestore lists the collections, so that a new one cannot be forgotten here.
  for (const { id: collection } of await db.listCollections()) {
    if (collection !== JOB_COLLECTION) await deleteMatches(queryJobTargets(db, collection, job));
  }
  await recountStorage(db, job.authUserId);
  await deleteMatches(queryJobTargets(db, JOB_COLLECTION, job));
};
