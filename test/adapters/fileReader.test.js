import { readFileSync } from 'node:fs';

import { File, Paths } from 'expo-file-system';

import { fileReader } from '../../src/adapters/device/fileReader.js';
import { createBackupService } from '../../src/services/backupService.js';
import { buildCompleteBooks, createFileBytes } from '../support/backupBooks.js';
import { FORMAT_1_BACKUP_PATH, writeBackupZip } from '../support/backupZips.js';
import { resetFileSystem } from '../support/doubles/expoFileSystem.js';

const createPickedFile = (bytes) => {
  const file = new File(Paths.cache, 'backup.zip');
  file.write(bytes);
  return { name: file.name, file };
};

beforeEach(resetFileSystem);

test('reads a byte range', async () => {
  const pickedFile = createPickedFile(Uint8Array.of(1, 2, 3, 4, 5));
  expect(await fileReader.readBytes(pickedFile, 1, 3)).toEqual(Uint8Array.of(2, 3, 4));
});

test.each([
  ['the format 1 fixture', () => new Uint8Array(readFileSync(FORMAT_1_BACKUP_PATH))],
  ['a backup written on this platform', () => writeBackupZip(buildCompleteBooks())],
])('reads a receipt from %s', async (_, createZip) => {
  const backups = createBackupService({ adapters: { fileReader } });
  const { books, readFile } = await backups.openBackup(createPickedFile(createZip()));
  const receipt = books.attachments.find(({ name }) => name === 'invoice.pdf');
  expect(await readFile(receipt)).toEqual(createFileBytes('invoice.pdf'));
});
