import pTimeout from 'p-timeout';

import { AppError } from '../../../domain/errors';

const DEFAULT_TIMEOUT_MS = 60_000;

const ERROR_CODE_BY_FIREBASE_CODE = {
  'permission-denied': 'permissionDenied',
  'invalid-argument': 'invalidInput',
  // Firestore Lite gives this code to every HTTP 400, which no retry can fix.
  'failed-precondition': 'invalidInput',
  'not-found': 'notFound',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'signedOut',
  'auth/user-disabled': 'signInRefused',
  'auth/invalid-credential': 'signInRefused',
  'auth/invalid-custom-token': 'signInRefused',
  'auth/operation-not-allowed': 'signInRefused',
  'auth/account-exists-with-different-credential': 'useEmailSignIn',
};

const convertToAppError = (error) => {
  if (error instanceof AppError) return error;
  // Our callables put their own code in `details`.
  const { code, ...details } = error.details ?? {};
  return new AppError(code ?? ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? 'unavailable', details, {
    cause: error,
  });
};

/** Awaits a Firebase request. Every failure, a timeout included, becomes an AppError. */
export const awaitRequest = async (request, timeoutMs = DEFAULT_TIMEOUT_MS) => {
  try {
    return await pTimeout(request, { milliseconds: timeoutMs, message: new AppError('timeout') });
  } catch (error) {
    throw convertToAppError(error);
  }
};
