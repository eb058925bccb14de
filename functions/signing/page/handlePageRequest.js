// The tenant's Signing page. Its paths are /TOKEN[/ACTION] and /RETURN_PATH/LANGUAGE.
import { error as logError } from 'firebase-functions/logger';

import { PDF_MIME } from '../../../domain/attachments/fileChecks.js';
import { getLeaseFileName } from '../../../domain/documents/lease/createLease.js';
import { AppError } from '../../../domain/errors.js';
import { LANGUAGES } from '../../../domain/format.js';
import { createMediaStore } from '../../files/mediaStore.js';
import { declineContract } from '../endSigning.js';
import { refreshSigning } from '../refreshSigning.js';
import { findRecordsByToken } from '../signingLinks.js';
import { isAwaitingTenant } from '../signingRecords.js';
import { getPageUrl, PAGE_FUNCTION_NAME, RETURN_PATH_BY_PARTY } from '../signingUrls.js';
import { renderDeclinePage, renderLeasePage, renderMessagePage } from './renderPages.js';
import { COMMON_HEADERS, sendPage } from './sendPage.js';
import { readTokenCookie, setTokenCookie } from './tokenCookie.js';

const SEE_OTHER = 303;

const getBrowserLanguage = (request) =>
  ['nb', 'nn', 'no'].includes(request.acceptsLanguages('en', 'nb', 'nn', 'no')) ? 'nb' : 'en';

// An unknown link and an ended link get the same response.
const sendLinkEnded = ({ request, response }) =>
  sendPage(response.status(404), renderMessagePage(getBrowserLanguage(request), 'linkEnded'));

const redirectToLease = ({ response, pageUrl }) => response.redirect(SEE_OTHER, pageUrl);

/** Returns false if the stored state may be behind the provider's. */
const tryRefreshSigning = async (adapters, order) => {
  try {
    await refreshSigning(adapters, order);
    return true;
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
};

const showLease = async (context) => {
  const { adapters, response, token, pageUrl } = context;
  const isUpToDate = await tryRefreshSigning(adapters, context.records.order);
  const records = await findRecordsByToken(adapters, token);
  if (!records) return sendLinkEnded(context);
  return sendPage(response, renderLeasePage(records, { pageUrl, isUpToDate }));
};

const sendPdf = async ({ adapters, response, records: { contract } }) => {
  const { authUserId, pdfKey, signedPdfKey } = contract;
  const bytes = await createMediaStore(adapters.db, authUserId).get(signedPdfKey ?? pdfKey);
  const disposition = signedPdfKey ? 'attachment' : 'inline';
  const fileName = getLeaseFileName(contract);
  response.set('Content-Disposition', `${disposition}; filename="${fileName}"`);
  response.type(PDF_MIME).send(bytes);
};

const redirectToProvider = (context) => {
  if (!isAwaitingTenant(context.records)) return redirectToLease(context);
  setTokenCookie(context);
  return context.response.redirect(SEE_OTHER, context.records.order.tenantUrl);
};

const showDeclineQuestion = (context) => {
  const { response, records, pageUrl } = context;
  if (!isAwaitingTenant(records)) return redirectToLease(context);
  return sendPage(response, renderDeclinePage(records, { pageUrl }));
};

const declineLease = async (context) => {
  await declineContract(context.adapters, context.records.order);
  redirectToLease(context);
};

// Mail scanners follow links, so only a POST declines.
const HANDLER_BY_ROUTE = {
  'GET /': showLease,
  'GET /pdf': sendPdf,
  'GET /sign': redirectToProvider,
  'GET /decline': showDeclineQuestion,
  'POST /decline': declineLease,
};

const handleLinkRequest = async (context, token, action) => {
  const { adapters, request } = context;
  const method = request.method === 'HEAD' ? 'GET' : request.method;
  const handleRoute = HANDLER_BY_ROUTE[`${method} /${action}`];
  const records = handleRoute && (await findRecordsByToken(adapters, token));
  if (!records) return sendLinkEnded(context);
  return handleRoute({ ...context, token, records, pageUrl: getPageUrl(adapters, token) });
};

// An e-ID app can return the tenant to another browser, which has no cookie.
const handleTenantReturn = ({ adapters, request, response }, language) => {
  const token = readTokenCookie(request);
  if (token) return redirectToLease({ response, pageUrl: getPageUrl(adapters, token) });
  return sendPage(response, renderMessagePage(language, 'tenantReturn'));
};

// The web app shows the landlord's signing in a frame.
const handleLandlordReturn = ({ response }, language) =>
  sendPage(response, renderMessagePage(language, 'landlordReturn'), { allowsFraming: true });

// cloudfunctions.net removes the function's name from the path. A Firebase Hosting rewrite keeps it.
const listPathSegments = ({ path }) => {
  const segments = path.split('/').slice(1);
  return segments[0] === PAGE_FUNCTION_NAME ? segments.slice(1) : segments;
};

const routeRequest = (context) => {
  const [firstSegment = '', secondSegment = ''] = listPathSegments(context.request);
  const language = LANGUAGES.find((candidate) => candidate === secondSegment);
  if (language && firstSegment === RETURN_PATH_BY_PARTY.tenant) {
    return handleTenantReturn(context, language);
  }
  if (language && firstSegment === RETURN_PATH_BY_PARTY.landlord) {
    return handleLandlordReturn(context, language);
  }
  return handleLinkRequest(context, firstSegment, secondSegment);
};

export const handlePageRequest = async (adapters, request, response) => {
  response.set(COMMON_HEADERS);
  try {
    await routeRequest({ adapters, request, response });
  } catch (error) {
    logError('Serving the Signing page failed', error);
    sendPage(response.status(500), renderMessagePage(getBrowserLanguage(request), 'serverError'));
  }
};
