import { randomUUID } from 'node:crypto';

import { max as getLatestDate } from 'date-fns/max';

import { PDF_MIME } from '../../domain/attachments/fileChecks.js';
import { isAwaitingSignatures } from '../../domain/contracts/signingStateMachine.js';
import { getOsloDay } from '../../domain/days.js';
import { createSignatureRecord } from '../../domain/documents/lease/createSignatureRecord.js';
import { createFileKey } from '../../domain/files.js';
import { createUpdatedAt } from '../common/writeMetadata.js';
import { createMediaStore } from '../files/mediaStore.js';
import { removeUnusedFile } from '../files/removeUnusedFile.js';
import { appendDocument } from './leasePdf.js';
import { mailSignedCopy } from './signedCopies.js';
import { ignoreMailFailure } from './signingMails.js';
import {
  getOrdersCollection,
  hasAllSignatures,
  readSigningRecords,
  runSigningTransaction,
  updateContract,
} from './signingRecords.js';

/** Returns the file key. It is random, since the landlord can upload to any key that they know. */
const storeSignedPdf = async (db, { contract, order, signatures }) => {
  const mediaStore = createMediaStore(db, contract.authUserId);
  const leaseBytes = await mediaStore.get(contract.pdfKey);
  const signatureRecord = createSignatureRecord({
    language: order.language,
    homeLabel: order.homeLabel,
    orderId: order.orderId,
    sha256: order.documentSha256,
    sizeBytes: leaseBytes.length,
    signers: [
      { ...signatures.landlord, name: order.landlordName },
      { ...signatures.tenant, name: contract.tenantName },
    ],
  });
  const signedBytes = await appendDocument(leaseBytes, signatureRecord);
  const fileKey = createFileKey(contract.houseId, randomUUID());
  await mediaStore.put(fileKey, signedBytes, PDF_MIME);
  return fileKey;
};

/** Returns false if a concurrent call has marked the contract. */
const markSigned = ({ db, clock }, contractKey, signedPdfKey) =>
  runSigningTransaction(db, contractKey, (scope, { contract, signatures }) => {
    if (!isAwaitingSignatures(contract.status)) return false;
    const signedAt = getLatestDate([signatures.landlord.signedAt, signatures.tenant.signedAt]);
    const signedOn = getOsloDay(signedAt);
    updateContract(scope, contract, { status: 'signed', signedOn, signedPdfKey });
    scope.transaction.update(getOrdersCollection(db).doc(contract.id), {
      signedCopyQueuedAt: clock.now(),
      ...createUpdatedAt(),
    });
    return true;
  });

/** Once both parties have signed: stores the signed PDF, marks the contract and mails the copy. */
export const completeSigning = async (adapters, contractKey) => {
  const { db } = adapters;
  const records = await readSigningRecords(db, contractKey);
  if (!isAwaitingSignatures(records.contract.status)) return;
  if (!hasAllSignatures(records.signatures)) return;

  const signedPdfKey = await storeSignedPdf(db, records);
  if (await markSigned(adapters, contractKey, signedPdfKey)) {
    await mailSignedCopy(adapters, contractKey).catch(ignoreMailFailure);
  } else {
    await removeUnusedFile(db, contractKey.authUserId, signedPdfKey);
  }
};
