import { randomUUID } from 'node:crypto';

import { deriveId } from '../../domain/ids.js';
import { findFiledSubmission } from '../../domain/tax/filingStatus.js';
import { loadAccount } from '../common/accounts.js';
import { convertToRecord, queryOwnedDocuments } from '../common/records.js';
import { createInitialMetadata } from '../common/writeMetadata.js';

/**
 * Stores `filings` as filed by hand, because a backup proves no answer from the portal. A year
 * that the account has already filed keeps its own filings, which also makes the call idempotent.
 */
export const restoreFilings = async (scope, { filings }) => {
  const { db, transaction, userId } = scope;
  await loadAccount(scope);
  const { docs } = await transaction.get(queryOwnedDocuments(db, 'submissions', userId));
  const submissions = docs.map(convertToRecord);

  for (const { year, formType, payload, sentAt } of filings) {
    if (findFiledSubmission(submissions, year)) continue;
    transaction.create(db.collection('submissions').doc(randomUUID()), {
      profileId: deriveId('profile', userId),
      year,
      formType,
      payload,
      sentAt,
      status: 'filed_by_hand',
      ...createInitialMetadata(userId),
    });
  }
};
