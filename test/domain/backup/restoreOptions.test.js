import { listDefaultHouseIds, listRestoreOptions } from '../../../domain/backup/restoreOptions.js';
import { buildCompleteBooks } from '../../support/backupBooks.js';
import { BACKUP_CREATED_AT } from '../../support/backupZips.js';
import { buildHouse, createId, HOUSE_ID } from '../../support/books.js';

const BACKUP_BOOKS = { ...buildCompleteBooks(), createdAt: BACKUP_CREATED_AT };
const CABIN_ID = BACKUP_BOOKS.houses[1].id;
const restoredFrom = { houseId: HOUSE_ID, backupCreatedAt: BACKUP_CREATED_AT };

const buildOtherHouse = (fields) => buildHouse({ id: createId(), name: 'Other', ...fields });

const getOption = (houses) =>
  listRestoreOptions(BACKUP_BOOKS, houses).find(({ id }) => id === HOUSE_ID);

const listDefaultIds = (houses) =>
  listDefaultHouseIds(listRestoreOptions(BACKUP_BOOKS, houses), houses);

test('counts the records and files of one house', () => {
  expect(getOption([])).toMatchObject({ recordCount: 14, fileCount: 3, sizeBytes: 3000 });
});

test.each([
  ['an unrelated house', 'new', {}],
  ['the original under a new name', 'duplicate', { id: HOUSE_ID }],
  ['a house of the same name', 'duplicate', { name: 'Storgata 1' }],
  [
    'a copy from an older backup',
    'duplicate',
    { restoredFrom: { ...restoredFrom, backupCreatedAt: '2026-01-01T00:00:00.000Z' } },
  ],
  ['a partial copy from this backup', 'incomplete', { restoredFrom, isRestoring: true }],
  ['a complete copy from this backup', 'restored', { restoredFrom }],
])('beside %s, the status is %s', (_, expectedStatus, fields) => {
  expect(getOption([buildOtherHouse(fields)]).status).toBe(expectedStatus);
});

test('a duplicate is not preselected', () => {
  expect(listDefaultIds([buildHouse()])).toEqual([CABIN_ID]);
});

test('only as many houses as fit are preselected', () => {
  expect(listDefaultIds([buildOtherHouse(), buildOtherHouse(), buildOtherHouse()])).toHaveLength(1);
});

test('an incomplete house is preselected at the house limit', () => {
  const incompleteHouse = buildOtherHouse({ restoredFrom, isRestoring: true });
  const houses = [incompleteHouse, buildOtherHouse(), buildOtherHouse(), buildOtherHouse()];
  expect(listDefaultIds(houses)).toEqual([HOUSE_ID]);
});
