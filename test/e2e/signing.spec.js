import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';

import { NAME_WITH_MARKUP } from '../domain/documents/leaseBuilders.js';
import {
  createEmail,
  listRecords,
  readMail,
  readSigningLink,
  setEidBehavior,
  setMailRejected,
} from '../support/emulator.js';
import { createSentCase, signAs } from '../support/emulator/signingCases.js';
import { readPdfPages } from '../support/readPdfPages.js';
import { signInAtContract } from './support/contractSteps.js';
import { expect, test } from './support/fixtures.js';

const SIGNED_WITH_TIME = /\d{4} \d\d:\d\dSigned/;

const signInAtDraft = async (app, contractFields) => {
  const tenantEmail = createEmail();
  const draft = { status: 'draft', tenantEmail, terms: { language: 'en' }, ...contractFields };
  return { landlord: await signInAtContract(app, draft), tenantEmail };
};

const signInAtStatus = (app, { landlord, contractId }) =>
  app.signIn(landlord.email, `/contracts/${contractId}/signing`);

const sendForSigning = async (app) => {
  await app.tapButton('Send for signing');
  await app.tapButton('Send to tenant');
  await expect(app.getButton('Sign as landlord')).toBeVisible();
};

const getOfflineToast = (app) => app.page.getByRole('alert').filter({ hasText: 'You are offline' });

test('check 9: both parties sign, the fields lock and the signed PDF downloads', async ({
  app,
  openOtherDevice,
}) => {
  const { tenantEmail } = await signInAtDraft(app, { tenantName: NAME_WITH_MARKUP });
  await sendForSigning(app);

  const tenant = await openOtherDevice();
  await tenant.page.goto(await readSigningLink(tenantEmail));
  await expect(tenant.getText('Bjørn Łukasz Čáppa & <Sønn>')).toBeVisible();
  await tenant.getByRole('link', 'Sign with e-ID').click();
  await tenant.tapButton('Sign');
  await expect(tenant.getByRole('heading', 'You have signed')).toBeVisible();
  await expect(app.getByRole('group', 'Tenant')).toContainText(SIGNED_WITH_TIME);

  await app.tapButton('Sign as landlord');
  await app.page.frameLocator('iframe').getByRole('button', { name: 'Sign' }).click();
  await expect(app.getByRole('group', 'Landlord')).toContainText(SIGNED_WITH_TIME);
  await expect(app.getText('Both parties have signed.')).toBeVisible();

  await app.goBack();
  await expect(app.getText('A signed contract cannot be edited.')).toBeVisible();
  await expect(app.page.getByRole('textbox')).toHaveCount(0);
  const signedBytes = await readFile((await app.downloadFile('Download signed PDF')).path);
  const pages = readPdfPages(signedBytes);
  expect(pages[0].text).toContain('Bjørn Łukasz Čáppa & <Sønn>');
  expect(pages.at(-1).text).toContain('Signature record');

  await tenant.page.reload();
  const download = tenant.page.waitForEvent('download');
  await tenant.getByRole('link', 'Download the signed PDF').click();
  expect(await readFile(await (await download).path())).toEqual(signedBytes);
});

test('an edit followed at once by Send signs the edited terms and the new photo', async ({
  app,
}) => {
  const { tenantEmail } = await signInAtDraft(app);
  await app.chooseFiles('Gallery', ['assets/icon.png']);
  await app.fillFields({ 'Monthly rent': '12345' });
  await sendForSigning(app);

  const response = await fetch(`${await readSigningLink(tenantEmail)}/pdf`);
  const pages = readPdfPages(Buffer.from(await response.arrayBuffer()));
  expect(pages[0].text).toContain('Monthly rent 12,345 kr');
  expect(pages.at(-1).imageCount).toBe(1);
});

