import { STORAGE_QUOTA_BYTES } from '../../domain/files.js';
import { createMediaStore } from '../../functions/files/mediaStore.js';
import {
  buildAcceptedFiling,
  buildEidSignedContract,
  buildSentContract,
} from '../support/backupBooks.js';
import { BACKUP_CREATED_AT as backupCreatedAt } from '../support/backupZips.js';
import {
  buildAttachment,
  buildBooks,
  buildExpense,
  buildHouse,
  HOUSE_ID,
} from '../support/books.js';
import {
  callAs,
  createLandlord,
  db,
  listRecords,
  readDocument,
  seedRecords,
} from '../support/emulator.js';
import { buildFourHouseBooks, buildOneFlatBooks } from '../support/taxBooks.js';
import { storeFile, tombstoneRecord } from './support/records.js';

const beginRestore = (user) =>
  callAs(user, 'beginRestore', { backupCreatedAt, house: buildHouse() });

/** Returns a landlord whose only house is being restored. */
const createRestoringLandlord = async () => {
  const landlord = await createLandlord(buildBooks({ houses: [] }));
  return { ...landlord, houseId: (await beginRestore(landlord)).id };
};

const restoreRecord = (landlord, collection, record) =>
  callAs(landlord, 'restoreRecords', {
    houseId: landlord.houseId,
    collection,
    records: [{ ...record, houseId: landlord.houseId }],
  });

const checkCapacity = (user, sizeBytes) =>
  callAs(user, 'checkRestoreCapacity', { backupCreatedAt, houses: [{ id: HOUSE_ID, sizeBytes }] });

describe('beginRestore', () => {
  test('a repeated call returns the same house', async () => {
    const landlord = await createRestoringLandlord();
    expect(await beginRestore(landlord)).toEqual({ id: landlord.houseId });
  });

  test('refuses a fifth house', async () => {
    const landlord = await createLandlord(buildFourHouseBooks());
    await expect(beginRestore(landlord)).rejects.toMatchObject({ code: 'houseLimit' });
  });
});

describe('checkRestoreCapacity', () => {
  test('refuses a fifth house', async () => {
    const landlord = await createLandlord(buildFourHouseBooks());
    await expect(checkCapacity(landlord, 0)).rejects.toMatchObject({ code: 'houseLimit' });
  });

  test('does not count the files of an interrupted restore twice', async () => {
    const landlord = await createRestoringLandlord();
    await storeFile(landlord);
    await expect(checkCapacity(landlord, STORAGE_QUOTA_BYTES)).resolves.toBeNull();
  });

  test('refuses one byte past the quota', async () => {
    const landlord = await createRestoringLandlord();
    await expect(checkCapacity(landlord, STORAGE_QUOTA_BYTES + 1)).rejects.toMatchObject({
      details: { code: 'restoreQuotaExceeded', requiredMegabytes: 2049, freeMegabytes: 2048 },
    });
  });
});

describe('restoreRecords', () => {
  let landlord;
  beforeEach(async () => {
    landlord = await createRestoringLandlord();
  });

  test.each([
    ['an e-ID signature', { status: 'signed', signingMethod: 'paper' }, buildEidSignedContract()],
    ['an open order', { status: 'cancelled' }, buildSentContract()],
    ['one signature', { status: 'cancelled' }, buildSentContract({ status: 'partially_signed' })],
  ])('a contract with %s is stored as %j', async (_, expectedFields, contract) => {
    await restoreRecord(landlord, 'contracts', contract);
    const { status, signingMethod, signingOrderId, pdfKey, signedPdfKey } = await readDocument(
      'contracts',
      contract.id,
    );
    expect({ status, signingMethod, signingOrderId, pdfKey, signedPdfKey }).toEqual(expectedFields);
  });

  test('validates a record like typed input', async () => {
    await expect(
      restoreRecord(landlord, 'expenses', buildExpense({ amount: 0 })),
    ).rejects.toMatchObject({
      details: { code: 'invalidInput', field: '0.amount', fieldCode: 'amountNotPositive' },
    });
  });

  test('ignores an owner in the record', async () => {
    const expense = buildExpense({ authUserId: 'other-user' });
    await restoreRecord(landlord, 'expenses', expense);
    expect((await readDocument('expenses', expense.id)).authUserId).toBe(landlord.userId);
  });

  test('does not bring back a record that was deleted between two attempts', async () => {
    const expense = buildExpense();
    await restoreRecord(landlord, 'expenses', expense);
    await tombstoneRecord('expenses', expense.id);
    await restoreRecord(landlord, 'expenses', expense);
    expect(await listRecords(landlord, 'expenses')).toEqual([]);
  });

  test("refuses the id of another user's record", async () => {
    const { books } = await createLandlord(buildOneFlatBooks());
    await expect(restoreRecord(landlord, 'expenses', books.expenses[0])).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test("refuses another user's house", async () => {
    const otherLandlord = { ...(await createLandlord()), houseId: landlord.houseId };
    await expect(restoreRecord(otherLandlord, 'expenses', buildExpense())).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('refuses a record of another house', async () => {
    const input = { houseId: landlord.houseId, collection: 'expenses', records: [buildExpense()] };
    await expect(callAs(landlord, 'restoreRecords', input)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('refuses a house whose restore is finished', async () => {
    await callAs(landlord, 'finishRestore', { houseId: landlord.houseId });
    await expect(restoreRecord(landlord, 'expenses', buildExpense())).rejects.toMatchObject({
      code: 'restoreFinished',
    });
  });

  test('refuses an attachment whose file is not uploaded', async () => {
    const expense = buildExpense({ houseId: landlord.houseId });
    await restoreRecord(landlord, 'expenses', expense);
    await expect(
      restoreRecord(landlord, 'attachments', buildAttachment(expense)),
    ).rejects.toMatchObject({ code: 'fileMissing' });
  });

  test('adds no file to a contract that was sent for signing between two attempts', async () => {
    const contract = buildSentContract({ houseId: landlord.houseId });
    const photo = buildAttachment(contract, { ownerType: 'contract', kind: 'photo' });
    await seedRecords(landlord.userId, 'contracts', [contract]);
    await createMediaStore(db, landlord.userId).put(photo.fileKey, Buffer.alloc(1000), photo.mime);
    await restoreRecord(landlord, 'attachments', photo);
    expect(await listRecords(landlord, 'attachments')).toEqual([]);
  });
});

describe('restoreFilings', () => {
  const filing = buildAcceptedFiling(buildOneFlatBooks());

  test("stores an accepted filing as filed by hand, without the portal's receipt", async () => {
    const landlord = await createLandlord();
    await callAs(landlord, 'restoreFilings', { filings: [filing] });
    const [{ status, payload, receiptRef }] = await listRecords(landlord, 'submissions');
    expect({ status, payload, receiptRef }).toEqual({
      status: 'filed_by_hand',
      payload: filing.payload,
    });
  });

  test('leaves a year that the account has filed', async () => {
    const landlord = await createLandlord(buildBooks({ submissions: [filing] }));
    await callAs(landlord, 'restoreFilings', { filings: [filing] });
    expect(await listRecords(landlord, 'submissions')).toMatchObject([{ status: 'accepted' }]);
  });
});
