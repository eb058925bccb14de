import { requestStandIn } from '../../../dev/standIns/requestStandIn.js';

/** `mode` is 'accept', 'reject', 'slow' or 'timeout', and applies to this user only. */
export const setTaxPortalMode = ({ userId }, mode) =>
  requestStandIn(`/tax-portal/users/${userId}/mode`, { mode });

/** Returns the user's `[{ submissionId, formType, payload, receiptRef }]`, oldest first. */
export const listPortalFilings = ({ userId }) =>
  requestStandIn(`/tax-portal/users/${userId}/filings`);
