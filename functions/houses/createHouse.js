import { AppError } from '../../domain/errors.js';
import { deriveId } from '../../domain/ids.js';
import { MAX_HOUSES } from '../../domain/schemas/house.js';
import { loadAccount, updateAccount } from '../common/accounts.js';
import { runUserTransaction } from '../common/runUserTransaction.js';
import { createInitialMetadata } from '../common/writeMetadata.js';
import { isHouseBeingDeleted } from '../deletion/deletionJobs.js';

/** Idempotent on `id`. The transaction on the account is what enforces the house limit. */
export const createHouse = ({ db, clock }, userId, { id, ...fields }) =>
  runUserTransaction(db, userId, async (scope) => {
    const { houseIds, deletedHouseIds } = await loadAccount(scope);
    if (houseIds.includes(id)) return;
    if (deletedHouseIds.includes(id)) throw new AppError('houseDeleted');
    if (houseIds.length >= MAX_HOUSES) throw new AppError('houseLimit');

    const house = await scope.transaction.get(db.collection('houses').doc(id));
    // File keys and parent checks rely on a house id having one owner while it has documents.
    if (house.exists || (await isHouseBeingDeleted(db, id))) {
      throw new AppError('invalidInput', { field: 'id', fieldCode: 'required' });
    }

    updateAccount(scope, { houseIds: [...houseIds, id] });
    scope.transaction.create(house.ref, {
      ...fields,
      profileId: deriveId('profile', userId),
      createdAt: fields.createdAt ?? clock.now().toISOString(),
      ...createInitialMetadata(userId),
    });
  });