test('after a provider failure, a double tap on Send mails one link', async ({ app }) => {
  const { landlord, tenantEmail } = await signInAtDraft(app);
  await setEidBehavior(landlord, 'failing');
  await app.tapButton('Send for signing');
  await app.tapButton('Send to tenant');
  await expect(app.getText('The e-ID service is not responding.')).toBeVisible();

  await setEidBehavior(landlord, 'normal');
  await app.getButton('Send to tenant').dblclick();
  await expect(app.getText(`Link sent to ${tenantEmail}`)).toBeVisible();
  expect(await readMail(tenantEmail)).toHaveLength(1);
  await expect.poll(() => listRecords(landlord, 'files')).toHaveLength(1);
});

test('a refused mail is reported, and Resend link delivers it', async ({ app }) => {
  const { tenantEmail } = await signInAtDraft(app);
  await setMailRejected(tenantEmail, true);
  await sendForSigning(app);
  await expect(app.getText(`The e-mail to ${tenantEmail} could not be sent.`)).toBeVisible();

  await setMailRejected(tenantEmail, false);
  await app.tapButton('Resend link');
  await expect(app.getText(`Link sent to ${tenantEmail}`)).toBeVisible();
});

test('opening the status finds signatures whose callbacks were lost', async ({ app }) => {
  const sentCase = await createSentCase();
  await setEidBehavior(sentCase.landlord, 'noCallbacks');
  await signAs(sentCase, 'landlord', 'tenant');
  await signInAtStatus(app, sentCase);

  await expect(app.getButton('Download signed PDF')).toBeVisible();
});

test('a cancelled contract leads on to a new draft', async ({ app }) => {
  await signInAtStatus(app, await createSentCase());
  await app.tapButton('Cancel');
  await app.answerDialog('Cancel signing');
  await app.tapButton('Copy to a new draft');

  await expect(app.getField('Tenant name')).toHaveValue('Ola Hansen');
});

test('without e-ID, the draft stays unlocked and paper signing is offered', async ({ app }) => {
  await app.page.route('**/getSigningSetup', (route) =>
    route.fulfill({ json: { result: { isSetUp: false } } }),
  );
  const { landlord } = await signInAtDraft(app);
  await app.tapButton('Send for signing');
  await expect(app.getText('e-ID is not set up')).toBeVisible();
  await app.tapButton('Signed on paper');

  await expect(app.getButton('Mark as signed')).toBeVisible();
  expect(await listRecords(landlord, 'contracts')).toMatchObject([{ status: 'draft' }]);
});

test('offline, Send for signing shows the toast and keeps the edit', async ({ app }) => {
  await signInAtDraft(app);
  await app.fillFields({ 'Tenant name': 'Anna Berg' });
  await app.setOffline(true);
  await app.tapButton('Send for signing');

  await expect(getOfflineToast(app)).toBeVisible();
  await expect(app.getField('Tenant name')).toHaveValue('Anna Berg');
});

test('offline, Sign as landlord shows the toast', async ({ app }) => {
  await signInAtStatus(app, await createSentCase());
  await expect(app.getText('Link sent to')).toBeVisible();
  await app.setOffline(true);
  await app.tapButton('Sign as landlord');

  await expect(getOfflineToast(app)).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the tenant declines on accessible pages at 320 px, in ${colorScheme} mode`, async ({
    openOtherDevice,
  }) => {
    const { link } = await createSentCase({
      tenantName: 'W'.repeat(120),
      monthlyRent: 100_000_000_00,
    });
    const tenant = await openOtherDevice({ colorScheme, viewport: { width: 320, height: 640 } });
    const expectAccessiblePage = async (heading) => {
      await expect(tenant.getByRole('heading', heading)).toBeVisible();
      expect((await new AxeBuilder({ page: tenant.page }).analyze()).violations).toEqual([]);
      expect(await tenant.page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    };

    await tenant.page.goto(link);
    await expectAccessiblePage('Ready for your signature');
    await tenant.getByRole('link', 'Decline').click();
    await expectAccessiblePage('Decline this lease?');
    await tenant.tapButton('Decline');
    await expectAccessiblePage('You declined this lease');
  });
}
