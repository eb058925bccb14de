import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { AppError } from '../../domain/errors.js';
import { SIGN_IN_CODE_LENGTH } from '../../domain/schemas/signIn.js';
import { computeSha256 } from '../common/hash.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

const getCodeReference = (db, email) => db.collection('signInCodes').doc(computeSha256(email));

const hashCode = (code, salt) => computeSha256(`${salt}/${code}`);

const findRefusalCode = (storedCode, code, now) => {
  if (!storedCode || storedCode.expiresAt.toDate() <= now) return 'codeExpired';
  if (storedCode.attemptCount >= MAX_ATTEMPTS) return 'tooManyAttempts';
  const codeHash = Buffer.from(hashCode(code, storedCode.salt));
  return timingSafeEqual(codeHash, Buffer.from(storedCode.codeHash)) ? null : 'codeWrong';
};

/** Returns a new code, which replaces any earlier one for `email`. */
export const issueCode = async ({ db, clock }, email) => {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomUUID();
  await getCodeReference(db, email).set({
    salt,
    codeHash: hashCode(code, salt),
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  });
  return code;
};

export const redeemCode = async ({ db, clock }, { email, code }) => {
  const reference = getCodeReference(db, email);
  // Throwing inside the transaction would roll back the count of wrong attempts.
  const errorCode = await db.runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(reference)).data();
    const refusalCode = findRefusalCode(storedCode, code, clock.now());
    if (refusalCode === null) transaction.delete(reference);
    if (refusalCode === 'codeWrong') {
      transaction.update(reference, { attemptCount: storedCode.attemptCount + 1 });
    }
    return refusalCode;
  });
  if (errorCode) throw new AppError(errorCode);
};
