import {
  buildBooks,
  buildContract,
  buildDepreciationItem,
  buildExpense,
  buildPayment,
  buildRentChange,
  createId,
  HOUSE_ID,
} from '../support/books.js';
import {
  createLandlord,
  listRecords,
  readDocument,
  seedRecords,
  waitUntil,
} from '../support/emulator.js';
import { createServer } from './support/inProcess.js';
import {
  attachFile,
  readStorageBytes,
  storeFile,
  tombstoneRecord,
  updateDocument,
} from './support/records.js';

const waitForEmptyStorage = (landlord) =>
  waitUntil(async () => (await readStorageBytes(landlord)) === 0);

const runSweep = () => createServer({ now: '1992-01-10T03:00Z' }).runSchedule('sweepOrphans');

let landlord;

beforeEach(async () => {
  const contract = buildContract({ status: 'cancelled' });
  landlord = await createLandlord(
    buildBooks({
      expenses: [buildExpense()],
      depreciationItems: [buildDepreciationItem()],
      contracts: [contract],
      tenancyChanges: [buildRentChange(contract)],
      payments: [buildPayment(contract)],
      signatures: [{ id: createId(), houseId: HOUSE_ID, contractId: contract.id }],
    }),
  );
});

test('deleting an attachment removes its file and refunds the quota', async () => {
  const attachment = await attachFile(landlord, landlord.books.expenses[0]);
  await tombstoneRecord('attachments', attachment.id);
  await waitForEmptyStorage(landlord);

  expect(await listRecords(landlord, 'files')).toEqual([]);
  expect(await listRecords(landlord, 'fileChunks')).toEqual([]);
});

describe('deleting a contract', () => {
  const deleteContract = async () => {
    const [contract] = landlord.books.contracts;
    await attachFile(landlord, contract, 'contract');
    await updateDocument('contracts', contract.id, { pdfKey: await storeFile(landlord) });
    await tombstoneRecord('contracts', contract.id);
    await waitForEmptyStorage(landlord);
  };

  test('deletes its dependents, its photos and its PDF', async () => {
    await deleteContract();
    for (const collection of [
      'attachments',
      'tenancyChanges',
      'payments',
      'signatures',
      'fileChunks',
    ]) {
      expect(await listRecords(landlord, collection)).toEqual([]);
    }
  });

  test('leaves tombstones without content', async () => {
    await deleteContract();
    const [{ id }] = landlord.books.payments;
    expect(await readDocument('payments', id)).toEqual({
      id,
      authUserId: landlord.userId,
      houseId: landlord.houseId,
      deleted: true,
      revision: 2,
      operationIds: [],
      updatedAt: expect.anything(),
    });
  });

  test("keeps another user's payment that names the same contract", async () => {
    const otherLandlord = await createLandlord();
    await seedRecords(otherLandlord.userId, 'payments', [
      buildPayment(landlord.books.contracts[0]),
    ]);
    await deleteContract();
    expect(await listRecords(otherLandlord, 'payments')).toHaveLength(1);
  });
});

describe('sweepOrphans', () => {
  test.each([
    ['expenses', 'expense'],
    ['depreciationItems', 'depreciation'],
  ])(
    'deletes the remaining attachment of a deleted record in %s',
    async (collection, ownerType) => {
      const [owner] = landlord.books[collection];
      await attachFile(landlord, owner, ownerType);
      await tombstoneRecord(collection, owner.id, { updatedAt: new Date('1992-01-09T12:00Z') });
      await runSweep();
      expect(await listRecords(landlord, 'attachments')).toEqual([]);
    },
  );

  test.each([
    ['removes an unattached file after 7 days', '1992-01-03T02:00Z', 0],
    ['keeps a newer unattached file', '1992-01-03T04:00Z', 1000],
  ])('%s', async (_, updatedAt, expectedStorageBytes) => {
    await updateDocument('files', await storeFile(landlord), { updatedAt: new Date(updatedAt) });
    await runSweep();
    expect(await readStorageBytes(landlord)).toBe(expectedStorageBytes);
  });

  test('finishes an interrupted removal without waiting 7 days', async () => {
    const fields = { isRemoving: true, updatedAt: new Date('1992-01-10T02:00Z') };
    await updateDocument('files', await storeFile(landlord), fields);
    await runSweep();
    expect(await listRecords(landlord, 'files')).toEqual([]);
  });

  test('keeps an old file that is attached', async () => {
    const { fileKey } = await attachFile(landlord, landlord.books.expenses[0]);
    await updateDocument('files', fileKey, { updatedAt: new Date('1992-01-02T12:00Z') });
    await runSweep();
    expect(await readDocument('files', fileKey)).toMatchObject({ isReady: true });
  });
});
