// A transaction that writes a user's data reads the account first. Deletion changes the account
// before it removes anything, so no such write can land after a deletion has begun.
import { AppError } from '../../domain/errors.js';
import { createUpdatedAt } from './writeMetadata.js';

export const getAccountReference = (db, userId) => db.collection('accounts').doc(userId);

export const createAccountDocument = (userId) => ({
  authUserId: userId,
  houseIds: [],
  deletedHouseIds: [],
  storageBytes: 0,
  ...createUpdatedAt(),
});

export const loadAccount = async ({ db, transaction, userId }) => {
  const account = (await transaction.get(getAccountReference(db, userId))).data();
  if (!account) throw new AppError('profileMissing');
  if (account.isDeleting) throw new AppError('accountDeleted');
  return account;
};

export const loadAccountWithHouse = async (scope, houseId) => {
  const account = await loadAccount(scope);
  if (account.houseIds.includes(houseId)) return account;
  throw new AppError(account.deletedHouseIds.includes(houseId) ? 'houseDeleted' : 'notFound');
};

export const updateAccount = ({ db, transaction, userId }, fields) =>
  transaction.update(getAccountReference(db, userId), { ...fields, ...createUpdatedAt() });
