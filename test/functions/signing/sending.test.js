import { eidSigning } from '../../../dev/standIns/eid/adapter.js';
import { MAX_FILE_BYTES } from '../../../domain/schemas/attachment.js';
import { createMediaStore } from '../../../functions/files/mediaStore.js';
import { NAME_WITH_MARKUP } from '../../domain/documents/leaseBuilders.js';
import { buildAttachment } from '../../support/books.js';
import {
  callAs,
  createLandlord,
  db,
  readMail,
  seedRecords,
  setEidBehavior,
  setMailRejected,
  waitUntil,
} from '../../support/emulator.js';
import {
  callForContract,
  createDraftCase,
  createSentCase,
  readContract,
  readSigningState,
  sendDraft,
  storePdf,
} from '../../support/emulator/signingCases.js';
import { createServer } from '../support/inProcess.js';
import { collectOutcomes, updateDocument } from '../support/records.js';

const SENT_STATE = { status: 'sent', landlord: 'pending', tenant: 'pending' };

const expectRefusal = async (draftCase, sending, code) => {
  await expect(sending).rejects.toMatchObject({ code });
  expect(await readSigningState(draftCase)).toEqual({ status: 'draft' });
  expect(await readMail(draftCase.tenantEmail)).toEqual([]);
};

const createServerWithSigning = (methods) =>
  createServer({ signing: { ...eidSigning, ...methods } });

/** A server on which `runConcurrentChange` completes while the provider is creating the order. */
const createInterruptedServer = (runConcurrentChange) =>
  createServerWithSigning({
    createOrder: async (contract) => {
      await runConcurrentChange();
      return eidSigning.createOrder(contract);
    },
  });

test('sending locks the contract with two pending signatures', async () => {
  expect(await readSigningState(await createSentCase())).toEqual(SENT_STATE);
});

test("the tenant's mail has the names intact, and replies go to the landlord", async () => {
  const { tenantEmail, landlord } = await createSentCase({ tenantName: NAME_WITH_MARKUP });
  expect(await readMail(tenantEmail)).toMatchObject([
    {
      subject: 'Lease to sign: Storgata 1, 0155 Oslo',
      text: expect.stringContaining('Hello Bjørn Łukasz Čáppa & <Sønn>,'),
      replyTo: landlord.email,
    },
  ]);
});

test('the PDF of a sent contract cannot be removed', async () => {
  const { landlord, pdfKey } = await createSentCase();
  await expect(callAs(landlord, 'removeFile', { fileKey: pdfKey })).rejects.toMatchObject({
    code: 'fileInUse',
  });
});

test('a double tap locks once and sends one mail', async () => {
  const draftCase = await createDraftCase();
  expect(await collectOutcomes([sendDraft(draftCase), sendDraft(draftCase)])).toEqual(['ok', 'ok']);
  expect(await readContract(draftCase)).toMatchObject({ status: 'sent', revision: 2 });
  expect(await readMail(draftCase.tenantEmail)).toHaveLength(1);
});

test('a call repeated after a lost response changes nothing', async () => {
  const sentCase = await createSentCase();
  const expectedContract = await readContract(sentCase);
  await sendDraft(sentCase);
  expect(await readContract(sentCase)).toEqual(expectedContract);
});

