// An order has `signedCopyQueuedAt` from the last signature until the tenant's copy is mailed.
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { FieldValue } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { processMatches } from '../common/processMatches.js';
import { sendMail } from '../common/sendMail.js';
import { createMediaStore } from '../files/mediaStore.js';
import { createSignedCopyMail } from './signingMails.js';
import { getOrdersCollection, readSigningRecords, updateOrder } from './signingRecords.js';

// By then the first attempt has ended.
const FIRST_RETRY_MINUTES = 10;
const RETRY_PERIOD_DAYS = 3;

export const mailSignedCopy = async (adapters, contractKey) => {
  const { db } = adapters;
  const { contract, order } = await readSigningRecords(db, contractKey);
  const pdfBytes = await createMediaStore(db, contract.authUserId).get(contract.signedPdfKey);
  await sendMail(adapters, createSignedCopyMail({ contract, order }, pdfBytes));
  await updateOrder(db, order, { signedCopyQueuedAt: FieldValue.delete() });
};

export const retrySignedCopies = async (adapters) => {
  const now = adapters.clock.now();
  const queuedOrders = getOrdersCollection(adapters.db)
    .where('signedCopyQueuedAt', '>', subDays(now, RETRY_PERIOD_DAYS))
    .where('signedCopyQueuedAt', '<', subMinutes(now, FIRST_RETRY_MINUTES));
  // Each mail holds a PDF of up to 10 MB in memory.
  const runExclusively = pLimit(1);
  await processMatches(queuedOrders, (order) =>
    runExclusively(mailSignedCopy, adapters, order.data()),
  );
};
