import { requestSignInCodeSchema, verifySignInCodeSchema } from '../../domain/schemas/signIn.js';
import { defineCallable } from '../common/defineCallable.js';
import { ignoreMissingUser } from '../common/ignoreMissingUser.js';
import { consumeRateLimits } from '../common/rateLimits.js';
import { sendMail } from '../common/sendMail.js';
import { issueCode, redeemCode } from './signInCodes.js';
import { createSignInMail } from './signInMail.js';

// Google's front end appends the peer's address. The client controls every entry before it.
const getClientAddress = ({ rawRequest }) =>
  rawRequest.headers['x-forwarded-for']?.split(',').at(-1).trim();

const listRateLimits = (email, clientAddress) => {
  const emailLimits = [
    { key: `signIn/email/${email}`, maxCount: 5, windowMinutes: 15 },
    { key: `signIn/email/${email}`, maxCount: 20, windowMinutes: 24 * 60 },
  ];
  const clientLimit = { key: `signIn/client/${clientAddress}`, maxCount: 30, windowMinutes: 60 };
  return clientAddress ? [...emailLimits, clientLimit] : emailLimits;
};

const findOrCreateVerifiedUser = async (auth, email) => {
  const user = await auth.getUserByEmail(email).catch(ignoreMissingUser);
  if (user?.emailVerified) return user;
  // Whoever registered the address without proving it must not share the owner's user id.
  if (user) await auth.deleteUser(user.uid);
  return auth.createUser({ email, emailVerified: true });
};

export const createSignInFunctions = (adapters) => ({
  requestSignInCode: defineCallable(
    { schema: requestSignInCodeSchema, isPublic: true },
    async ({ input, request }) => {
      await consumeRateLimits(adapters, listRateLimits(input.email, getClientAddress(request)));
      const code = await issueCode(adapters, input.email);
      await sendMail(adapters, createSignInMail(input, code));
    },
  ),

  verifySignInCode: defineCallable(
    { schema: verifySignInCodeSchema, isPublic: true },
    async ({ input }) => {
      await redeemCode(adapters, input);
      const user = await findOrCreateVerifiedUser(adapters.auth, input.email);
      return { token: await adapters.auth.createCustomToken(user.uid) };
    },
  ),
});
