import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { readBackup } from '../../../domain/backup/backupReader.js';
import { buildCompleteBooks, createFileBytes, createFilesOf } from '../../support/backupBooks.js';
import {
  corruptByteAt,
  createZipSource,
  editBooksFile,
  editZip,
  extractBooksFile,
  readBackupZip,
  writeBackupZip,
} from '../../support/backupZips.js';
import { buildAttachment, buildBooks, buildExpense, createId } from '../../support/books.js';

const BOOKS = buildCompleteBooks();
const ZIP = writeBackupZip(BOOKS);
const FILE_CONTENTS = createFilesOf(BOOKS).map(({ bytes }) => bytes);
const RECEIPT_PATH = 'Storgata 1/Expenses/2026/2026-03-01 Rørlegger AS.pdf';

const readAllFiles = async (zip) => {
  const { books, readFile } = await readBackupZip(zip);
  return Promise.all(books.attachments.map(readFile));
};

const renameEntries = (renamePath) =>
  Object.fromEntries(
    Object.entries(unzipSync(ZIP)).map(([path, bytes]) => [renamePath(path), bytes]),
  );

/** Returns a copy of ZIP with `value` at `fieldOffset` of its first central directory header. */
const patchDirectoryHeader = (fieldOffset, byteCount, value) => {
  const copy = Buffer.from(ZIP);
  copy.writeUIntLE(value, copy.indexOf('PK\x01\x02') + fieldOffset, byteCount);
  return new Uint8Array(copy);
};

const writeZipOfReceipts = (contents) => {
  const expense = buildExpense();
  const attachments = contents.map(() => buildAttachment(expense, { mime: 'application/pdf' }));
  const files = attachments.map(({ fileKey }, index) => ({ fileKey, bytes: contents[index] }));
  return writeBackupZip(buildBooks({ expenses: [expense], attachments }), files);
};

describe('an intact backup', () => {
  test('has the records that were written', async () => {
    const { contracts, attachments, ...otherLists } = BOOKS;
    expect((await readBackupZip(ZIP)).books).toMatchObject(otherLists);
  });

  test('has the files that were written', async () => {
    expect(await readAllFiles(ZIP)).toEqual(FILE_CONTENTS);
  });

  test('lists the lease PDFs as scans of their contracts', async () => {
    const { attachments } = (await readBackupZip(ZIP)).books;
    const [signedContract, sentContract] = BOOKS.contracts;
    expect(attachments.filter(({ kind }) => kind === 'scan')).toMatchObject([
      { ownerId: signedContract.id, name: 'Lease.pdf' },
      { ownerId: signedContract.id, name: 'Signed lease.pdf' },
      { ownerId: sentContract.id, name: 'Lease.pdf' },
    ]);
  });

  test('is opened without reading its files', async () => {
    const source = createZipSource(writeZipOfReceipts([createFileBytes('a', { sizeBytes: 1e6 })]));
    const readBytes = jest.spyOn(source, 'readBytes');
    await readBackup(source);
    const byteCount = readBytes.mock.calls.reduce((total, [, length]) => total + length, 0);
    expect(byteCount).toBeLessThan(70_000);
  });

  test('can hold a PDF that embeds a ZIP', async () => {
    const pdf = new Uint8Array([...createFileBytes('a'), ...ZIP]);
    expect(await readAllFiles(writeZipOfReceipts([pdf]))).toEqual([pdf]);
  });

  test('can hold two different files with the same size and CRC-32', async () => {
    const original = createFileBytes('a');
    // Adding the CRC's generator polynomial to a message leaves its checksum unchanged.
    const polynomial = [0x41, 0x06, 0x71, 0xdb, 0x01];
    const collision = original.map((byte, index) => byte ^ (polynomial[index - 100] ?? 0));
    const zip = writeZipOfReceipts([original, collision]);
    const [first, second] = JSON.parse(extractBooksFile(zip)).files;
    expect(second.crc32).toBe(first.crc32);
    expect(await readAllFiles(zip)).toEqual([original, collision]);
  });
});

