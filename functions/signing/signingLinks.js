// The tenant's link holds a random token. Only its hash is stored, in the order's `linkHashes`.
import { randomBytes } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { FieldValue } from 'firebase-admin/firestore';

import { isContractActionAllowed } from '../../domain/contracts/signingStateMachine.js';
import { AppError } from '../../domain/errors.js';
import { computeSha256 } from '../common/hash.js';
import { consumeRateLimits } from '../common/rateLimits.js';
import { sendMail } from '../common/sendMail.js';
import { createLinkMail } from './signingMails.js';
import { getOrdersCollection, readSigningRecords, updateOrder } from './signingRecords.js';
import { getPageUrl } from './signingUrls.js';

const TOKEN_BYTES = 24;
const LINK_LIFETIME_DAYS = 30;

export const createUserMailLimit = (userId) => ({
  key: `signing/user/${userId}`,
  maxCount: 30,
  windowMinutes: 24 * 60,
});

const createResendLimit = (contractId) => ({
  key: `signing/contract/${contractId}`,
  maxCount: 5,
  windowMinutes: 60,
});

const isLinkExpired = (order, clock) => new Date(order.linkExpiresAt) <= clock.now();

/** Returns null if the mail server has accepted no link for `order`. */
export const describeLink = (order, clock) =>
  order.linkSentAt
    ? {
        sentAt: order.linkSentAt,
        expiresAt: order.linkExpiresAt,
        isExpired: isLinkExpired(order, clock),
      }
    : null;

/** Mails a new link. Earlier links end only once the mail server has accepted it. */
export const mailNewLink = async (adapters, { contract, order }) => {
  const { db, clock } = adapters;
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const linkHash = computeSha256(token);
  const linkSentAt = clock.now().toISOString();
  const linkExpiresAt = addDays(linkSentAt, LINK_LIFETIME_DAYS).toISOString();
  const link = { url: getPageUrl(adapters, token), expiresAt: linkExpiresAt };

  // A mail server can deliver a message and still time out, so the link is valid before it is sent.
  await updateOrder(db, order, {
    linkHashes: FieldValue.arrayUnion(linkHash),
    linkExpiresAt: order.linkExpiresAt ?? linkExpiresAt,
  });
  await sendMail(adapters, createLinkMail({ contract, order }, link));
  await updateOrder(db, order, { linkHashes: [linkHash], linkSentAt, linkExpiresAt });
};

export const resendLink = async (adapters, contractKey) => {
  const { contract, order } = await readSigningRecords(adapters.db, contractKey);
  if (!order || !isContractActionAllowed(contract, 'resendLink')) {
    throw new AppError('notAwaitingSignatures');
  }
  await consumeRateLimits(adapters, [
    createUserMailLimit(order.authUserId),
    createResendLimit(contract.id),
  ]);
  await mailNewLink(adapters, { contract, order });
};

/** Returns the signing records that `token` opens, or null if the link is unknown or has ended. */
export const findRecordsByToken = async ({ db, clock }, token) => {
  const query = getOrdersCollection(db).where('linkHashes', 'array-contains', computeSha256(token));
  const order = (await query.limit(1).get()).docs[0]?.data();
  if (!order || isLinkExpired(order, clock)) return null;
  try {
    const records = await readSigningRecords(db, order);
    return records.contract.status === 'cancelled' ? null : records;
  } catch (error) {
    // The contract, its house or the account is being deleted.
    if (error instanceof AppError) return null;
    throw error;
  }
};