describe('the draft stays a draft', () => {
  test('when the revision is stale', async () => {
    const draftCase = await createDraftCase({ revision: 2 });
    await expectRefusal(draftCase, sendDraft(draftCase), 'staleRevision');
  });

  test('when the server has a photo that the sender did not see', async () => {
    const draftCase = await createDraftCase();
    const { userId, books } = draftCase.landlord;
    const photo = buildAttachment(books.contracts[0], { ownerType: 'contract', kind: 'photo' });
    await seedRecords(userId, 'attachments', [photo]);
    await expectRefusal(draftCase, sendDraft(draftCase), 'staleRevision');
  });

  test('when it is edited while the provider creates the order', async () => {
    const draftCase = await createDraftCase();
    const server = createInterruptedServer(() =>
      updateDocument('contracts', draftCase.contractId, { monthlyRent: 1_00, revision: 2 }),
    );
    await expectRefusal(draftCase, sendDraft(draftCase, {}, server), 'staleRevision');
  });

  test('when its PDF is replaced while the provider creates the order', async () => {
    const draftCase = await createDraftCase();
    const mediaStore = createMediaStore(db, draftCase.landlord.userId);
    const server = createInterruptedServer(async () => {
      await mediaStore.remove(draftCase.pdfKey);
      await mediaStore.put(draftCase.pdfKey, Buffer.from('other terms'), 'application/pdf');
    });
    await expectRefusal(draftCase, sendDraft(draftCase, {}, server), 'fileMissing');
  });

  test('when the file is not a PDF', async () => {
    const draftCase = await createDraftCase();
    const pdfKey = await storePdf(draftCase.landlord, Buffer.from('%PDF-1.7 and nothing else'));
    await expectRefusal(draftCase, sendDraft(draftCase, { pdfKey }), 'pdfUnreadable');
  });

  test('when the signature record would take the PDF past the file size limit', async () => {
    const draftCase = await createDraftCase();
    const paddedBytes = Buffer.alloc(MAX_FILE_BYTES, ' ');
    draftCase.pdfBytes.copy(paddedBytes);
    const pdfKey = await storePdf(draftCase.landlord, paddedBytes);
    await expectRefusal(draftCase, sendDraft(draftCase, { pdfKey }), 'leaseTooLarge');
  });

  test("when the PDF is another user's", async () => {
    const [draftCase, { pdfKey }] = await Promise.all([createDraftCase(), createDraftCase()]);
    await expectRefusal(draftCase, sendDraft(draftCase, { pdfKey }), 'fileMissing');
  });

  test('when the caller is not its owner', async () => {
    const draftCase = await createDraftCase();
    const sending = sendDraft({ ...draftCase, landlord: await createLandlord() });
    await expectRefusal(draftCase, sending, 'notFound');
  });

  test('when the provider fails', async () => {
    const draftCase = await createDraftCase();
    await setEidBehavior(draftCase.landlord, 'failing');
    await expectRefusal(draftCase, sendDraft(draftCase), 'signingUnavailable');
  });

  test('when the provider times out', async () => {
    const draftCase = await createDraftCase();
    const server = createServerWithSigning({
      timeoutMs: 1,
      createOrder: () => new Promise(() => {}),
    });
    await expectRefusal(draftCase, sendDraft(draftCase, {}, server), 'signingUnavailable');
  });

  test('when the server is on https and the provider returns http URLs', async () => {
    const draftCase = await createDraftCase();
    const server = createServer({ getPublicUrl: () => 'https://functions.example.com' });
    await expectRefusal(draftCase, sendDraft(draftCase, {}, server), 'signingUnavailable');
  });

  test('when there is no signing adapter', async () => {
    const draftCase = await createDraftCase();
    const server = createServer({ signing: undefined });
    await expectRefusal(draftCase, sendDraft(draftCase, {}, server), 'signingNotSetUp');
  });
});

test('without an adapter, getSigningSetup says that e-ID is not set up', async () => {
  const server = createServer({ signing: undefined });
  expect(await server.callAs(await createLandlord(), 'getSigningSetup')).toEqual({
    isSetUp: false,
  });
});

describe('mail', () => {
  test('a refused mail leaves the contract sent, and the status reports no link', async () => {
    const draftCase = await createDraftCase();
    await setMailRejected(draftCase.tenantEmail, true);
    await sendDraft(draftCase);
    expect(await readSigningState(draftCase)).toEqual(SENT_STATE);
    expect((await callForContract(draftCase, 'getSigningStatus')).link).toBeNull();
  });

  test('resendLink delivers a link while the first mail is still pending', async () => {
    const draftCase = await createDraftCase();
    const mail = { send: jest.fn(() => new Promise(() => {})) };
    sendDraft(draftCase, {}, createServer({ mail }));
    await waitUntil(() => mail.send.mock.calls.length > 0);

    await callForContract(draftCase, 'resendLink');
    expect(await readMail(draftCase.tenantEmail)).toHaveLength(1);
  });

  test('the sixth resend within an hour is refused', async () => {
    const sentCase = await createSentCase();
    for (let count = 0; count < 5; count += 1) await callForContract(sentCase, 'resendLink');
    await expect(callForContract(sentCase, 'resendLink')).rejects.toMatchObject({
      code: 'tooManyRequests',
    });
    expect(await readMail(sentCase.tenantEmail)).toHaveLength(6);
  });

  test("a user's 31st order within a day is refused", async () => {
    const draftCase = await createDraftCase();
    await setEidBehavior(draftCase.landlord, 'failing');
    for (let count = 0; count < 30; count += 1) await collectOutcomes([sendDraft(draftCase)]);
    await expectRefusal(draftCase, sendDraft(draftCase), 'tooManyRequests');
  });
});

test.each(['getSigningStatus', 'resendLink', 'cancelContract'])(
  "%s refuses another user's contract",
  async (name) => {
    const foreignCase = { ...(await createSentCase()), landlord: await createLandlord() };
    await expect(callForContract(foreignCase, name)).rejects.toMatchObject({ code: 'notFound' });
  },
);
