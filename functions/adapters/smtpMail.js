import nodemailer from 'nodemailer';

const SENDER_NAME = 'Leiebok';
const DEFAULT_PORT_BY_PROTOCOL = { 'smtps:': 465, 'smtp:': 587 };

// The app stops waiting for a sign-in code request after 15 seconds.
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

// Nodemailer's own URL parser is not used, because it lets query parameters turn TLS off.
const createTransportOptions = ({ url, certificateAuthority }) => {
  const { protocol, hostname, port, username, password } = URL.parse(url) ?? {};
  if (!(protocol in DEFAULT_PORT_BY_PROTOCOL)) {
    throw new Error('SMTP_URL must be an smtps:// or smtp:// URL');
  }
  return {
    ...TIMEOUTS_MS,
    host: hostname,
    port: Number(port || DEFAULT_PORT_BY_PROTOCOL[protocol]),
    secure: protocol === 'smtps:',
    requireTLS: true,
    tls: { ca: certificateAuthority, rejectUnauthorized: true },
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    disableFileAccess: true,
    disableUrlAccess: true,
  };
};

/**
 * The mail port on SMTP, over implicit TLS or mandatory STARTTLS.
 * `getSettings` returns `{ url, from, certificateAuthority? }`.
 */
export const createSmtpMail = (getSettings) => ({
  send: async ({ to, replyTo, subject, text, attachments }) => {
    const settings = getSettings();
    // Nodemailer splits an address string at commas, but never an address object.
    await nodemailer.createTransport(createTransportOptions(settings)).sendMail({
      from: { name: SENDER_NAME, address: settings.from },
      to: { address: to },
      replyTo: replyTo && { address: replyTo },
      subject,
      text,
      attachments,
    });
  },
});
