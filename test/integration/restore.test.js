import { readFileSync } from 'node:fs';

import { BOOKS_COLLECTIONS } from '../../domain/collections.js';
import { STORAGE_QUOTA_BYTES } from '../../domain/files.js';
import { listImports } from '../../domain/import/listImports.js';
import { createInstance } from '../../domain/recurring.js';
import { computeYearReport } from '../../domain/report/yearReport.js';
import { listPayloadDifferences } from '../../domain/tax/payloadDifferences.js';
import { buildCompleteBooks, createFilesOf } from '../support/backupBooks.js';
import {
  deleteAllHouses,
  downloadAllFiles,
  encodeAndSort,
  openDeviceWithBooks,
  restoreBackup,
  saveBackup,
} from '../support/backupDevice.js';
import { corruptByteAt, FORMAT_1_BACKUP_PATH, writeBackupZip } from '../support/backupZips.js';
import { buildBooks, buildExpense, buildProfile, buildRecurringRule } from '../support/books.js';
import { closeDevices } from '../support/device.js';
import { countDocumentsWith, db, readDocument } from '../support/emulator.js';
import { buildFourHouseBooks, prepareReturn } from '../support/taxBooks.js';

const BOOKS = buildCompleteBooks();
const ZIP = writeBackupZip(BOOKS);
const FILE_CONTENTS = encodeAndSort(createFilesOf(BOOKS).map(({ bytes }) => bytes));

afterEach(closeDevices);

const openEmptyAccount = (fields) => openDeviceWithBooks(buildBooks({ houses: [], ...fields }));

const computeReports = (books) =>
  Array.from({ length: 15 }, (_, index) => {
    const { houses, ...report } = computeYearReport(books, { year: 2022 + index });
    return report;
  });

const countDocuments = (device) => countDocumentsWith('authUserId', device.landlord.userId);

const expectCompleteRestore = async (device) => {
  await device.services.server.call('generateRecurringExpenses', {}, BOOKS_COLLECTIONS);
  expect(computeYearReport(device.books, { year: 2026 }).taxDue).toBe(20_350_00);
  expect(computeReports(device.books)).toEqual(computeReports(BOOKS));
  expect(await downloadAllFiles(device)).toEqual(FILE_CONTENTS);
  expect(await countDocuments(device)).toMatchObject({
    houses: 2,
    contracts: 2,
    expenses: 4,
    payments: 1,
    submissions: 1,
    files: 6,
  });
  expect(device.books.houses.filter((house) => house.isRestoring)).toEqual([]);
};

describe('gives the same reports and files', () => {
  test('after each of two deletions of the houses', async () => {
    const device = await openDeviceWithBooks(BOOKS);
    const zip = await saveBackup(device);
    for (let attempt = 0; attempt < 2; attempt += 1) {
      await deleteAllHouses(device);
      await restoreBackup(device, zip);
      await expectCompleteRestore(device);
    }
  });

  test('in a second account while the first exists', async () => {
    const firstDevice = await openDeviceWithBooks(BOOKS);
    const originalCounts = await countDocuments(firstDevice);
    const secondDevice = await openEmptyAccount();
    await restoreBackup(secondDevice, await saveBackup(firstDevice));
    await expectCompleteRestore(secondDevice);
    expect(await countDocuments(firstDevice)).toEqual(originalCounts);
  });

  test('from a backup of restored houses', async () => {
    const device = await openEmptyAccount();
    await restoreBackup(device, ZIP);
    const zip = await saveBackup(device);
    await deleteAllHouses(device);
    await restoreBackup(device, zip);
    await expectCompleteRestore(device);
  });

  test('from the format 1 fixture', async () => {
    const device = await openEmptyAccount();
    await restoreBackup(device, readFileSync(FORMAT_1_BACKUP_PATH));
    await expectCompleteRestore(device);
  });

  test('for four houses with different uses and shares', async () => {
    const books = buildFourHouseBooks();
    const device = await openEmptyAccount();
    await restoreBackup(device, writeBackupZip(books));
    expect(computeYearReport(device.books, { year: 2026 }).taxDue).toBe(37_568_00);
    expect(computeReports(device.books)).toEqual(computeReports(books));
  });

  test('for more records than one batch holds', async () => {
    const device = await openEmptyAccount();
    const expenses = Array.from({ length: 401 }, () => buildExpense());
    await restoreBackup(device, writeBackupZip(buildBooks({ expenses })));
    expect(computeYearReport(device.books, { year: 2026 }).expenses).toBe(401_000_00);
  });
});

