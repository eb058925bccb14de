import { computeSha256 } from '../../functions/common/hash.js';
import { createId } from '../support/books.js';
import {
  auth,
  callAs,
  createEmail,
  createUser,
  exchangeCustomToken,
  readDocument,
  readMail,
  readSignInCode,
  setMailRejected,
} from '../support/emulator.js';
import { createServer } from './support/inProcess.js';
import { collectOutcomes, createList } from './support/records.js';

const HTTP_SERVER = { callAs };

const createServerAt = (time) => createServer({ now: `2026-03-01T${time}Z` });

const requestCode = async (email, server = HTTP_SERVER, headers = {}) => {
  await server.callAs(null, 'requestSignInCode', { email, language: 'en' }, headers);
  return readSignInCode(email);
};

const requestCodes = async (count, email, server) => {
  for (let index = 0; index < count; index += 1) await requestCode(email, server);
};

const verifyCode = (email, code, server = HTTP_SERVER) =>
  server.callAs(null, 'verifySignInCode', { email, code });

const signIn = async (email) => {
  const { token } = await verifyCode(email, await requestCode(email));
  return auth.verifyIdToken(await exchangeCustomToken(token));
};

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

let email;

beforeEach(() => {
  email = createEmail();
});

describe('verifySignInCode', () => {
  test('creates a verified user for a new address', async () => {
    expect(await signIn(email)).toMatchObject({ email, email_verified: true });
  });

  test('signs a known address in as the same user', async () => {
    const { userId } = await createUser({ email });
    expect((await signIn(email)).uid).toBe(userId);
  });

  test('does not adopt an unverified password account with the same address', async () => {
    const unverifiedUser = await auth.createUser({ email, password: 'known-to-another' });
    expect((await signIn(email)).uid).not.toBe(unverifiedUser.uid);
  });

  test('accepts an address and a code typed with capitals and spaces', async () => {
    const code = await requestCode(email);
    const result = await verifyCode(
      ` ${email.toUpperCase()} `,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );
    expect(result).toEqual({ token: expect.any(String) });
  });

  test('refuses a wrong code', async () => {
    const wrongCode = getWrongCode(await requestCode(email));
    await expect(verifyCode(email, wrongCode)).rejects.toMatchObject({ code: 'codeWrong' });
  });

  test('refuses a reused code', async () => {
    const code = await requestCode(email);
    await verifyCode(email, code);
    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  test('accepts only one of two concurrent uses of a code', async () => {
    const code = await requestCode(email);
    const outcomes = await collectOutcomes(
      createList(2, () => verifyCode(email, code, createServer())),
    );
    expect(outcomes).toEqual(['codeExpired', 'ok']);
  });

  test.each([
    ['12:09:59', 'ok'],
    ['12:10:00', 'codeExpired'],
  ])('a code from 12:00:00 used at %s gives %s', async (time, expected) => {
    const code = await requestCode(email, createServerAt('12:00:00'));
    expect(await collectOutcomes([verifyCode(email, code, createServerAt(time))])).toEqual([
      expected,
    ]);
  });

  test.each([
    [4, 'ok'],
    [5, 'tooManyAttempts'],
  ])('the right code after %i wrong attempts gives %s', async (attemptCount, expected) => {
    const code = await requestCode(email);
    for (let index = 0; index < attemptCount; index += 1) {
      await collectOutcomes([verifyCode(email, getWrongCode(code))]);
    }
    expect(await collectOutcomes([verifyCode(email, code)])).toEqual([expected]);
  });
});

describe('requestSignInCode', () => {
  test('mails the code in the requested language', async () => {
    await callAs(null, 'requestSignInCode', { email, language: 'nb' });
    const [{ subject }] = await readMail(email);
    expect(subject).toMatch(/^\d{6} er koden din til Leiebok$/);
  });

  test('stores neither the code nor the address', async () => {
    const code = await requestCode(email);
    const storedValues = Object.values(await readDocument('signInCodes', computeSha256(email)));
    expect(storedValues.filter((value) => [code, email].includes(value))).toEqual([]);
  });

  test('creates no user', async () => {
    await requestCode(email);
    await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('reports a failing mail server', async () => {
    await setMailRejected(email, true);
    await expect(requestCode(email)).rejects.toMatchObject({ code: 'mailFailed' });
  });

  test('refuses the sixth request for an address in 15 minutes', async () => {
    await requestCodes(5, email, createServerAt('12:00:00'));
    await expect(requestCode(email, createServerAt('12:04:30'))).rejects.toMatchObject({
      details: { code: 'tooManyRequests', retryAfterMinutes: 11 },
    });
  });

  test('refuses the 21st request for an address in a day', async () => {
    for (const hour of [10, 11, 12, 13])
      await requestCodes(5, email, createServerAt(`${hour}:00:00`));
    await expect(requestCode(email, createServerAt('14:00:00'))).rejects.toMatchObject({
      details: { code: 'tooManyRequests', retryAfterMinutes: 1200 },
    });
  });

  test('refuses the 31st request from a client in an hour, whatever its proxies report', async () => {
    const server = createServer();
    const clientAddress = createId();
    const requestFromClient = (index) =>
      requestCode(createEmail(), server, { 'x-forwarded-for': `proxy-${index}, ${clientAddress}` });
    for (let index = 0; index < 30; index += 1) await requestFromClient(index);
    await expect(requestFromClient(30)).rejects.toMatchObject({ code: 'tooManyRequests' });
  });
});
