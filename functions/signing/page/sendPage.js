import { createHash } from 'node:crypto';

import { PAGE_STYLES } from './styles.js';

// The URL holds the link's token, so no response may be cached, indexed or named as a referrer.
export const COMMON_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

const CONTENT_SECURITY_DIRECTIVES = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(PAGE_STYLES).digest('base64')}'`,
  'img-src data:',
  "base-uri 'none'",
  "form-action 'self'",
];

export const sendPage = (response, html, { allowsFraming = false } = {}) => {
  const directives = allowsFraming
    ? CONTENT_SECURITY_DIRECTIVES
    : [...CONTENT_SECURITY_DIRECTIVES, "frame-ancestors 'none'"];
  response.set('Content-Security-Policy', directives.join('; ')).type('html').send(html);
};
