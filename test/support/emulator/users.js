import { randomUUID } from 'node:crypto';

import { PORTS } from '../../../dev/environment.js';
import { auth } from '../../../dev/firebaseAdmin.js';
import { reassignIds } from '../../../dev/seed/reassignIds.js';
import { seedBooks } from '../../../dev/seed/seedBooks.js';
import { getOrigin } from '../../../dev/settings.js';
import { normalizeBooks } from '../../../domain/collections.js';
import { buildBooks } from '../books.js';

const SIGN_IN_PATH = '/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test';

export const createEmail = () => `landlord-${randomUUID().slice(-12)}@example.com`;

export const createCustomToken = (userId) => auth.createCustomToken(userId);

/** Signs in on the Auth emulator and returns the ID token. */
export const exchangeCustomToken = async (token) => {
  const response = await fetch(`${getOrigin(PORTS.auth)}${SIGN_IN_PATH}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`signInWithCustomToken failed: ${await response.text()}`);
  return (await response.json()).idToken;
};

/** Creates a sign-in without a profile. Returns `{ userId, email, idToken }`. */
export const createUser = async ({ email = createEmail(), emailVerified = true } = {}) => {
  const { uid: userId } = await auth.createUser({ email, emailVerified });
  return { userId, email, idToken: await exchangeCustomToken(await createCustomToken(userId)) };
};

/**
 * Creates a user who owns a copy of `originalBooks` with new ids. Adds to createUser's result:
 * `books` as stored, `houseId` of the first house, and `mapId(originalId)`.
 */
export const createLandlord = async (originalBooks = buildBooks()) => {
  const user = await createUser();
  const { books, mapId } = reassignIds(normalizeBooks(originalBooks));
  await seedBooks(user.userId, books);
  return { ...user, books, houseId: books.houses[0]?.id, mapId };
};
