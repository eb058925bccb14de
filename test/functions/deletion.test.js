import { createChunkId, createFileKey } from '../../domain/files.js';
import { beginAccountDeletion, beginHouseDeletion } from '../../functions/deletion/deletionJobs.js';
import { recountStorage } from '../../functions/files/storageQuota.js';
import {
  buildBooks,
  buildContract,
  buildExpense,
  buildHouse,
  buildOtherIncome,
  buildPayment,
  buildProfile,
  buildRecurringRule,
  buildRentChange,
  createId,
} from '../support/books.js';
import {
  auth,
  callAs,
  countDocumentsWith,
  createLandlord,
  createUser,
  db,
  readDocument,
  seedRecords,
} from '../support/emulator.js';
import { createServer } from './support/inProcess.js';
import { attachFile, createList, readStorageBytes, storeFile } from './support/records.js';

// A deletion that has only begun is what a crash of the function leaves behind.
const CRASHED_SERVER = { db, clock: { now: () => new Date('1991-01-01T12:00Z') } };

const resumeDeletions = () =>
  createServer({ now: '1991-01-01T12:30Z' }).runSchedule('resumeDeletions');

const deleteHouse = (user, houseId = user.houseId) => callAs(user, 'deleteHouse', { houseId });

/** The first house has `expenseCount` expenses. Each house has one receipt. */
const createLandlordWithTwoHouses = async (expenseCount = 1) => {
  const secondHouse = buildHouse({ id: createId() });
  const contract = buildContract();
  const landlord = await createLandlord(
    buildBooks({
      houses: [buildHouse(), secondHouse],
      expenses: [
        buildExpense({ houseId: secondHouse.id }),
        ...createList(expenseCount, () => buildExpense()),
      ],
      contracts: [contract],
      tenancyChanges: [buildRentChange(contract)],
      payments: [buildPayment(contract)],
      otherIncomes: [buildOtherIncome()],
      recurringRules: [buildRecurringRule()],
      submissions: [{ id: createId(), year: 2026 }],
    }),
  );
  for (const expense of landlord.books.expenses.slice(0, 2)) await attachFile(landlord, expense);
  return landlord;
};

const SECOND_HOUSE_ONLY = {
  accounts: 1,
  profiles: 1,
  submissions: 1,
  houses: 1,
  expenses: 1,
  attachments: 1,
  files: 1,
  fileChunks: 1,
};

