import { devAdapters } from '../../dev/functions/index.js';
import { beginHouseDeletion } from '../../functions/deletion/deletionJobs.js';
import { buildBooks, buildHouse, createId } from '../support/books.js';
import {
  callAs,
  createLandlord,
  createUser,
  listRecords,
  readDocument,
} from '../support/emulator.js';
import { collectOutcomes, createList } from './support/records.js';

const buildNewHouse = (fields) => buildHouse({ id: createId(), ...fields });

const createLandlordWithHouses = (houseCount) =>
  createLandlord(buildBooks({ houses: createList(houseCount, () => buildNewHouse()) }));

const createHouse = (user, fields) => callAs(user, 'createHouse', buildNewHouse(fields));

test('stores the house and lists it in the account', async () => {
  const landlord = await createLandlordWithHouses(0);
  const { id } = await createHouse(landlord, { name: ' Hytta ' });

  expect(await listRecords(landlord, 'houses')).toMatchObject([
    { id, name: 'Hytta', revision: 1, createdAt: expect.any(String) },
  ]);
  expect((await readDocument('accounts', landlord.userId)).houseIds).toEqual([id]);
});

test.each(['note', 'taxSettings', 'decliningFromYear'])(
  'omits %s when it is null',
  async (field) => {
    const { id } = await createHouse(await createLandlord(), { [field]: null });
    expect(await readDocument('houses', id)).not.toHaveProperty(field);
  },
);

test('refuses a fifth house', async () => {
  await expect(createHouse(await createLandlordWithHouses(4))).rejects.toMatchObject({
    code: 'houseLimit',
    message: 'Maximum 4 houses',
  });
});

test('20 concurrent calls leave exactly 4 houses', async () => {
  const landlord = await createLandlordWithHouses(0);
  const outcomes = await collectOutcomes(createList(20, () => createHouse(landlord)));

  expect(outcomes).toEqual([...Array(16).fill('houseLimit'), ...Array(4).fill('ok')]);
  expect(await listRecords(landlord, 'houses')).toHaveLength(4);
}, 180_000);

test('repeating the call for the fourth house succeeds', async () => {
  const landlord = await createLandlordWithHouses(3);
  const { id } = await createHouse(landlord);
  expect(await createHouse(landlord, { id })).toEqual({ id });
});

test('a late repeat does not bring a deleted house back', async () => {
  const landlord = await createLandlord();
  await callAs(landlord, 'deleteHouse', { houseId: landlord.houseId });
  await expect(createHouse(landlord, { id: landlord.houseId })).rejects.toMatchObject({
    code: 'houseDeleted',
  });
});

test("refuses the id of another user's house", async () => {
  const { houseId } = await createLandlord();
  await expect(createHouse(await createLandlord(), { id: houseId })).rejects.toMatchObject({
    code: 'invalidInput',
  });
});

test('refuses the id of a house that another user is deleting', async () => {
  const { userId, houseId } = await createLandlord();
  await beginHouseDeletion(devAdapters, userId, houseId);
  await expect(createHouse(await createLandlord(), { id: houseId })).rejects.toMatchObject({
    code: 'invalidInput',
  });
});

test('refuses a user without a profile', async () => {
  await expect(createHouse(await createUser())).rejects.toMatchObject({ code: 'profileMissing' });
});
