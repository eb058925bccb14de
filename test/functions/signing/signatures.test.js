import { FUNCTIONS_URL } from '../../../dev/environment.js';
import { eidSigning } from '../../../dev/standIns/eid/adapter.js';
import { createChunkId, STORAGE_QUOTA_BYTES } from '../../../domain/files.js';
import { computeSha256 } from '../../../functions/common/hash.js';
import { createMediaStore } from '../../../functions/files/mediaStore.js';
import { NAME_WITH_MARKUP } from '../../domain/documents/leaseBuilders.js';
import { createId } from '../../support/books.js';
import {
  db,
  listRecords,
  readMail,
  setEidBehavior,
  setMailRejected,
} from '../../support/emulator.js';
import {
  answerAs,
  callForContract,
  createDraftCase,
  createSentCase,
  listMailSubjects,
  readContract,
  readSigningState,
  signAs,
} from '../../support/emulator/signingCases.js';
import { readPdfPages } from '../../support/readPdfPages.js';
import { createServer } from '../support/inProcess.js';
import { createList, updateDocument } from '../support/records.js';

const SENT_STATE = { status: 'sent', landlord: 'pending', tenant: 'pending' };
const SIGNED_STATE = { status: 'signed', landlord: 'signed', tenant: 'signed' };
const LINK_SUBJECT = 'Lease to sign: Storgata 1, 0155 Oslo';
const COPY_SUBJECT = 'Signed lease: Storgata 1, 0155 Oslo';

/** Returns the HTTP status. */
const postCallback = async ({ contractId }, body = {}) => {
  const url = `${FUNCTIONS_URL}/signingCallback?contractId=${contractId}`;
  const headers = { 'content-type': 'application/json' };
  return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).status;
};

/** Both parties have signed at the provider, and the server has not been told. */
const createCaseWithLostCallbacks = async () => {
  const sentCase = await createSentCase();
  await setEidBehavior(sentCase.landlord, 'noCallbacks');
  await signAs(sentCase, 'landlord', 'tenant');
  return sentCase;
};

test.each([
  ['landlord', 'tenant'],
  ['tenant', 'landlord'],
])('the %s signs, and then the %s', async (firstParty, secondParty) => {
  const sentCase = await createSentCase();
  await signAs(sentCase, firstParty);
  expect(await readSigningState(sentCase)).toEqual({
    status: 'partially_signed',
    [firstParty]: 'signed',
    [secondParty]: 'pending',
  });
  await signAs(sentCase, secondParty);
  expect(await readSigningState(sentCase)).toEqual(SIGNED_STATE);
});

test.each([
  ['tenant', 'rejected'],
  ['landlord', 'cancelled'],
])("the %s's decline at the provider makes the contract %s", async (party, status) => {
  const sentCase = await createSentCase();
  await answerAs(sentCase, party, 'rejected');
  expect(await readSigningState(sentCase)).toEqual({ ...SENT_STATE, status, [party]: 'rejected' });
});

describe('a contract that both parties have signed', () => {
  let signedCase;
  let signedBytes;

  beforeAll(async () => {
    signedCase = await createSentCase({ tenantName: NAME_WITH_MARKUP });
    const parties = {
      landlord: {
        state: 'signed',
        signedAt: '2026-07-01T10:00:00Z',
        verifiedName: 'Kari A. Nordmann',
      },
      tenant: { state: 'signed', signedAt: '2026-12-31T23:30:00Z', verifiedName: NAME_WITH_MARKUP },
    };
    const getStatus = async () => ({ documentSha256: computeSha256(signedCase.pdfBytes), parties });
    await callForContract(signedCase, 'getSigningStatus', createServer({ signing: { getStatus } }));
    const { authUserId, signedPdfKey } = await readContract(signedCase);
    signedBytes = await createMediaStore(db, authUserId).get(signedPdfKey);
  });

  test('is dated by the last signature, in Oslo', async () => {
    expect((await readContract(signedCase)).signedOn).toBe('2027-01-01');
  });

  test('has a PDF that starts with the exact bytes that were signed', () => {
    expect(signedBytes.subarray(0, signedCase.pdfBytes.length)).toEqual(signedCase.pdfBytes);
  });

  test('has a last page that records who signed, when, and the SHA-256', () => {
    const [leasePage, { text }] = readPdfPages(signedBytes);
    expect(leasePage.text).toContain('The terms');
    expect(text).toContain('e-ID Kari A. Nordmann Signed 1 Jul 2026 12:00');
    expect(text).toContain('e-ID Bjørn Łukasz Čáppa & <Sønn> Signed 1 Jan 2027 00:30');
    expect(text).toContain(computeSha256(signedCase.pdfBytes));
  });

  test('is mailed to the tenant', async () => {
    expect((await readMail(signedCase.tenantEmail))[1].attachments).toMatchObject([
      { filename: 'Signed-lease-2026-01-01.pdf', base64: signedBytes.toString('base64') },
    ]);
  });

  test('is announced to the landlord', async () => {
    expect(await listMailSubjects(signedCase.landlord.email)).toEqual([
      'Bjørn Łukasz Čáppa & <Sønn> has signed',
    ]);
  });
});

