import { subDays } from 'date-fns/subDays';

import { beginHouseDeletion } from '../../../functions/deletion/deletionJobs.js';
import { devAdapters } from '../../../dev/functions/index.js';
import { NAME_WITH_MARKUP } from '../../domain/documents/leaseBuilders.js';
import {
  callAs,
  readDocument,
  readSigningLink,
  setEidBehavior,
  setMailRejected,
  waitUntil,
} from '../../support/emulator.js';
import {
  callForContract,
  createDraftCase,
  createSentCase,
  listMailSubjects,
  readSigningState,
  sendDraft,
  signAs,
} from '../../support/emulator/signingCases.js';
import { createServer } from '../support/inProcess.js';
import { tombstoneRecord } from '../support/records.js';

const fetchHtml = async (url) => (await fetch(url)).text();

const postDecline = ({ link }) => fetch(`${link}/decline`, { method: 'POST' });

/** Returns the HTTP status of the page, the PDF, the redirect to e-ID and the decline question. */
const listRouteStatuses = async (link) => {
  const statuses = [];
  for (const path of ['', '/pdf', '/sign', '/decline']) {
    statuses.push((await fetch(link + path, { method: 'HEAD', redirect: 'manual' })).status);
  }
  return statuses;
};

const VALID_LINK_STATUSES = [200, 200, 303, 200];
const ENDED_LINK_STATUSES = [404, 404, 404, 404];

describe('the page of a sent contract', () => {
  let sentCase;
  let html;

  beforeAll(async () => {
    sentCase = await createSentCase({ tenantName: NAME_WITH_MARKUP });
    html = await fetchHtml(sentCase.link);
  });

  test("is served when the request's path keeps the function's name", async () => {
    // The emulator removes the first occurrence.
    const link = sentCase.link.replace('/signingPage', '/signingPage/signingPage');
    expect(await listRouteStatuses(link)).toEqual(VALID_LINK_STATUSES);
  });

  test('escapes names', () => {
    expect(html).toContain('Bjørn Łukasz Čáppa &amp; &lt;Sønn&gt;');
  });

  test("holds none of the landlord's tax ID, ids or signing URL", async () => {
    const { authUserId, houseId, contractId, landlordUrl } = await readDocument(
      'signingOrders',
      sentCase.contractId,
    );
    const privateValues = ['10915596784', authUserId, houseId, contractId, landlordUrl];
    expect(privateValues.filter((value) => html.includes(value))).toEqual([]);
  });

  test('cannot be cached, framed, scripted or named as a referrer', async () => {
    expect(Object.fromEntries((await fetch(sentCase.link)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringMatching(
        /^default-src 'none';.*frame-ancestors 'none'/,
      ),
    });
  });

  test('serves the PDF that was sent', async () => {
    const response = await fetch(`${sentCase.link}/pdf`);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(sentCase.pdfBytes);
  });

  test("redirects to the order's tenantUrl", async () => {
    const { headers } = await fetch(`${sentCase.link}/sign`, { redirect: 'manual' });
    const { tenantUrl } = await readDocument('signingOrders', sentCase.contractId);
    expect(headers.get('location')).toBe(tenantUrl);
  });

  test('is not declined by a GET request', async () => {
    await fetch(`${sentCase.link}/decline`);
    expect((await readSigningState(sentCase)).status).toBe('sent');
  });

  test('has a token that is not stored', async () => {
    const order = await readDocument('signingOrders', sentCase.contractId);
    expect(JSON.stringify(order)).not.toContain(sentCase.link.split('/').at(-1));
  });

  test('does not open with a truncated token', async () => {
    expect(await listRouteStatuses(sentCase.link.slice(0, -1))).toEqual(ENDED_LINK_STATUSES);
  });
});

test("the page is in the lease's language", async () => {
  const { link } = await createSentCase({ terms: { language: 'nb' } });
  expect(await fetchHtml(link)).toMatch(/<html lang="nb">.*Signer med e-ID/s);
});

test('the page opens with a warning while the provider fails', async () => {
  const { landlord, link } = await createSentCase();
  await setEidBehavior(landlord, 'failing');
  expect(await fetchHtml(link)).toMatch(/could not get the latest status.*Sign with e-ID/s);
});

describe('Decline', () => {
  test('rejects the contract and tells the landlord', async () => {
    const sentCase = await createSentCase();
    expect(await (await postDecline(sentCase)).text()).toContain('You declined this lease');
    expect(await readSigningState(sentCase)).toMatchObject({
      status: 'rejected',
      tenant: 'rejected',
    });
    expect(await listMailSubjects(sentCase.landlord.email)).toEqual([
      'Ola Hansen declined to sign',
    ]);
  });

  test('cannot take back a signature whose callback was lost', async () => {
    const sentCase = await createSentCase();
    await setEidBehavior(sentCase.landlord, 'noCallbacks');
    await signAs(sentCase, 'tenant');
    await postDecline(sentCase);
    expect((await readSigningState(sentCase)).status).toBe('partially_signed');
  });
});

describe('the link', () => {
  test.each([
    ['a resend', (sentCase) => callForContract(sentCase, 'resendLink')],
    ['a cancel', (sentCase) => callForContract(sentCase, 'cancelContract')],
    [
      'deleteHouse',
      ({ landlord }) => callAs(landlord, 'deleteHouse', { houseId: landlord.houseId }),
    ],
    [
      'an interrupted house deletion',
      ({ landlord }) => beginHouseDeletion(devAdapters, landlord.userId, landlord.houseId),
    ],
    ['deleteAccount', ({ landlord }) => callAs(landlord, 'deleteAccount')],
  ])('ends with %s', async (_, endLink) => {
    const sentCase = await createSentCase();
    await endLink(sentCase);
    expect(await listRouteStatuses(sentCase.link)).toEqual(ENDED_LINK_STATUSES);
  });

  test('from a resend is valid', async () => {
    const sentCase = await createSentCase();
    await callForContract(sentCase, 'resendLink');
    const newLink = await readSigningLink(sentCase.tenantEmail);
    expect(await listRouteStatuses(newLink)).toEqual(VALID_LINK_STATUSES);
  });

  test('stays valid when the mail of a resend is refused', async () => {
    const sentCase = await createSentCase();
    await setMailRejected(sentCase.tenantEmail, true);
    await expect(callForContract(sentCase, 'resendLink')).rejects.toMatchObject({
      code: 'mailFailed',
    });
    expect(await listRouteStatuses(sentCase.link)).toEqual(VALID_LINK_STATUSES);
  });

  test.each([
    [29, VALID_LINK_STATUSES],
    [31, ENDED_LINK_STATUSES],
  ])('that is %i days old responds with %j', async (ageInDays, expectedStatuses) => {
    const draftCase = await createDraftCase();
    await sendDraft(draftCase, {}, createServer({ now: subDays(new Date(), ageInDays) }));
    const link = await readSigningLink(draftCase.tenantEmail);
    expect(await listRouteStatuses(link)).toEqual(expectedStatuses);
  });
});

test('deleting a rejected contract clears its order', async () => {
  const sentCase = await createSentCase();
  await postDecline(sentCase);
  await tombstoneRecord('contracts', sentCase.contractId);
  const readOrder = () => readDocument('signingOrders', sentCase.contractId);
  await waitUntil(async () => (await readOrder()).deleted);
  expect(await readOrder()).not.toHaveProperty('linkHashes');
});
