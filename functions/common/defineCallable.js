import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { z } from 'zod/v3';

import { FUNCTIONS_REGION } from '../../domain/endpoints.js';
import { AppError } from '../../domain/errors.js';

const STATUS_BY_ERROR_CODE = {
  signedOut: 'unauthenticated',
  invalidInput: 'invalid-argument',
  notFound: 'not-found',
  tooManyRequests: 'resource-exhausted',
  storageFull: 'resource-exhausted',
  mailFailed: 'unavailable',
  unavailable: 'unavailable',
};

// The app translates codes. Only this message is part of the callables' specification.
const MESSAGE_BY_ERROR_CODE = { houseLimit: 'Maximum 4 houses' };

const convertToHttpsError = ({ code, details }) =>
  new HttpsError(
    STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition',
    MESSAGE_BY_ERROR_CODE[code] ?? code,
    { ...details, code },
  );

/** Returns the parsed `data`, or throws `invalidInput` for the first invalid field. */
export const parseInput = (schema, data) => {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AppError('invalidInput', { field: issue.path.join('.'), fieldCode: issue.message });
};

/**
 * Defines a callable that needs a signed-in caller unless `isPublic` is set. Other `options` go to
 * `onCall`. `handleCall` receives `{ input, userId, request }` and throws AppError to refuse.
 */
export const defineCallable = ({ schema = z.object({}), isPublic, ...options }, handleCall) =>
  onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
    try {
      if (!isPublic && !request.auth) throw new AppError('signedOut');
      const input = parseInput(schema, request.data ?? {});
      return await handleCall({ input, userId: request.auth?.uid, request });
    } catch (error) {
      throw error instanceof AppError ? convertToHttpsError(error) : error;
    }
  });