describe('a callback', () => {
  test('that is forged signs nothing', async () => {
    const sentCase = await createSentCase();
    const signature = { state: 'signed', signedAt: '2026-01-01T12:00:00Z', verifiedName: 'Ola' };
    await postCallback(sentCase, {
      documentSha256: computeSha256(sentCase.pdfBytes),
      parties: { landlord: signature, tenant: signature },
    });
    expect(await readSigningState(sentCase)).toEqual(SENT_STATE);
  });

  test.each([
    ['an unknown', createId()],
    ['a malformed', 'a/b'],
  ])('with %s contractId gets the usual response', async (_, contractId) => {
    expect(await postCallback({ contractId })).toBe(204);
  });

  test('that is repeated changes nothing', async () => {
    const sentCase = await createSentCase();
    await signAs(sentCase, 'tenant', 'landlord');
    const expectedContract = await readContract(sentCase);
    await postCallback(sentCase);
    expect(await readContract(sentCase)).toEqual(expectedContract);
    expect(await listMailSubjects(sentCase.tenantEmail)).toEqual([LINK_SUBJECT, COPY_SUBJECT]);
  });

  test('that arrives three times at once gives one signed PDF and one mail', async () => {
    const sentCase = await createCaseWithLostCallbacks();
    expect(await Promise.all(createList(3, () => postCallback(sentCase)))).toEqual([204, 204, 204]);
    expect(await readSigningState(sentCase)).toEqual(SIGNED_STATE);
    expect(await listRecords(sentCase.landlord, 'files')).toHaveLength(2);
    expect(await listMailSubjects(sentCase.tenantEmail)).toEqual([LINK_SUBJECT, COPY_SUBJECT]);
  });

  test('that arrives after a cancel signs nothing', async () => {
    const sentCase = await createSentCase();
    const server = createServer({ signing: { ...eidSigning, cancelOrder: undefined } });
    await callForContract(sentCase, 'cancelContract', server);
    await signAs(sentCase, 'landlord', 'tenant');
    expect(await readSigningState(sentCase)).toEqual({ ...SENT_STATE, status: 'cancelled' });
  });

  test('that is lost is made up for by getSigningStatus', async () => {
    const sentCase = await createCaseWithLostCallbacks();
    await callForContract(sentCase, 'getSigningStatus');
    expect(await readSigningState(sentCase)).toEqual(SIGNED_STATE);
  });

  test('gets status 503 while getStatus fails, so that the provider retries', async () => {
    const sentCase = await createCaseWithLostCallbacks();
    await setEidBehavior(sentCase.landlord, 'failing');
    expect(await postCallback(sentCase)).toBe(503);
    expect(await readSigningState(sentCase)).toEqual(SENT_STATE);
  });
});

describe('nothing is signed when getStatus', () => {
  const pendingParty = { state: 'pending' };

  test.each([
    ['reports another document', { documentSha256: '0'.repeat(64) }, 'signedDocumentMismatch'],
    [
      'reports a signature without a time and a name',
      { parties: { landlord: { state: 'signed' }, tenant: pendingParty } },
      'signingUnavailable',
    ],
  ])('%s', async (_, statusFields, code) => {
    const sentCase = await createCaseWithLostCallbacks();
    const getStatus = async (orderId) => ({
      ...(await eidSigning.getStatus(orderId)),
      ...statusFields,
    });
    await expect(
      callForContract(sentCase, 'getSigningStatus', createServer({ signing: { getStatus } })),
    ).rejects.toMatchObject({ code });
    expect(await readSigningState(sentCase)).toEqual(SENT_STATE);
  });
});

