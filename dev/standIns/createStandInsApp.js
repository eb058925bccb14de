import express from 'express';

import { createEidRouter } from './eid/router.js';
import { createMailboxRouter } from './mailbox/router.js';
import { createTaxPortalRouter } from './taxPortal/router.js';

// A mail can carry a 10 MB PDF as base64.
const MAX_BODY_SIZE = '50mb';

/** Each stand-in is one router. Their state lives here, since functions run in many processes. */
export const createStandInsApp = () =>
  express()
    .use(express.json({ limit: MAX_BODY_SIZE }), express.urlencoded({ extended: false }))
    .use('/eid', createEidRouter())
    .use('/mailbox', createMailboxRouter())
    .use('/tax-portal', createTaxPortalRouter())
    .get('/', (request, response) => response.redirect('/mailbox'));
