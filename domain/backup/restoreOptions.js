import { sortBy } from '../sortBy.js';
import { MAX_HOUSES } from '../schemas/house.js';
import { summarizeContents } from './contents.js';

/** Returns the house in `houses` that was restored from `sourceHouseId` of this backup, if any. */
export const findRestoredHouse = (houses, backupBooks, sourceHouseId) =>
  houses.find(
    ({ restoredFrom }) =>
      restoredFrom?.houseId === sourceHouseId &&
      restoredFrom.backupCreatedAt === backupBooks.createdAt,
  );

const isSameHouse = (house, sourceHouse) =>
  [house.id, house.restoredFrom?.houseId].includes(sourceHouse.id) ||
  house.name === sourceHouse.name;

const getRestoreStatus = (sourceHouse, backupBooks, houses) => {
  const restoredHouse = findRestoredHouse(houses, backupBooks, sourceHouse.id);
  if (restoredHouse) return restoredHouse.isRestoring ? 'incomplete' : 'restored';
  return houses.some((house) => isSameHouse(house, sourceHouse)) ? 'duplicate' : 'new';
};

/**
 * Returns `{ id, name, status, recordCount, fileCount, sizeBytes }` for each house of a backup.
 * `status` compares it with the account's `houses`: 'new', 'incomplete', 'restored' or 'duplicate'.
 */
export const listRestoreOptions = (backupBooks, houses) =>
  sortBy(backupBooks.houses, 'createdAt', 'name').map((sourceHouse) => ({
    id: sourceHouse.id,
    name: sourceHouse.name,
    status: getRestoreStatus(sourceHouse, backupBooks, houses),
    ...summarizeContents(backupBooks, sourceHouse.id),
  }));

/** Returns how many more houses fit once `selectedOptions` are restored. */
export const countFreeHouseSlots = (houses, selectedOptions = []) =>
  MAX_HOUSES -
  houses.length -
  selectedOptions.filter(({ status }) => status !== 'incomplete').length;

/** Returns the ids to preselect. A duplicate would double the figures, so it never is one. */
export const listDefaultHouseIds = (options, houses) => {
  const listIds = (status) =>
    options.filter((option) => option.status === status).map(({ id }) => id);
  return [...listIds('incomplete'), ...listIds('new').slice(0, countFreeHouseSlots(houses))];
};
