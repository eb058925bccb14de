import { randomUUID } from 'node:crypto';

import { AppError } from '../../domain/errors.js';
import { deriveId } from '../../domain/ids.js';
import { isFiled } from '../../domain/tax/filingStatus.js';
import {
  findSubmissionOfPayload,
  isRetryable,
  listSubmissionsOfForm,
  resolveInterruption,
} from '../../domain/tax/submissions.js';
import { loadAccount } from '../common/accounts.js';
import {
  convertToRecord,
  createTombstone,
  isLiveRecord,
  queryOwnedDocuments,
} from '../common/records.js';
import { runUserTransaction } from '../common/runUserTransaction.js';
import { createInitialMetadata, createRevisionMetadata } from '../common/writeMetadata.js';

const getReference = (db, id) => db.collection('submissions').doc(id);

const loadSubmissionsOfForm = async (scope, payload, now) => {
  await loadAccount(scope);
  const { docs } = await scope.transaction.get(
    queryOwnedDocuments(scope.db, 'submissions', scope.userId),
  );
  return listSubmissionsOfForm(docs.filter(isLiveRecord).map(convertToRecord), payload).map(
    (submission) => resolveInterruption(submission, now),
  );
};

const assertNoneIsSending = (submissions) => {
  if (submissions.some(({ status }) => status === 'sending')) {
    throw new AppError('submissionInProgress');
  }
};

/** Stores a new submission, or a new attempt of `earlierSubmission` under its id. */
const storeSubmission = (
  { db, transaction, userId },
  { payload, status, now },
  earlierSubmission,
) => {
  const id = earlierSubmission?.id ?? randomUUID();
  const fields = {
    profileId: deriveId('profile', userId),
    year: payload.inntektsaar,
    formType: payload.formType,
    payload,
    status,
    sentAt: now.toISOString(),
  };
  transaction.set(getReference(db, id), {
    ...fields,
    ...createInitialMetadata(userId),
    ...(earlierSubmission && createRevisionMetadata(earlierSubmission)),
  });
  return { ...fields, id };
};

/**
 * Returns `{ submission, shouldSend }`. Only one of any concurrent calls for `payload` gets
 * `shouldSend`, and none does once it is filed.
 */
export const beginAttempt = ({ db, clock }, userId, payload) =>
  runUserTransaction(db, userId, async (scope) => {
    const now = clock.now();
    const submissions = await loadSubmissionsOfForm(scope, payload, now);
    const earlierSubmission = findSubmissionOfPayload(submissions, payload);
    if (earlierSubmission && !isRetryable(earlierSubmission)) {
      return { submission: earlierSubmission, shouldSend: false };
    }
    assertNoneIsSending(submissions);
    const attempt = { payload, status: 'sending', now };
    return { submission: storeSubmission(scope, attempt, earlierSubmission), shouldSend: true };
  });

/** Stores `outcome`, unless the attempt has one already, was superseded or was deleted. */
export const finishAttempt = (db, { id, sentAt }, outcome) =>
  db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(getReference(db, id))).data();
    if (stored?.status !== 'sending' || stored.sentAt !== sentAt) return;
    transaction.update(getReference(db, id), { ...outcome, ...createRevisionMetadata(stored) });
  });

export const storeFilingByHand = ({ db, clock }, userId, payload) =>
  runUserTransaction(db, userId, async (scope) => {
    const now = clock.now();
    const submissions = await loadSubmissionsOfForm(scope, payload, now);
    const earlierSubmission = findSubmissionOfPayload(submissions, payload);
    if (earlierSubmission && isFiled(earlierSubmission)) return earlierSubmission;
    assertNoneIsSending(submissions);
    return storeSubmission(scope, { payload, status: 'filed_by_hand', now });
  });

export const deleteFilingByHand = (db, userId, submissionId) =>
  runUserTransaction(db, userId, async (scope) => {
    await loadAccount(scope);
    const reference = getReference(db, submissionId);
    const submission = (await scope.transaction.get(reference)).data();
    if (submission?.authUserId !== userId) throw new AppError('notFound');
    const isRepeatedCall = submission.deleted;
    if (isRepeatedCall) return;

    if (submission.status !== 'filed_by_hand') throw new AppError('notFiledByHand');
    scope.transaction.set(reference, createTombstone(submission));
  });
