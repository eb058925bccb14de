import isDeepEqual from 'fast-deep-equal';

import {
  isAwaitingSignatures,
  isContractActionAllowed,
  PARTIES,
} from '../../domain/contracts/signingStateMachine.js';
import { getLeaseFileName } from '../../domain/documents/lease/createLease.js';
import { getHomeLabel } from '../../domain/documents/homeLabel.js';
import { AppError } from '../../domain/errors.js';
import { getHouseIdOfFile } from '../../domain/files.js';
import { deriveId } from '../../domain/ids.js';
import { getContractTerms } from '../../domain/schemas/contract.js';
import { computeSha256 } from '../common/hash.js';
import { consumeRateLimits } from '../common/rateLimits.js';
import { assertRevision, queryOwnedDocuments } from '../common/records.js';
import { createInitialMetadata } from '../common/writeMetadata.js';
import { getFileReference } from '../files/fileReferences.js';
import { createMediaStore } from '../files/mediaStore.js';
import { assertExtensiblePdf } from './leasePdf.js';
import { assertSigningSetUp, cancelProviderOrder, createProviderOrder } from './provider.js';
import { createUserMailLimit, mailNewLink } from './signingLinks.js';
import { ignoreMailFailure } from './signingMails.js';
import {
  getOrdersCollection,
  getSignatureReference,
  readSigningRecords,
  runSigningTransaction,
  updateContract,
} from './signingRecords.js';
import { getCallbackUrl, getReturnUrl } from './signingUrls.js';

const isRepeatedCall = ({ contract, order }, { revision }) =>
  isAwaitingSignatures(contract.status) && order?.draftRevision === revision;

const assertSendable = (contract, { revision, pdfKey }) => {
  if (!isContractActionAllowed(contract, 'send')) throw new AppError('contractNotDraft');
  assertRevision(contract, revision);
  if (getHouseIdOfFile(pdfKey) !== contract.houseId) throw new AppError('fileMissing');
};

// An attachment is its own document, so the contract's revision does not cover it.
const assertSamePhotos = async ({ db, transaction, userId }, { contractId, photoIds }) => {
  const query = queryOwnedDocuments(db, 'attachments', userId).where('ownerId', '==', contractId);
  const { docs } = await transaction.get(query);
  const storedIds = docs.filter((snapshot) => snapshot.get('kind') === 'photo').map(({ id }) => id);
  if (!isDeepEqual(storedIds.toSorted(), photoIds.toSorted())) throw new AppError('staleRevision');
};

const readPdf = async (db, { authUserId, pdfKey }) => {
  const { createTime } = await getFileReference(db, pdfKey).get();
  const bytes = await createMediaStore(db, authUserId).get(pdfKey);
  await assertExtensiblePdf(bytes);
  return { key: pdfKey, createTime, bytes, sha256: computeSha256(bytes) };
};

// Until a contract refers to it, the owner can remove the file and store another under its key.
const assertSamePdf = async ({ db, transaction }, { key, createTime }) => {
  const file = await transaction.get(getFileReference(db, key));
  if (!file.get('isReady') || !createTime?.isEqual(file.createTime)) {
    throw new AppError('fileMissing');
  }
};

/** Creates the order at the provider, and returns the fields of its `signingOrders` document. */
const placeOrder = async (adapters, contract, pdf, landlordEmail) => {
  const { db } = adapters;
  const [profile, house] = await db.getAll(
    db.collection('profiles').doc(deriveId('profile', contract.authUserId)),
    db.collection('houses').doc(contract.houseId),
  );
  if (!house.exists) throw new AppError('houseDeleted');
  const landlordName = profile.get('name');
  const { language } = getContractTerms(contract);
  const createSigner = (party, name, email) => ({
    name,
    email,
    returnUrl: getReturnUrl(adapters, party, language),
  });

  const providerOrder = await createProviderOrder(adapters, {
    id: contract.id,
    language,
    document: { name: getLeaseFileName(contract), bytes: pdf.bytes, sha256: pdf.sha256 },
    landlord: createSigner('landlord', landlordName, landlordEmail),
    tenant: createSigner('tenant', contract.tenantName, contract.tenantEmail),
    callbackUrl: getCallbackUrl(adapters, contract.id),
  });
  return {
    ...providerOrder,
    draftRevision: contract.revision,
    documentSha256: pdf.sha256,
    language,
    homeLabel: getHomeLabel(house.data()),
    landlordName,
    landlordEmail,
  };
};

const storeOrder = (scope, contract, orderFields, pdfKey) => {
  const { db, transaction, userId } = scope;
  const commonFields = {
    houseId: contract.houseId,
    contractId: contract.id,
    ...createInitialMetadata(userId),
  };
  transaction.set(getOrdersCollection(db).doc(contract.id), { ...commonFields, ...orderFields });
  for (const party of PARTIES) {
    const signature = { ...commonFields, party, state: 'pending' };
    transaction.set(getSignatureReference(db, contract.id, party), signature);
  }
  updateContract(scope, contract, {
    status: 'sent',
    signingMethod: 'eid',
    signingOrderId: orderFields.orderId,
    pdfKey,
  });
};

/** Returns false if a concurrent call has locked the same revision. */
const lockContract = (db, request, { pdf, orderFields }) =>
  runSigningTransaction(db, request, async (scope, records) => {
    if (isRepeatedCall(records, request)) return false;
    assertSendable(records.contract, request);
    await assertSamePhotos(scope, request);
    await assertSamePdf(scope, pdf);
    storeOrder(scope, records.contract, orderFields, pdf.key);
    return true;
  });

/**
 * `request` is `{ authUserId, contractId, revision, photoIds, pdfKey, landlordEmail }`. The provider
 * is called before the contract is locked, so any failure up to then leaves an editable draft.
 */
export const createSigningOrder = async (adapters, request) => {
  const { db } = adapters;
  assertSigningSetUp(adapters);
  const records = await readSigningRecords(db, request);
  if (isRepeatedCall(records, request)) return;
  assertSendable(records.contract, request);

  const pdf = await readPdf(db, request);
  await consumeRateLimits(adapters, [createUserMailLimit(request.authUserId)]);
  const orderFields = await placeOrder(adapters, records.contract, pdf, request.landlordEmail);

  const isLocked = await lockContract(db, request, { pdf, orderFields }).catch(async (error) => {
    // After any other error, the commit may have succeeded.
    if (error instanceof AppError) await cancelProviderOrder(adapters, orderFields.orderId);
    throw error;
  });
  if (isLocked) {
    // The status screen reports a link that was not sent, and offers to resend it.
    await mailNewLink(adapters, await readSigningRecords(db, request)).catch(ignoreMailFailure);
  } else {
    await cancelProviderOrder(adapters, orderFields.orderId);
  }
};
