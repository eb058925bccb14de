// A submission's payload never changes, so the portal can recognise a repeated one by its id.
import isDeepEqual from 'fast-deep-equal';

import { sortBy } from '../sortBy.js';

/** The server stops a call to submitToTaxPortal after this long. */
export const SUBMIT_TIMEOUT_SECONDS = 90;

export const INTERRUPTED_OUTCOME = { status: 'failed', error: 'interrupted' };

/** Returns whether the call that was sending `submission` ended without storing an outcome. */
export const isInterrupted = ({ status, sentAt }, now) =>
  status === 'sending' && now - new Date(sentAt) > SUBMIT_TIMEOUT_SECONDS * 1000;

/** Returns `submission` as it stands at `now`: an interrupted one has failed. */
export const resolveInterruption = (submission, now) =>
  isInterrupted(submission, now) ? { ...submission, ...INTERRUPTED_OUTCOME } : submission;

export const isRetryable = ({ status }) => status === 'rejected' || status === 'failed';

export const listSubmissionsOfForm = (submissions, { inntektsaar, formType }) =>
  submissions.filter(
    (submission) => submission.year === inntektsaar && submission.formType === formType,
  );

// A restore gives houses and contracts new ids, which must not make a filed return look new.
const omitIds = (payload) =>
  JSON.parse(JSON.stringify(payload, (key, value) => (key === 'id' ? undefined : value)));

/**
 * Returns the submission that filing `payload` would repeat, or null if it needs a new one. An
 * equal payload is new again once another one may have replaced it at the portal.
 */
export const findSubmissionOfPayload = (submissions, payload) => {
  const hasSamePayload = (submission) => isDeepEqual(omitIds(submission.payload), omitIds(payload));
  const latest = sortBy(listSubmissionsOfForm(submissions, payload), 'sentAt', 'id').findLast(
    (submission) => submission.status !== 'rejected' || hasSamePayload(submission),
  );
  return latest && hasSamePayload(latest) ? latest : null;
};
