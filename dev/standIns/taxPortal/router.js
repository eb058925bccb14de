import { Router } from 'express';

import { LABEL_BY_MODE, SLOW_RESPONSE_MS } from './modes.js';
import { renderTaxPortalPage } from './page.js';

const REJECTION_REASON = 'The tax ID is not registered as an owner of this property.';

const requireValidMode = ({ body }, response, next) =>
  Object.hasOwn(LABEL_BY_MODE, body.mode)
    ? next()
    : response.status(400).send(`mode must be one of ${Object.keys(LABEL_BY_MODE).join(', ')}`);

export const createTaxPortalRouter = () => {
  let defaultMode = 'accept';
  const modeByUserId = new Map();
  const filings = [];
  const router = Router();

  /** Idempotent on `submissionId`, as a real portal adapter must be. */
  const storeFiling = (filing) => {
    const storedFiling = filings.find(({ submissionId }) => submissionId === filing.submissionId);
    if (storedFiling) return storedFiling;
    const newFiling = { ...filing, receiptRef: `TEST-${filings.length + 1}` };
    filings.push(newFiling);
    return newFiling;
  };

  router.get('/', (request, response) =>
    response.send(renderTaxPortalPage({ mode: defaultMode, filings })),
  );

  router.post('/mode', requireValidMode, ({ body }, response) => {
    defaultMode = body.mode;
    response.redirect(303, '/tax-portal');
  });

  router.post('/users/:userId/mode', requireValidMode, ({ params, body }, response) => {
    modeByUserId.set(params.userId, body.mode);
    response.json({});
  });

  router.get('/users/:userId/filings', ({ params }, response) =>
    response.json(filings.filter(({ userId }) => userId === params.userId)),
  );

  router.post('/filings', ({ body }, response) => {
    const mode = modeByUserId.get(body.userId) ?? defaultMode;
    if (mode === 'reject') {
      response.json({ rejectionReason: REJECTION_REASON });
      return;
    }
    const { receiptRef } = storeFiling(body);
    if (mode === 'timeout') return;
    setTimeout(() => response.json({ receiptRef }), mode === 'slow' ? SLOW_RESPONSE_MS : 0);
  });

  return router;
};