describe('deleteHouse', () => {
  test('deletes 5,000 records and the files, and nothing of the other house', async () => {
    const landlord = await createLandlordWithTwoHouses(5000);
    await deleteHouse(landlord);

    expect(await countDocumentsWith('houseId', landlord.houseId)).toEqual({});
    expect(await countDocumentsWith('authUserId', landlord.userId)).toEqual(SECOND_HOUSE_ONLY);
  }, 180_000);

  test("updates the account's house ids and refunds the quota", async () => {
    const landlord = await createLandlordWithTwoHouses();
    await deleteHouse(landlord);
    expect(await readDocument('accounts', landlord.userId)).toMatchObject({
      houseIds: [landlord.books.houses[1].id],
      deletedHouseIds: [landlord.houseId],
      storageBytes: 1000,
    });
  });

  test("keeps the charge for the other house's concurrent uploads", async () => {
    const landlord = await createLandlordWithTwoHouses();
    const secondHouse = { userId: landlord.userId, houseId: landlord.books.houses[1].id };
    const uploadFiles = async () => {
      for (let index = 0; index < 20; index += 1) await storeFile(secondHouse);
    };
    await Promise.all([deleteHouse(landlord), uploadFiles()]);
    expect(await readStorageBytes(landlord)).toBe(21_000);
  });

  test('deletes a half-uploaded file', async () => {
    const landlord = await createLandlord();
    const { userId, houseId } = landlord;
    const fileKey = createFileKey(houseId, createId());
    await callAs(landlord, 'reserveFile', { fileKey, mime: 'image/png', sizeBytes: 10_000_000 });
    const chunks = createList(9, (index) => ({
      id: createChunkId(fileKey, index),
      houseId,
      fileKey,
    }));
    await seedRecords(userId, 'fileChunks', chunks);

    await deleteHouse(landlord);
    expect(await countDocumentsWith('houseId', houseId)).toEqual({});
  });

  test('a repeated call succeeds and refunds nothing twice', async () => {
    const landlord = await createLandlordWithTwoHouses();
    await deleteHouse(landlord);
    await deleteHouse(landlord);
    expect(await readStorageBytes(landlord)).toBe(1000);
  });

  test("refuses another user's house", async () => {
    const { houseId } = await createLandlord();
    await expect(deleteHouse(await createLandlord(), houseId)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test.each([
    ['the schedule', resumeDeletions],
    ['a repeated call', deleteHouse],
  ])('%s finishes an interrupted deletion', async (_, finishDeletion) => {
    const landlord = await createLandlordWithTwoHouses();
    await beginHouseDeletion(CRASHED_SERVER, landlord.userId, landlord.houseId);
    await finishDeletion(landlord);

    expect(await countDocumentsWith('authUserId', landlord.userId)).toEqual(SECOND_HOUSE_ONLY);
    expect(await readStorageBytes(landlord)).toBe(1000);
  });

  test('the generator adds nothing to a house that is being deleted', async () => {
    const landlord = await createLandlordWithTwoHouses();
    await beginHouseDeletion(CRASHED_SERVER, landlord.userId, landlord.houseId);
    const server = createServer({ now: '2026-06-01T12:00Z' });
    expect((await server.callAs(landlord, 'generateRecurringExpenses')).createdCount).toBe(0);
  });

  test('no file is stored in a house that is being deleted', async () => {
    const landlord = await createLandlord();
    await beginHouseDeletion(CRASHED_SERVER, landlord.userId, landlord.houseId);
    await expect(storeFile(landlord)).rejects.toMatchObject({ code: 'houseDeleted' });
  });
});

test('concurrent storage recounts all succeed', async () => {
  const landlord = await createLandlordWithTwoHouses();
  await Promise.all(createList(3, () => recountStorage(db, landlord.userId)));
  expect(await readStorageBytes(landlord)).toBe(2000);
});

describe('deleteAccount', () => {
  const expectNoUserData = async ({ userId }) => {
    expect(await countDocumentsWith('authUserId', userId)).toEqual({});
    await expect(auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  };

  test("deletes the sign-in and every document with the user's id", async () => {
    const landlord = await createLandlordWithTwoHouses();
    await callAs(landlord, 'deleteAccount');
    await expectNoUserData(landlord);
  });

  test("keeps another user's documents", async () => {
    const { userId } = await createLandlord();
    await callAs(await createLandlord(), 'deleteAccount');
    expect(await countDocumentsWith('authUserId', userId)).toEqual({
      accounts: 1,
      houses: 1,
      profiles: 1,
    });
  });

  test('deletes a sign-in that has no profile', async () => {
    const user = await createUser();
    await callAs(user, 'deleteAccount');
    await expectNoUserData(user);
  });

  test('deletes the job of an interrupted house deletion', async () => {
    const landlord = await createLandlord();
    await beginHouseDeletion(CRASHED_SERVER, landlord.userId, landlord.houseId);
    await callAs(landlord, 'deleteAccount');
    await expectNoUserData(landlord);
  });

  test('the schedule finishes an interrupted deletion', async () => {
    const landlord = await createLandlordWithTwoHouses();
    await beginAccountDeletion(CRASHED_SERVER, landlord.userId);
    await resumeDeletions();
    await expectNoUserData(landlord);
  });

  test('no house is created while the account is being deleted', async () => {
    const landlord = await createLandlord();
    await beginAccountDeletion(CRASHED_SERVER, landlord.userId);
    await expect(
      callAs(landlord, 'createHouse', buildHouse({ id: createId() })),
    ).rejects.toMatchObject({ code: 'accountDeleted' });
  });

  test("a deleted user's unexpired token creates no new profile", async () => {
    const landlord = await createLandlord();
    await callAs(landlord, 'deleteAccount');
    await expect(
      createServer().callAs(landlord, 'createProfile', buildProfile()),
    ).rejects.toMatchObject({ code: 'accountDeleted' });
  });
});