test('full storage postpones the signed status until there is room for the PDF', async () => {
  const sentCase = await createSentCase();
  const setStorageBytes = (storageBytes) =>
    updateDocument('accounts', sentCase.landlord.userId, { storageBytes });
  await setStorageBytes(STORAGE_QUOTA_BYTES);
  await signAs(sentCase, 'landlord', 'tenant');
  expect(await readSigningState(sentCase)).toEqual({ ...SIGNED_STATE, status: 'partially_signed' });

  await setStorageBytes(0);
  await callForContract(sentCase, 'getSigningStatus');
  expect(await readSigningState(sentCase)).toEqual(SIGNED_STATE);
});

test('a file that the landlord stored in advance never becomes the signed PDF', async () => {
  const sentCase = await createSentCase();
  // A first completion gives the key and size that the landlord could compute.
  await signAs(sentCase, 'landlord', 'tenant');
  const mediaStore = createMediaStore(db, sentCase.landlord.userId);
  const predictedKey = (await readContract(sentCase)).signedPdfKey;
  const data = (await mediaStore.get(predictedKey)).fill('other terms').toString('base64');
  await updateDocument('fileChunks', createChunkId(predictedKey, 0), { data });
  await updateDocument('contracts', sentCase.contractId, { status: 'partially_signed' });

  await callForContract(sentCase, 'getSigningStatus');
  const signedBytes = await mediaStore.get((await readContract(sentCase)).signedPdfKey);
  expect(signedBytes.indexOf(sentCase.pdfBytes)).toBe(0);
});

test('a signed copy that the mail server refused is sent once by the hourly job', async () => {
  const sentCase = await createCaseWithLostCallbacks();
  await setMailRejected(sentCase.tenantEmail, true);
  await callForContract(sentCase, 'getSigningStatus', createServer({ now: '1993-01-01T12:00Z' }));
  expect(await readSigningState(sentCase)).toEqual(SIGNED_STATE);

  await setMailRejected(sentCase.tenantEmail, false);
  const laterServer = createServer({ now: '1993-01-01T13:00Z' });
  await laterServer.runSchedule('retrySignedCopies');
  await laterServer.runSchedule('retrySignedCopies');
  expect(await listMailSubjects(sentCase.tenantEmail)).toEqual([LINK_SUBJECT, COPY_SUBJECT]);
});

describe('cancelContract', () => {
  test('cancels a partially signed contract', async () => {
    const sentCase = await createSentCase();
    await signAs(sentCase, 'tenant');
    await callForContract(sentCase, 'cancelContract');
    expect((await readContract(sentCase)).status).toBe('cancelled');
  });

  test('tells the tenant once, also when it is repeated', async () => {
    const sentCase = await createSentCase();
    await callForContract(sentCase, 'cancelContract');
    await callForContract(sentCase, 'cancelContract');
    expect(await listMailSubjects(sentCase.tenantEmail)).toEqual([
      LINK_SUBJECT,
      'Signing cancelled: Storgata 1, 0155 Oslo',
    ]);
  });

  test('closes the order at the provider', async () => {
    const sentCase = await createSentCase();
    await callForContract(sentCase, 'cancelContract');
    await signAs(sentCase, 'tenant');
    const { signingOrderId } = await readContract(sentCase);
    expect((await eidSigning.getStatus(signingOrderId)).parties.tenant.state).toBe('pending');
  });

  test('works while the provider times out', async () => {
    const sentCase = await createSentCase();
    const signing = { timeoutMs: 1, getStatus: () => new Promise(() => {}) };
    await callForContract(sentCase, 'cancelContract', createServer({ signing }));
    expect((await readContract(sentCase)).status).toBe('cancelled');
  });

  test('cannot override two signatures whose callbacks were lost', async () => {
    const sentCase = await createCaseWithLostCallbacks();
    await expect(callForContract(sentCase, 'cancelContract')).rejects.toMatchObject({
      code: 'alreadySigned',
    });
    expect(await readSigningState(sentCase)).toEqual(SIGNED_STATE);
  });

  test('refuses a draft', async () => {
    await expect(callForContract(await createDraftCase(), 'cancelContract')).rejects.toMatchObject({
      code: 'notAwaitingSignatures',
    });
  });
});
