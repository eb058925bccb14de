import { onRequest } from 'firebase-functions/v2/https';
import { z } from 'zod/v3';

import { FUNCTIONS_REGION } from '../../domain/endpoints.js';
import { AppError } from '../../domain/errors.js';
import { idField } from '../../domain/schemas/fields.js';
import { defineSchedule } from '../common/defineBackgroundFunctions.js';
import { defineCallable } from '../common/defineCallable.js';
import { HIGH_MEMORY_OPTIONS } from '../common/runtimeOptions.js';
import { fileKeyField } from '../files/fileKeyField.js';
import { createSigningOrder } from './createSigningOrder.js';
import { cancelContract } from './endSigning.js';
import { handleCallback } from './handleCallback.js';
import { handlePageRequest } from './page/handlePageRequest.js';
import { refreshSigning } from './refreshSigning.js';
import { retrySignedCopies } from './signedCopies.js';
import { describeLink, resendLink } from './signingLinks.js';
import { readSigningRecords } from './signingRecords.js';

// One request can hold several copies of a 10 MB PDF, and waits for the provider and for mail.
const RUNTIME_OPTIONS = { ...HIGH_MEMORY_OPTIONS, timeoutSeconds: 120 };

const contractIdSchema = z.object({ contractId: idField });
const orderSchema = contractIdSchema.extend({
  revision: z.number().int(),
  photoIds: z.array(idField),
  pdfKey: fileKeyField,
});

const getSigningStatus = async (adapters, contractKey) => {
  await refreshSigning(adapters, contractKey);
  const { order } = await readSigningRecords(adapters.db, contractKey);
  if (!order) throw new AppError('notAwaitingSignatures');
  return {
    landlordUrl: order.landlordUrl,
    link: describeLink(order, adapters.clock),
    isSignedCopyQueued: Boolean(order.signedCopyQueuedAt),
  };
};

export const createSigningFunctions = (adapters) => {
  const defineContractCallable = (handleCall) =>
    defineCallable({ schema: contractIdSchema, ...RUNTIME_OPTIONS }, ({ input, userId }) =>
      handleCall(adapters, { authUserId: userId, contractId: input.contractId }),
    );

  const defineHttpFunction = (handleRequest) =>
    onRequest({ region: FUNCTIONS_REGION, ...RUNTIME_OPTIONS }, (request, response) =>
      handleRequest(adapters, request, response),
    );

  return {
    getSigningSetup: defineCallable({}, () => ({ isSetUp: Boolean(adapters.signing) })),

    createSigningOrder: defineCallable(
      { schema: orderSchema, ...RUNTIME_OPTIONS },
      ({ input, userId, request }) =>
        createSigningOrder(adapters, {
          ...input,
          authUserId: userId,
          landlordEmail: request.auth.token.email,
        }),
    ),
    getSigningStatus: defineContractCallable(getSigningStatus),
    resendLink: defineContractCallable(resendLink),
    cancelContract: defineContractCallable(cancelContract),

    signingCallback: defineHttpFunction(handleCallback),
    signingPage: defineHttpFunction(handlePageRequest),

    retrySignedCopies: defineSchedule('every 60 minutes', () => retrySignedCopies(adapters)),
  };
};
