import { readFile } from 'node:fs/promises';

import { NAME_WITH_MARKUP } from '../domain/documents/leaseBuilders.js';
import { readPdfPages } from '../support/readPdfPages.js';
import { signInAtContract } from './support/contractSteps.js';
import { expect, test } from './support/fixtures.js';
import { createPhonePhotos } from './support/phonePhotos.js';

const DRAFT = { status: 'draft', tenantName: NAME_WITH_MARKUP, terms: { language: 'en' } };

const countImages = (pdfBytes) =>
  readPdfPages(pdfBytes).reduce((total, { imageCount }) => total + imageCount, 0);

/** Chromium on Linux has no share sheet. Returns the list that receives each shared file. */
const installShareSheet = async (page) => {
  const sharedFiles = [];
  await page.exposeFunction('recordSharedFile', (file) => sharedFiles.push(file));
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) =>
      window.recordSharedFile({ name: file.name, base64: (await file.bytes()).toBase64() });
  });
  return sharedFiles;
};

test('check 8: the preview shows the terms and photos, and Share opens the share sheet', async ({
  app,
}, testInfo) => {
  const sharedFiles = await installShareSheet(app.page);
  await signInAtContract(app, DRAFT);
  await app.chooseFiles('Gallery', await createPhonePhotos(app.page, testInfo, 2));
  await expect(app.getText('2 of 20')).toBeVisible();
  await app.tapButton('Generate PDF');

  const preview = app.getByRole('region', 'PDF document');
  await expect(preview).toContainText('Bjørn Łukasz Čáppa & <Sønn>');
  await expect(preview).toContainText('1 January 2026');
  await expect(preview).toContainText('31 December 2026');
  await expect(preview).toContainText('10,000 kr');
  await expect(preview).toContainText('30,000 kr');
  await expect(preview).toContainText('Photo 2 of 2');

  await app.tapButton('Share');
  await expect.poll(() => sharedFiles.map(({ name }) => name)).toEqual(['Lease-2026-01-01.pdf']);
  expect(countImages(Buffer.from(sharedFiles[0].base64, 'base64'))).toBe(2);
});

test('a lease with 20 phone photos is under 10 MB and holds all 20', async ({ app }, testInfo) => {
  test.slow();
  await signInAtContract(app, DRAFT);
  await app.chooseFiles('Gallery', await createPhonePhotos(app.page, testInfo, 20));
  await expect(app.getText('20 of 20')).toBeVisible({ timeout: 120_000 });
  await app.tapButton('Generate PDF');
  await expect(app.getByRole('region', 'PDF document')).toBeVisible({ timeout: 60_000 });

  const pdfBytes = await readFile((await app.downloadFile('Share')).path);
  expect(pdfBytes.length).toBeLessThan(10_000_000);
  expect(countImages(pdfBytes)).toBe(20);
});

test('offline, Share shows the toast', async ({ app }) => {
  await signInAtContract(app, DRAFT);
  await app.tapButton('Generate PDF');
  await expect(app.getByRole('region', 'PDF document')).toBeVisible();
  await app.setOffline(true);
  await app.tapButton('Share');

  await expect(app.page.getByRole('alert').filter({ hasText: 'You are offline' })).toBeVisible();
});
