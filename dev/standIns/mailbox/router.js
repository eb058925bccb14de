import { Router } from 'express';

import { renderMailboxPage } from './page.js';

export const createMailboxRouter = () => {
  const messages = [];
  const rejectedRecipients = new Set();
  const router = Router();

  router.get('/', (request, response) => response.send(renderMailboxPage(messages)));

  router.get('/messages', ({ query }, response) =>
    response.json(messages.filter((message) => !query.to || message.to === query.to)),
  );

  router.post('/messages', ({ body }, response) => {
    if (rejectedRecipients.has(body.to)) return response.sendStatus(502);
    const id = messages.length;
    messages.push({ attachments: [], ...body, id, receivedAt: new Date().toISOString() });
    return response.json({ id });
  });

  router.get('/messages/:id/attachments/:index', ({ params }, response) => {
    const attachment = messages[params.id]?.attachments[params.index];
    if (!attachment) return response.sendStatus(404);
    return response.type(attachment.contentType).send(Buffer.from(attachment.base64, 'base64'));
  });

  router.post('/rejections', ({ body }, response) => {
    if (body.isRejected) rejectedRecipients.add(body.to);
    else rejectedRecipients.delete(body.to);
    response.json({});
  });

  return router;
};
