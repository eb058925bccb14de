import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { Router } from 'express';

import { computeSha256 } from '../../../functions/common/hash.js';
import { STAND_INS_URL } from '../../environment.js';
import { BEHAVIORS } from './behaviors.js';
import { renderSettingsPage, renderSignerPage } from './pages.js';

const canAnswer = ({ order, party }) => !order.isClosed && order.parties[party].state === 'pending';

const recordAnswer = ({ order, party, name }, { state, verifiedName }) => {
  if (state === 'signed') {
    const signedAt = new Date().toISOString();
    order.parties[party] = { state, signedAt, verifiedName: verifiedName?.trim() || name };
  } else if (state === 'rejected') {
    order.parties[party] = { state };
    order.isClosed = true;
  }
};

const sendCallback = ({ callbackUrl }) =>
  fetch(callbackUrl, { method: 'POST' }).catch((error) =>
    console.warn(`The e-ID callback failed: ${error.message}`),
  );

export const createEidRouter = () => {
  const orderById = new Map();
  const signerByToken = new Map();
  const behaviorByEmail = new Map();
  const router = Router();

  const getBehavior = ({ landlord }) => behaviorByEmail.get(landlord.email) ?? BEHAVIORS.normal;

  const respondToApiCall = async (order, response, createResult) => {
    const { delayMs = 0, isFailing } = getBehavior(order);
    await sleep(delayMs);
    if (isFailing) response.sendStatus(503);
    else response.json(createResult());
  };

  /** Returns the URL at which `party` signs. */
  const addSigner = (order, party) => {
    const token = randomUUID();
    signerByToken.set(token, { ...order[party], order, party, token });
    return `${STAND_INS_URL}/eid/signers/${token}`;
  };

  const addOrder = ({ documentBase64, ...contract }) => {
    const orderId = randomUUID();
    const order = {
      ...contract,
      documentBytes: Buffer.from(documentBase64, 'base64'),
      parties: { landlord: { state: 'pending' }, tenant: { state: 'pending' } },
    };
    orderById.set(orderId, order);
    return {
      orderId,
      landlordUrl: addSigner(order, 'landlord'),
      tenantUrl: addSigner(order, 'tenant'),
    };
  };

  const defineParameter = (name, valueByKey) =>
    router.param(name, (request, response, next, key) => {
      request[name] = valueByKey.get(key);
      return request[name] ? next() : response.sendStatus(404);
    });
  defineParameter('order', orderById);
  defineParameter('signer', signerByToken);

  router.post('/orders', ({ body }, response) =>
    respondToApiCall(body, response, () => addOrder(body)),
  );

  router.get('/orders/:order', ({ order }, response) =>
    respondToApiCall(order, response, () => ({
      documentSha256: computeSha256(order.documentBytes),
      parties: order.parties,
    })),
  );

  router.post('/orders/:order/cancellation', ({ order }, response) =>
    respondToApiCall(order, response, () => {
      order.isClosed = true;
      return {};
    }),
  );

  router.get('/signers/:signer', ({ signer }, response) =>
    response.send(renderSignerPage(signer, { canAnswer: canAnswer(signer) })),
  );

  router.get('/signers/:signer/document', ({ signer }, response) =>
    response.type('pdf').send(signer.order.documentBytes),
  );

  router.post('/signers/:signer', async ({ signer, body }, response) => {
    if (canAnswer(signer)) {
      recordAnswer(signer, body);
      if (!getBehavior(signer.order).dropsCallbacks) await sendCallback(signer.order);
    }
    response.redirect(303, signer.returnUrl);
  });

  router.get('/', (request, response) => response.send(renderSettingsPage(behaviorByEmail)));

  router.post('/behaviors', (request, response) => {
    const { email, behavior } = request.body;
    if (!Object.hasOwn(BEHAVIORS, behavior)) return response.sendStatus(400);
    behaviorByEmail.set(email, BEHAVIORS[behavior]);
    return request.is('json') ? response.json({}) : response.redirect(303, '/eid');
  });

  return router;
};
