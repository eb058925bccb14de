import fs from 'node:fs/promises';

import { PDFDocument } from '@cantoo/pdf-lib';

import { listRecords } from '../support/emulator.js';
import { expect, test } from './support/fixtures.js';
import { createLargePhoto, getReceiptPath } from './support/receipts.js';
import { fillExpense, openHouse, saveForm } from './support/recordSteps.js';

const TEN_MEGABYTES = 10_485_760;

const createFile = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

const downloadAttachment = async (app, name) => {
  await app.tapButton(`Open ${name}`);
  const { path } = await app.downloadFile('Share');
  await app.tapButton('Close');
  return fs.readFile(path);
};

/** Returns the stored size of a JPEG, whatever its orientation tag says. Rejects other formats. */
const readJpegSize = async (buffer) =>
  (await (await PDFDocument.create()).embedJpg(new Uint8Array(buffer))).size();

test('a second browser profile opens every receipt, byte for byte', async ({
  app,
  signInWithBooks,
  openOtherDevice,
}) => {
  const landlord = await signInWithBooks();
  await fillExpense(app, { supplier: 'Maxbo', amount: '499' });
  await app.chooseFiles('Files', ['receipt.pdf', 'sideways.jpg'].map(getReceiptPath));
  const photo = await downloadAttachment(app, 'sideways.jpg');
  await saveForm(app);
  await expect.poll(() => listRecords(landlord, 'attachments')).toHaveLength(2);

  const laptop = await openOtherDevice();
  await laptop.signIn(landlord.email);
  await openHouse(laptop, { tab: 'Expenses' });
  await laptop.getRow('Maxbo').click();

  expect(await downloadAttachment(laptop, 'sideways.jpg')).toEqual(photo);
  expect(await downloadAttachment(laptop, 'receipt.pdf')).toEqual(
    await fs.readFile(getReceiptPath('receipt.pdf')),
  );
  await laptop.tapButton('Open receipt.pdf');
  await expect(laptop.getByRole('group', 'Page 1 of 1')).toContainText('Kvittering 499,00');
});

test('a tap on a thumbnail counts although its image loads during the tap', async ({
  app,
  signInWithBooks,
  openOtherDevice,
}) => {
  const landlord = await signInWithBooks();
  await fillExpense(app, { supplier: 'Maxbo', amount: '499' });
  await app.chooseFiles('Files', [getReceiptPath('sideways.jpg')]);
  await saveForm(app);
  await expect.poll(() => listRecords(landlord, 'attachments')).toHaveLength(1);
  const laptop = await openOtherDevice();
  await laptop.signIn(landlord.email, `/houses/${landlord.houseId}/expenses`);
  const heldDownload = new Promise((resolve) =>
    laptop.page.context().route(/documents:batchGet/, resolve, { times: 1 }),
  );
  await laptop.getRow('Maxbo').click();

  await laptop.getButton('Open sideways.jpg').hover();
  await laptop.page.mouse.down();
  await (await heldDownload).continue();
  await expect(laptop.getText('sideways.jpg')).toBeHidden();
  await laptop.page.mouse.up();

  await expect(laptop.getButton('Share')).toBeVisible();
});

test.describe('on the expense form', () => {
  test.beforeEach(({ signInWithBooks }) => signInWithBooks(undefined, '/expense'));

  test('a sideways photo is stored upright', async ({ app }) => {
    await app.chooseFiles('Gallery', [getReceiptPath('sideways.jpg')]);

    expect(await readJpegSize(await downloadAttachment(app, 'sideways.jpg'))).toEqual({
      width: 200,
      height: 400,
    });
  });

  test('a HEIC photo is stored as a JPEG', async ({ app }) => {
    await app.chooseFiles('Gallery', [getReceiptPath('receipt.heic')]);

    expect(await readJpegSize(await downloadAttachment(app, 'receipt.jpg'))).toEqual({
      width: 400,
      height: 200,
    });
  });

  test('a photo over 10 MB is shrunk below the limit', async ({ app, page }) => {
    const photo = await createLargePhoto(page);
    expect(photo.buffer.length).toBeGreaterThan(TEN_MEGABYTES);
    await app.chooseFiles('Gallery', [photo]);

    const storedPhoto = await downloadAttachment(app, 'IMG_0001.jpg');
    expect(storedPhoto.length).toBeLessThan(TEN_MEGABYTES);
    expect(await readJpegSize(storedPhoto)).toEqual({ width: 2582, height: 1936 });
  });

  test('an eleventh file is refused', async ({ app }) => {
    await app.chooseFiles(
      'Files',
      Array.from({ length: 11 }, (_, index) => createFile(`${index + 1}.pdf`, '%PDF-1.7')),
    );

    await expect(app.getText('10 of 10')).toBeVisible();
    await expect(app.getText('11.pdf was not added')).toBeVisible();
  });

  test('a denied camera falls back to the file picker with a note', async ({ app, context }) => {
    // Granting a list of permissions denies all others.
    await context.grantPermissions([]);
    await app.chooseFiles('Camera', [getReceiptPath('receipt.pdf')]);

    await expect(app.getText('no access to the camera')).toBeVisible();
    await expect(app.getButton('Open receipt.pdf')).toBeVisible();
  });
});

test('bad files are refused with their reasons, and the form keeps the rest', async ({
  app,
  page,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks();
  await fillExpense(app, { supplier: 'Maxbo', amount: '499' });
  await app.chooseFiles('Files', [
    createFile('large.pdf', '%PDF-1.7'.padEnd(TEN_MEGABYTES + 1)),
    createFile('empty.pdf', ''),
    createFile('page.pdf', '<html></html>'),
    createFile('notes.txt', 'Maxbo 499'),
    createFile('truncated.jpg', [0xff, 0xd8, 0xff, 0xe0]),
    createFile('good.pdf', '%PDF-1.7'),
  ]);

  await expect(page.getByRole('alert')).toContainText([
    'The file is larger than 10 MB.',
    'The file is empty.',
    'the content is not a PDF',
    'Only images and PDF files',
    'The image is damaged',
  ]);
  await saveForm(app);
  await expect
    .poll(() => listRecords(landlord, 'attachments'))
    .toMatchObject([{ name: 'good.pdf' }]);
  expect(await listRecords(landlord, 'files')).toHaveLength(1);
});
