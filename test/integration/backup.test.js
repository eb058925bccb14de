import { createFileBytes } from '../support/backupBooks.js';
import {
  downloadAllFiles,
  encodeAndSort,
  openBackupDevice,
  openDeviceWithBooks,
  restoreBackup,
  saveBackup,
} from '../support/backupDevice.js';
import { readBackupZip } from '../support/backupZips.js';
import { buildAttachment, buildBooks, buildExpense, buildRecurringRule } from '../support/books.js';
import { buildDraft, closeDevices } from '../support/device.js';
import { callAs, createLandlord, db, seedRecords } from '../support/emulator.js';
import { createSentCase, signAs } from '../support/emulator/signingCases.js';
import { buildFourHouseBooks, prepareReturn } from '../support/taxBooks.js';

afterEach(closeDevices);

const restoreIntoNewAccount = async (zip) => {
  const device = await openDeviceWithBooks(buildBooks({ houses: [] }));
  await restoreBackup(device, zip);
  await device.services.server.call('generateRecurringExpenses', {}, ['expenses']);
  return device;
};

describe('offline', () => {
  let device;
  let houseId;
  beforeEach(async () => {
    device = await openDeviceWithBooks(buildBooks());
    houseId = device.landlord.houseId;
    device.setOnline(false);
  });

  const createUnsyncedRule = async () => {
    const rule = buildRecurringRule({ houseId, endDate: '2026-02-15' });
    await device.services.recurring.createRule(rule);
    return { firstInstance: device.books.expenses[0] };
  };

  const listRestoredDates = async () => {
    const { books } = await restoreIntoNewAccount(await saveBackup(device));
    return books.expenses.map(({ date }) => date).sort();
  };

  test('an unsynced expense and its file are backed up', async () => {
    const bytes = createFileBytes('unsynced', { sizeBytes: 1_500_000 });
    const added = [buildDraft({ bytes })];
    await device.services.records.saveRecord('expenses', buildExpense({ houseId }), { added });
    const otherDevice = await restoreIntoNewAccount(await saveBackup(device));
    expect(await downloadAllFiles(otherDevice)).toEqual(encodeAndSort([bytes]));
  });

  test('the backup reports that it may be out of date', async () => {
    expect(await device.services.backups.shareBackup()).toMatchObject({ isUpToDate: false });
  });

  test("an unsynced rule's first instance is not doubled", async () => {
    await createUnsyncedRule();
    expect(await listRestoredDates()).toEqual(['2026-01-01', '2026-02-01']);
  });

  test("an unsynced rule's re-dated first instance is not doubled", async () => {
    const { firstInstance } = await createUnsyncedRule();
    await device.services.records.saveRecord('expenses', { ...firstInstance, date: '2026-01-09' });
    expect(await listRestoredDates()).toEqual(['2026-01-09', '2026-02-01']);
  });

  test("an unsynced rule's deleted first instance does not return", async () => {
    const { firstInstance } = await createUnsyncedRule();
    await device.services.records.deleteRecord('expenses', firstInstance);
    expect(await listRestoredDates()).toEqual(['2026-02-01']);
  });
});

describe('with a receipt that is only on the server', () => {
  const RECEIPT_PATH = 'Storgata 1/Expenses/2026/2026-03-01 Rørlegger AS.jpg';
  let device;
  beforeEach(async () => {
    const expense = buildExpense();
    device = await openDeviceWithBooks(
      buildBooks({ expenses: [expense], attachments: [buildAttachment(expense)] }),
    );
  });

  test('a missing file fails the backup, and is named', async () => {
    await db.doc(`files/${device.books.attachments[0].fileKey}`).delete();
    await expect(saveBackup(device)).rejects.toMatchObject({
      code: 'backupSourceMissing',
      details: { path: RECEIPT_PATH },
    });
  });

  test('a failed download fails the backup, and is named', async () => {
    device.shouldLoseResponse = () => true;
    await expect(saveBackup(device)).rejects.toMatchObject({
      code: 'backupDownloadFailed',
      details: { path: RECEIPT_PATH },
    });
  });

  test('the backup needs a connection', async () => {
    device.setOnline(false);
    await expect(saveBackup(device)).rejects.toMatchObject({ code: 'offline' });
  });

  test("the backup does not fill the device's file cache", async () => {
    await saveBackup(device);
    expect(await device.adapters.deviceFiles.list()).toEqual([]);
  });
});

test('a record that another device has just saved is backed up', async () => {
  const device = await openDeviceWithBooks(buildBooks());
  const expense = buildExpense({ houseId: device.landlord.houseId });
  await seedRecords(device.landlord.userId, 'expenses', [expense]);
  expect((await readBackupZip(await saveBackup(device))).books.expenses).toEqual([expense]);
});

test('a lease that both parties signed with e-ID returns with both its PDFs', async () => {
  const signingCase = await createSentCase();
  await signAs(signingCase, 'landlord', 'tenant');
  const device = await openBackupDevice(signingCase.landlord);
  const signedBytes = await device.adapters.mediaStore.get(device.books.contracts[0].signedPdfKey);
  const otherDevice = await restoreIntoNewAccount(await saveBackup(device));
  expect(await downloadAllFiles(otherDevice)).toEqual(
    encodeAndSort([signingCase.pdfBytes, signedBytes]),
  );
});

test.each(['rental_attachment', 'tax_return_income'])(
  'a %s that the portal accepted returns as filed by hand',
  async (formType) => {
    const landlord = await createLandlord(buildFourHouseBooks());
    const previewedPayload = prepareReturn(landlord.books, { formType }).payload;
    await callAs(landlord, 'submitToTaxPortal', { year: 2026, formType, previewedPayload });
    const { books } = await restoreIntoNewAccount(
      await saveBackup(await openBackupDevice(landlord)),
    );
    expect(books.submissions).toMatchObject([{ year: 2026, formType, status: 'filed_by_hand' }]);
  },
);