describe('a backup that was unpacked and zipped again', () => {
  test.each([
    [
      'a top directory, NFD names and resource forks',
      () =>
        zipSync({
          ...renameEntries((path) => `Backup/${path.normalize('NFD')}`),
          '__MACOSX/Backup/._books.json': strToU8('resource fork'),
          'Backup/.DS_Store': strToU8('view settings'),
        }),
    ],
    ['backslashes', () => zipSync(renameEntries((path) => `Backup/${path}`.replaceAll('/', '\\')))],
    ['re-encoded names', () => zipSync(renameEntries((path) => path.replace(/[øÅ]/g, '¢')))],
    [
      'ZIP64 entries, from `zip -r -fz`',
      () => new Uint8Array(readFileSync('test/fixtures/backups/rezipped-zip64.zip')),
    ],
    ['no compression', () => zipSync({ ...unzipSync(ZIP) }, { level: 0 })],
    [
      'a byte order mark in the books file',
      () => zipSync({ ...unzipSync(ZIP), 'books.json': strToU8(`\ufeff${extractBooksFile(ZIP)}`) }),
    ],
  ])('is read with %s', async (_, createZip) => {
    expect(await readAllFiles(createZip())).toEqual(FILE_CONTENTS);
  });
});

describe('a damaged backup', () => {
  test.each([
    ['an empty file', 'backupNotZip', new Uint8Array()],
    ['a PDF', 'backupNotZip', createFileBytes('a')],
    ['a truncated ZIP', 'backupCorrupt', ZIP.subarray(0, -30)],
    ['a ZIP of other files', 'backupBooksMissing', zipSync({ 'notes.txt': strToU8('a') })],
    [
      'two backups in one ZIP',
      'backupAmbiguous',
      zipSync({ ...unzipSync(ZIP), ...renameEntries((path) => `old/${path}`) }),
    ],
    ['an encrypted entry', 'backupZipUnsupported', patchDirectoryHeader(8, 2, 1)],
    ['an LZMA entry', 'backupZipUnsupported', patchDirectoryHeader(10, 2, 14)],
    ['an entry of 3 GB', 'backupTooLarge', patchDirectoryHeader(24, 4, 3e9)],
    ['format 2', 'backupFormatNewer', editBooksFile(ZIP, (books) => (books.format = 2))],
    ['malformed JSON', 'backupFileCorrupt', zipSync({ 'books.json': strToU8('{"format": 1,') })],
    ['JSON null', 'backupRecordInvalid', zipSync({ 'books.json': strToU8('null') })],
    [
      'a books file in Latin-1',
      'backupFileCorrupt',
      zipSync({ 'books.json': strToU8(extractBooksFile(ZIP), true) }),
    ],
  ])('%s is refused with %s', async (_, code, zip) => {
    await expect(readBackupZip(zip)).rejects.toMatchObject({ code });
  });

  test.each([
    ['expenses', 'amount', -1],
    ['expenses', 'houseId', createId()],
    ['contracts', 'endDate', '2025-01-01'],
    ['contracts', 'status', 'expired'],
    ['payments', 'contractId', createId()],
    ['attachments', 'ownerId', createId()],
    ['houses', 'name', ''],
    ['submissions', 'year', 1900],
    ['files', 'sizeBytes', 11 * 1024 ** 2],
  ])('an invalid %s.0.%s is named', async (list, field, value) => {
    const zip = editBooksFile(ZIP, (books) => (books[list][0][field] = value));
    await expect(readBackupZip(zip)).rejects.toMatchObject({
      code: 'backupRecordInvalid',
      details: { field: `${list}.0.${field}` },
    });
  });

  test('a missing file is named', async () => {
    const zip = editZip(ZIP, (entries) => delete entries[RECEIPT_PATH]);
    await expect(readBackupZip(zip)).rejects.toMatchObject({
      code: 'backupFileMissing',
      details: { path: RECEIPT_PATH },
    });
  });

  test('a file with a flipped byte is named', async () => {
    await expect(readAllFiles(corruptByteAt(ZIP, 'invoice.pdf'))).rejects.toMatchObject({
      code: 'backupFileCorrupt',
      details: { path: RECEIPT_PATH },
    });
  });

  test('a file whose content is not of its stated type is refused', async () => {
    await expect(readAllFiles(writeZipOfReceipts([strToU8('<html>')]))).rejects.toMatchObject({
      code: 'backupFileCorrupt',
    });
  });

  test('any flipped bit either is refused or leaves the content unchanged', async () => {
    const readContent = async (zip) =>
      JSON.stringify([(await readBackupZip(zip)).books, Buffer.concat(await readAllFiles(zip))]);
    const expectedContent = await readContent(ZIP);
    const isRefusedOrUnchanged = (bitIndex) => {
      const zip = new Uint8Array(ZIP);
      zip[bitIndex >> 3] ^= 1 << (bitIndex % 8);
      return readContent(zip).then(
        (content) => content === expectedContent,
        (error) => error.name === 'AppError',
      );
    };
    const bitIndexes = fc.nat(ZIP.length * 8 - 1);
    await fc.assert(fc.asyncProperty(bitIndexes, isRefusedOrUnchanged), { seed: 1, numRuns: 300 });
  });
});
