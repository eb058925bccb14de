import { db } from '../../firebaseAdmin.js';
import { requestStandIn } from '../requestStandIn.js';
import { PORTAL_TIMEOUT_MS } from './modes.js';

/** The tax portal port, filing with the stand-ins server. */
export const standInTaxPortal = {
  timeoutMs: PORTAL_TIMEOUT_MS,

  submit: async (payload, formType, { submissionId, signal }) => {
    // Test users share one tax ID, so the stand-in tells them apart by user id.
    const userId = (await db.collection('submissions').doc(submissionId).get()).get('authUserId');
    const filing = { submissionId, userId, formType, payload };
    return requestStandIn('/tax-portal/filings', filing, { signal });
  },
};
