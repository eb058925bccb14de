// Calls the signing port with a timeout and validates its results. See docs/signing.md.
import { error as logError } from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { z } from 'zod/v3';

import { AppError } from '../../domain/errors.js';
import { createTextField, instantField } from '../../domain/schemas/fields.js';

// createOrder uploads the PDF. The tenant's page waits for getStatus.
const TIMEOUT_MS_BY_METHOD = { createOrder: 30_000, getStatus: 8000, cancelOrder: 8000 };

const partySchema = z.union([
  z.object({ state: z.enum(['pending', 'rejected']) }),
  z.object({
    state: z.literal('signed'),
    signedAt: instantField,
    verifiedName: createTextField(200),
  }),
]);

const statusSchema = z.object({
  documentSha256: z.string(),
  parties: z.object({ landlord: partySchema, tenant: partySchema }),
});

// The production entry accepts only an https public URL.
const createOrderSchema = (publicUrl) => {
  const protocols = ['https:', new URL(publicUrl).protocol];
  const urlField = z.string().refine((url) => protocols.includes(URL.parse(url)?.protocol));
  return z.object({ orderId: createTextField(200), tenantUrl: urlField, landlordUrl: urlField });
};

export const assertSigningSetUp = ({ signing }) => {
  if (!signing) throw new AppError('signingNotSetUp');
};

const callProvider = async ({ signing }, method, argument, resultSchema) => {
  try {
    const milliseconds = signing.timeoutMs ?? TIMEOUT_MS_BY_METHOD[method];
    return resultSchema.parse(await pTimeout(signing[method](argument), { milliseconds }));
  } catch (cause) {
    logError(`signing.${method} failed`, { reason: cause.message });
    throw new AppError('signingUnavailable', {}, { cause });
  }
};

/** A `catch` handler that discards this module's errors. Other errors propagate. */
export const ignoreProviderError = (error) => {
  const providerErrorCodes = ['signingNotSetUp', 'signingUnavailable', 'signedDocumentMismatch'];
  if (!providerErrorCodes.includes(error.code)) throw error;
};

/** Returns `{ orderId, tenantUrl, landlordUrl }`. */
export const createProviderOrder = (adapters, contract) =>
  callProvider(adapters, 'createOrder', contract, createOrderSchema(adapters.getPublicUrl()));

/** Returns `{ landlord, tenant }`, each `{ state, signedAt?, verifiedName? }`. */
export const fetchPartyStates = async (adapters, { orderId, documentSha256 }) => {
  assertSigningSetUp(adapters);
  const status = await callProvider(adapters, 'getStatus', orderId, statusSchema);
  if (status.documentSha256 !== documentSha256) {
    logError('signing.getStatus returned an unexpected documentSha256', { orderId });
    throw new AppError('signedDocumentMismatch');
  }
  return status.parties;
};

/** Best effort: the contract has already ended, and a later signature is ignored. */
export const cancelProviderOrder = async (adapters, orderId) => {
  if (!adapters.signing?.cancelOrder) return;
  await callProvider(adapters, 'cancelOrder', orderId, z.unknown()).catch(ignoreProviderError);
};
