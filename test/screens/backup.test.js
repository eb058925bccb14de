import { readFileSync } from 'node:fs';

import { screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FORMAT_1_BACKUP_PATH, readBackupZip } from '../support/backupZips.js';
import { createScreenAdapters, pressButton, renderApp } from '../support/phone/renderApp.js';
import { buildOneFlatBooks } from '../support/taxBooks.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('Backup opens the share sheet with a ZIP of the books', async () => {
  const books = buildOneFlatBooks();
  await renderApp('settings/backup', createScreenAdapters({ books }));
  await pressButton('Save backup');
  const backup = await readBackupZip(await new File(shareAsync.mock.lastCall[0]).bytes());
  expect(backup.books.expenses).toEqual(books.expenses);
});

test('Restore lists the houses of a picked backup', async () => {
  const file = new File(Paths.cache, 'backup.zip');
  file.write(new Uint8Array(readFileSync(FORMAT_1_BACKUP_PATH)));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: file.name, uri: file.uri }] });
  await renderApp('settings/restore');
  // pressButton would await the handler, which waits for a fake timer.
  await userEvent.press(screen.getByRole('button', { name: 'Choose backup file' }));
  expect(await screen.findByRole('checkbox', { name: /Hytta på Sjusjøen/ })).toBeChecked();
});
