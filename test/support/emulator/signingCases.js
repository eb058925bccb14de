// A signing case is `{ landlord, contractId, tenantEmail, pdfKey, pdfBytes }`.
import { createParagraph } from '../../../domain/documents/blocks.js';
import { renderWithPdfMake } from '../../../domain/documents/renderWithPdfMake.js';
import { createFileKey } from '../../../domain/files.js';
import { createMediaStore } from '../../../functions/files/mediaStore.js';
import { buildBooks, buildContract, createId } from '../books.js';
import {
  answerAtProvider,
  callAs,
  createEmail,
  createLandlord,
  db,
  listRecords,
  readDocument,
  readMail,
  readSigningLink,
} from '../emulator.js';

export const storePdf = async ({ userId, houseId }, bytes) => {
  const pdfKey = createFileKey(houseId, createId());
  await createMediaStore(db, userId).put(pdfKey, bytes, 'application/pdf');
  return pdfKey;
};

/** A new landlord's draft, in English, with its PDF uploaded. */
export const createDraftCase = async (contractFields) => {
  const tenantEmail = createEmail();
  const fields = { status: 'draft', tenantEmail, terms: { language: 'en' }, ...contractFields };
  const landlord = await createLandlord(buildBooks({ contracts: [buildContract(fields)] }));
  const blocks = [createParagraph('The terms')];
  const pdfBytes = Buffer.from(await renderWithPdfMake({ title: 'Lease', language: 'en', blocks }));
  const pdfKey = await storePdf(landlord, pdfBytes);
  return { landlord, contractId: landlord.books.contracts[0].id, tenantEmail, pdfKey, pdfBytes };
};

/** `server` is from createServer; the default is the emulator. */
export const sendDraft = ({ landlord, contractId, pdfKey }, input, server = { callAs }) =>
  server.callAs(landlord, 'createSigningOrder', {
    contractId,
    pdfKey,
    revision: 1,
    photoIds: [],
    ...input,
  });

/** Adds the tenant's `link` to the case. */
export const createSentCase = async (contractFields) => {
  const draftCase = await createDraftCase(contractFields);
  await sendDraft(draftCase);
  return { ...draftCase, link: await readSigningLink(draftCase.tenantEmail) };
};

export const answerAs = async ({ contractId }, party, state) => {
  const order = await readDocument('signingOrders', contractId);
  await answerAtProvider(order[`${party}Url`], state);
};

export const signAs = async (signingCase, ...parties) => {
  for (const party of parties) await answerAs(signingCase, party, 'signed');
};

export const callForContract = ({ landlord, contractId }, name, server = { callAs }) =>
  server.callAs(landlord, name, { contractId });

export const readContract = ({ contractId }) => readDocument('contracts', contractId);

/** Returns the contract's `status`, and the state of the `landlord` and the `tenant`. */
export const readSigningState = async (signingCase) => {
  const signatures = await listRecords(signingCase.landlord, 'signatures');
  return {
    status: (await readContract(signingCase)).status,
    ...Object.fromEntries(signatures.map(({ party, state }) => [party, state])),
  };
};

export const listMailSubjects = async (email) =>
  (await readMail(email)).map(({ subject }) => subject);
