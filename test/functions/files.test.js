import { randomBytes } from 'node:crypto';

import { createFileKey } from '../../domain/files.js';
import { createMediaStore } from '../../functions/files/mediaStore.js';
import { buildContract, buildExpense, createId } from '../support/books.js';
import {
  callAs,
  countDocumentsWith,
  createLandlord,
  db,
  readDocument,
  seedRecords,
} from '../support/emulator.js';
import {
  attachFile,
  collectOutcomes,
  readStorageBytes,
  storeFile,
  updateDocument,
} from './support/records.js';

let landlord;
let fileKey;
let mediaStore;

beforeEach(async () => {
  landlord = await createLandlord();
  fileKey = createFileKey(landlord.houseId, createId());
  mediaStore = createMediaStore(db, landlord.userId);
});

describe('reserveFile', () => {
  const reserveFile = (input, user = landlord) =>
    callAs(user, 'reserveFile', { fileKey, mime: 'image/jpeg', sizeBytes: 1000, ...input });

  test('creates a pending file', async () => {
    expect(await reserveFile({ sizeBytes: 720_001 })).toEqual({ isReady: false });
    expect(await readDocument('files', fileKey)).toMatchObject({
      houseId: landlord.houseId,
      chunkCount: 2,
      isReady: false,
    });
  });

  test('charges the quota once for a repeated call', async () => {
    await reserveFile();
    await reserveFile();
    expect(await readStorageBytes(landlord)).toBe(1000);
  });

  test('reports a file that is already uploaded', async () => {
    expect(await reserveFile({ fileKey: await storeFile(landlord) })).toEqual({ isReady: true });
  });

  test.each([{ sizeBytes: 1001 }, { mime: 'image/png' }])(
    'refuses the same key with %j',
    async (input) => {
      await reserveFile();
      await expect(reserveFile(input)).rejects.toMatchObject({ code: 'fileMismatch' });
    },
  );

  test('accepts only one of two concurrent files that each fill the 2 GiB quota', async () => {
    await updateDocument('accounts', landlord.userId, { storageBytes: 2_147_482_648 });
    const secondKey = createFileKey(landlord.houseId, createId());
    const outcomes = await collectOutcomes([reserveFile(), reserveFile({ fileKey: secondKey })]);

    expect(outcomes).toEqual(['ok', 'storageFull']);
    expect(await readStorageBytes(landlord)).toBe(2_147_483_648);
  });

  test.each([
    { sizeBytes: 0 },
    { sizeBytes: 10_485_761 },
    { mime: 'text/html' },
    { fileKey: 'a/b' },
  ])('refuses %j', async (input) => {
    await expect(reserveFile(input)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test("refuses a key in another user's house", async () => {
    await expect(reserveFile({}, await createLandlord())).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('removeFile', () => {
  const removeFile = (key, user = landlord) => callAs(user, 'removeFile', { fileKey: key });

  test('removes a 10 MiB file and all its chunks', async () => {
    await mediaStore.put(fileKey, Buffer.alloc(10_485_760), 'application/pdf');
    await removeFile(fileKey);
    expect(await countDocumentsWith('houseId', landlord.houseId)).toEqual({});
  });

  test('refunds the quota once for a repeated call', async () => {
    const storedKey = await storeFile(landlord);
    await removeFile(storedKey);
    await removeFile(storedKey);
    expect(await readStorageBytes(landlord)).toBe(0);
  });

  test("refuses an attachment's file", async () => {
    const attachment = await attachFile(landlord, buildExpense({ houseId: landlord.houseId }));
    await expect(removeFile(attachment.fileKey)).rejects.toMatchObject({ code: 'fileInUse' });
  });

  test.each(['pdfKey', 'signedPdfKey'])("refuses the file in a contract's %s", async (field) => {
    const contract = buildContract({
      houseId: landlord.houseId,
      [field]: await storeFile(landlord),
    });
    await seedRecords(landlord.userId, 'contracts', [contract]);
    await expect(removeFile(contract[field])).rejects.toMatchObject({ code: 'fileInUse' });
  });

  test("leaves another user's file alone", async () => {
    const storedKey = await storeFile(landlord);
    await removeFile(storedKey, await createLandlord());
    expect(await mediaStore.get(storedKey)).toHaveLength(1000);
  });
});

describe("the server's MediaStore", () => {
  test.each([1, 720_000, 1_440_001])('returns %i bytes unchanged', async (sizeBytes) => {
    const bytes = randomBytes(sizeBytes);
    await mediaStore.put(fileKey, bytes, 'application/pdf');
    expect((await mediaStore.get(fileKey)).equals(bytes)).toBe(true);
  });

  test("does not return another user's file", async () => {
    const foreignKey = await storeFile(await createLandlord());
    await expect(mediaStore.get(foreignKey)).rejects.toMatchObject({ code: 'fileMissing' });
  });
});
