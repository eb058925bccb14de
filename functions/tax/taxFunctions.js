import { z } from 'zod/v3';

import { AppError } from '../../domain/errors.js';
import { idField, yearField } from '../../domain/schemas/fields.js';
import { formTypeField } from '../../domain/schemas/submission.js';
import {
  INTERRUPTED_OUTCOME,
  isInterrupted,
  SUBMIT_TIMEOUT_SECONDS,
} from '../../domain/tax/submissions.js';
import { defineSchedule } from '../common/defineBackgroundFunctions.js';
import { defineCallable } from '../common/defineCallable.js';
import { processMatches } from '../common/processMatches.js';
import { convertToRecord } from '../common/records.js';
import { HIGH_MEMORY_OPTIONS } from '../common/runtimeOptions.js';
import { sendToPortal } from './sendToPortal.js';
import {
  beginAttempt,
  deleteFilingByHand,
  finishAttempt,
  storeFilingByHand,
} from './submissionStore.js';
import { verifyPayload } from './verifyPayload.js';

// `previewedPayload` is only compared, never stored or sent.
const filingSchema = z.object({
  year: yearField,
  formType: formTypeField,
  previewedPayload: z.record(z.unknown()),
});

const FILING_OPTIONS = {
  ...HIGH_MEMORY_OPTIONS,
  schema: filingSchema,
  timeoutSeconds: SUBMIT_TIMEOUT_SECONDS,
};

const submitToTaxPortal = async (adapters, userId, input) => {
  if (!adapters.taxPortal) throw new AppError('portalUnavailable');
  const payload = await verifyPayload(adapters, userId, input);
  const { submission, shouldSend } = await beginAttempt(adapters, userId, payload);
  if (!shouldSend) return { id: submission.id, status: submission.status };

  const outcome = await sendToPortal(adapters.taxPortal, submission);
  await finishAttempt(adapters.db, submission, outcome);
  return { id: submission.id, status: outcome.status };
};

const failInterruptedSubmissions = ({ db, clock }) =>
  processMatches(
    db.collection('submissions').where('status', '==', 'sending'),
    async (snapshot) => {
      const submission = convertToRecord(snapshot);
      if (isInterrupted(submission, clock.now())) {
        await finishAttempt(db, submission, INTERRUPTED_OUTCOME);
      }
    },
  );

/** `adapters.taxPortal` is optional. docs/tax-portal.md describes it. */
export const createTaxFunctions = (adapters) => ({
  getTaxPortalStatus: defineCallable({}, () => ({ isAvailable: Boolean(adapters.taxPortal) })),

  submitToTaxPortal: defineCallable(FILING_OPTIONS, ({ input, userId }) =>
    submitToTaxPortal(adapters, userId, input),
  ),

  markFiledByHand: defineCallable(FILING_OPTIONS, async ({ input, userId }) => {
    const payload = await verifyPayload(adapters, userId, { ...input, isFiledByHand: true });
    const { id, status } = await storeFilingByHand(adapters, userId, payload);
    return { id, status };
  }),

  undoFiledByHand: defineCallable(
    { schema: z.object({ submissionId: idField }) },
    ({ input, userId }) => deleteFilingByHand(adapters.db, userId, input.submissionId),
  ),

  failInterruptedSubmissions: defineSchedule('every 30 minutes', async () => {
    await failInterruptedSubmissions(adapters);
  }),
});
