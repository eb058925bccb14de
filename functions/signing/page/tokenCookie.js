// The cookie brings the tenant back to the link after signing, so the provider never sees its token.
import { getPageUrl } from '../signingUrls.js';

// Firebase Hosting, if it is in front of the functions, forwards only a cookie with this name.
const COOKIE_NAME = '__session';
const COOKIE_PATTERN = new RegExp(`(?:^|; )${COOKIE_NAME}=([0-9a-f]+)`);
const COOKIE_LIFETIME_MS = 60 * 60 * 1000;

export const setTokenCookie = ({ adapters, response, token }) => {
  const { pathname, protocol } = new URL(getPageUrl(adapters));
  response.cookie(COOKIE_NAME, token, {
    path: pathname,
    maxAge: COOKIE_LIFETIME_MS,
    httpOnly: true,
    sameSite: 'lax',
    secure: protocol === 'https:',
  });
};

export const readTokenCookie = (request) => request.get('cookie')?.match(COOKIE_PATTERN)?.[1];
