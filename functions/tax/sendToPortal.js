import { error as logError } from 'firebase-functions/logger';
import pTimeout, { TimeoutError } from 'p-timeout';
import { z } from 'zod/v3';

// Leaves half of SUBMIT_TIMEOUT_SECONDS for reading the books and storing the outcome.
const DEFAULT_PORTAL_TIMEOUT_MS = 45_000;

const responseSchema = z.union([
  z.object({ rejectionReason: z.string().min(1) }),
  z.object({ receiptRef: z.string().min(1) }),
]);

/** Returns the attempt's outcome: `{ status, receiptRef }` or `{ status, error }`. Never throws. */
export const sendToPortal = async (taxPortal, { id, payload, formType }) => {
  const controller = new AbortController();
  try {
    const response = await pTimeout(
      taxPortal.submit(payload, formType, { submissionId: id, signal: controller.signal }),
      { milliseconds: taxPortal.timeoutMs ?? DEFAULT_PORTAL_TIMEOUT_MS },
    );
    const { receiptRef, rejectionReason } = responseSchema.parse(response);
    return receiptRef
      ? { status: 'accepted', receiptRef }
      : { status: 'rejected', error: rejectionReason };
  } catch (error) {
    controller.abort();
    // The message is not logged, because it may quote the payload's tax ID.
    logError('Sending a submission failed', {
      submissionId: id,
      name: error.name,
      code: error.code,
    });
    return { status: 'failed', error: error instanceof TimeoutError ? 'timeout' : 'portalError' };
  }
};