describe('an interrupted restore', () => {
  const restoreUntilKilled = (device, stopPhase, stopCount) =>
    new Promise((resolve, reject) => {
      const onProgress = ({ phase, doneCount }) => {
        if (phase === stopPhase && doneCount >= stopCount) resolve(device.restartApp());
      };
      restoreBackup(device, ZIP, { task: { onProgress } }).catch(reject);
    });

  test('leaves its houses marked as incomplete', async () => {
    const device = await openEmptyAccount();
    await restoreUntilKilled(device, 'records', 1);
    expect(device.books.houses).toMatchObject([{ isRestoring: true }, { isRestoring: true }]);
  });

  test.each(['records', 'upload'])('resumes after the app is killed in phase %s', async (phase) => {
    const device = await openEmptyAccount();
    await restoreUntilKilled(device, phase, 3);
    await restoreBackup(device, ZIP);
    await expectCompleteRestore(device);
    expect((await readDocument('accounts', device.landlord.userId)).storageBytes).toBe(6000);
  });

  test('resumes after a lost response of each callable', async () => {
    const device = await openEmptyAccount();
    const { server } = device.services;
    const { call } = server;
    for (const failingName of [
      'beginRestore',
      'restoreRecords',
      'restoreFilings',
      'finishRestore',
    ]) {
      server.call = async (name, input) => {
        const result = await call(name, input);
        if (name === failingName) throw new Error('Response lost');
        return result;
      };
      await expect(restoreBackup(device, ZIP)).rejects.toThrow('Response lost');
    }
    server.call = call;
    await restoreBackup(device, ZIP);
    await expectCompleteRestore(device);
  });
});

describe('changes nothing', () => {
  test('when the last file has a flipped byte', async () => {
    const device = await openEmptyAccount();
    const zip = corruptByteAt(ZIP, 'Lease of Åse');
    await expect(restoreBackup(device, zip)).rejects.toMatchObject({ code: 'backupFileCorrupt' });
    expect(await countDocuments(device)).toEqual({ accounts: 1, profiles: 1 });
  });

  test('when the files exceed the remaining quota', async () => {
    const device = await openEmptyAccount();
    await db
      .doc(`accounts/${device.landlord.userId}`)
      .update({ storageBytes: STORAGE_QUOTA_BYTES - 5999 });
    await expect(restoreBackup(device, ZIP)).rejects.toMatchObject({
      code: 'restoreQuotaExceeded',
    });
    expect(await countDocuments(device)).toEqual({ accounts: 1, profiles: 1 });
  });
});

test('restores only the chosen house', async () => {
  const device = await openEmptyAccount();
  await restoreBackup(device, ZIP, { houseIds: [BOOKS.houses[1].id] });
  expect(await countDocuments(device)).toEqual({
    accounts: 1,
    profiles: 1,
    houses: 1,
    expenses: 1,
    shortTermRentals: 1,
    submissions: 1,
  });
});

test('an import stays one import, with its keys, when its houses are restored separately', async () => {
  const device = await openEmptyAccount();
  for (const { id } of BOOKS.houses) await restoreBackup(device, ZIP, { houseIds: [id] });
  expect(listImports(device.books)).toMatchObject([{ counts: { expenses: 1, payments: 1 } }]);
  expect(device.books.payments[0].importKey).toBe('2026-01-01|1000000|olahansen');
});

test('a filing matches the restored books although a house was renamed after it', async () => {
  const houses = BOOKS.houses.map((house) => ({ ...house, name: `${house.name} B` }));
  const device = await openEmptyAccount();
  await restoreBackup(device, writeBackupZip({ ...BOOKS, houses }));
  const [filing] = device.books.submissions;
  expect(listPayloadDifferences(filing.payload, prepareReturn(device.books).payload)).toEqual([]);
});

test.each([
  [undefined, 0.185],
  [0.22, 0.22],
])(
  'with the option taxRate %p, a profile rate of 0.185 becomes %p',
  async (taxRate, expectedRate) => {
    const device = await openEmptyAccount({ profile: buildProfile({ taxRate: 0.185 }) });
    await restoreBackup(device, writeBackupZip(buildBooks()), { taxRate });
    expect(device.books.profile).toMatchObject(buildProfile({ taxRate: expectedRate }));
  },
);

test('two accounts that restore one backup both get the instances of a deleted rule', async () => {
  const instance = createInstance(buildRecurringRule(), '2026-01-01');
  const zip = writeBackupZip(buildBooks({ expenses: [instance] }));
  await restoreBackup(await openEmptyAccount(), zip);
  const secondDevice = await openEmptyAccount();
  await restoreBackup(secondDevice, zip);
  expect(secondDevice.books.expenses).toMatchObject([{ date: '2026-01-01', amount: 500_00 }]);
});
