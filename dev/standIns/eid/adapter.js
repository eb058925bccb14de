import { requestStandIn } from '../requestStandIn.js';

const getOrderPath = (orderId) => `/eid/orders/${encodeURIComponent(orderId)}`;

/** The signing port, on the stand-ins server's e-ID provider. */
export const eidSigning = {
  createOrder: ({ document, ...contract }) =>
    requestStandIn('/eid/orders', {
      ...contract,
      documentBase64: Buffer.from(document.bytes).toString('base64'),
    }),

  getStatus: (orderId) => requestStandIn(getOrderPath(orderId)),

  cancelOrder: (orderId) => requestStandIn(`${getOrderPath(orderId)}/cancellation`, {}),
};
