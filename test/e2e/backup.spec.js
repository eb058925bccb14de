import { readFileSync } from 'node:fs';

import { buildEidSignedContract } from '../support/backupBooks.js';
import { corruptByteAt, FORMAT_1_BACKUP_PATH, writeBackupZip } from '../support/backupZips.js';
import { buildBooks, buildProfile } from '../support/books.js';
import { listRecords } from '../support/emulator.js';
import { seedFiles } from '../support/emulator/files.js';
import { buildOneFlatBooks } from '../support/taxBooks.js';
import { expect, test } from './support/fixtures.js';
import { openHouse } from './support/recordSteps.js';

const EMPTY_BOOKS = buildBooks({ houses: [] });
const FIXTURE_ZIP = readFileSync(FORMAT_1_BACKUP_PATH);
const PDF_BYTES = readFileSync('test/fixtures/receipts/receipt.pdf');

const chooseBackup = (app, zip) =>
  app.chooseFiles('Choose backup file', [
    { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(zip) },
  ]);

test('a deleted house returns, with its signed lease, from the backup offered first', async ({
  app,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks(
    buildOneFlatBooks({ contracts: [buildEidSignedContract()] }),
  );
  const { pdfKey, signedPdfKey } = landlord.books.contracts[0];
  await seedFiles(
    landlord,
    [pdfKey, signedPdfKey].map((fileKey) => ({
      fileKey,
      bytes: PDF_BYTES,
      mime: 'application/pdf',
    })),
  );

  await openHouse(app);
  await app.tapButton('Edit house');
  await app.tapButton('Delete house');
  await app.answerDialog('Save a backup first');
  const backupFile = await app.downloadFile('Save backup');
  expect(backupFile.name).toMatch(/^Leiebok-backup-\d{4}-\d\d-\d\d\.zip$/);
  await expect(app.getText('The backup is ready')).toBeVisible();
  await app.goBack();
  await app.tapButton('Delete house');
  await app.answerDialog('Delete');
  await expect(app.getText('Add your first house')).toBeVisible();

  await app.openTab('Settings');
  await app.getRow('Bring back houses').click();
  await chooseBackup(app, readFileSync(backupFile.path));
  await app.tapButton('Restore 1 house');
  await app.tapButton('Go to Houses');
  await openHouse(app);
  await app.getRow('Ola Hansen').click();
  await app.tapButton('View contract');
  await app.tapButton('Open Signed lease.pdf');
  expect(readFileSync((await app.downloadFile('Share')).path)).toEqual(PDF_BYTES);

  await app.page.goto('/finances?year=2026');
  await expect(app.getText('21,340 kr').first()).toBeVisible();
});

test('Delete account offers the backup first', async ({ app, signInWithBooks }) => {
  await signInWithBooks(buildBooks(), '/settings/delete-account');
  await app.tapButton('Save a backup first');
  await expect(app.getButton('Save backup')).toBeVisible();
});

test('a restore that loses its connection shows as unfinished and can be continued', async ({
  app,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks(EMPTY_BOOKS, '/settings/restore');
  await app.page.route('**/reserveFile', (route) => route.abort(), { times: 1 });
  await chooseBackup(app, FIXTURE_ZIP);
  await app.tapButton('Restore 2 houses');
  await expect(app.getText('Leiebok cannot reach the server')).toBeVisible();

  await app.page.goto('/');
  await expect(app.getText('Partly restored')).toHaveCount(2);
  await app.tapButton('Continue restoring');
  await chooseBackup(app, FIXTURE_ZIP);
  await app.tapButton('Restore 2 houses');
  await app.tapButton('Go to Houses');
  await expect(app.getText('Your houses')).toBeVisible();
  await expect(app.getText('Partly restored')).toHaveCount(0);
  expect(await listRecords(landlord, 'attachments')).toHaveLength(6);
});

test('a damaged backup is refused with the cause', async ({ app, signInWithBooks }) => {
  const landlord = await signInWithBooks(EMPTY_BOOKS, '/settings/restore');
  await chooseBackup(app, FIXTURE_ZIP.subarray(0, 4000));
  await expect(app.getText('damaged or was only partly copied')).toBeVisible();

  await chooseBackup(app, corruptByteAt(FIXTURE_ZIP, 'invoice.pdf'));
  await app.tapButton('Restore 2 houses');
  await expect(app.getText('2026-03-01 Rørlegger AS.pdf” cannot be read')).toBeVisible();
  expect(await listRecords(landlord, 'houses')).toEqual([]);
});

test('the landlord decides when the tax rates differ', async ({ app, signInWithBooks }) => {
  await signInWithBooks(EMPTY_BOOKS, '/settings/restore');
  await chooseBackup(
    app,
    writeBackupZip(buildBooks({ profile: buildProfile({ taxRate: 0.185 }) })),
  );
  await app.tapButton('Restore 1 house');
  await app.answerDialog('Change to 18.5%');
  await app.tapButton('Go to Houses');
  await app.openTab('Settings');
  await expect(app.getRow('Tax rate')).toContainText('18.5%');
});

test('a house that the account already has is restored only by choice', async ({
  app,
  signInWithBooks,
}) => {
  await signInWithBooks(buildBooks(), '/settings/restore');
  await chooseBackup(app, writeBackupZip(buildBooks()));
  await expect(app.getButton('Restore')).toBeDisabled();
  await app.getByRole('checkbox', /You already have this house/).click();
  await expect(app.getText('count twice')).toBeVisible();
});

test('offline, Restore shows the toast', async ({ app, signInWithBooks }) => {
  await signInWithBooks(EMPTY_BOOKS, '/settings/restore');
  await chooseBackup(app, FIXTURE_ZIP);
  await expect(app.getText('Choose houses')).toBeVisible();
  await app.setOffline(true);
  await app.tapButton('Restore 2 houses');
  await expect(app.getText('You are offline')).toBeVisible();
});
