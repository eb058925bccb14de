import { execFileSync } from 'node:child_process';
import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { HOST } from '../../../dev/settings.js';

const OPENSSL_ARGS = `req -x509 -newkey rsa:2048 -nodes -keyout - -days 1 -subj /CN=test -addext subjectAltName=IP:${HOST}`;

/** A private key and a self-signed certificate for HOST, in one PEM text. */
export const TLS_PEM = execFileSync('openssl', OPENSSL_ARGS.split(' '), {
  encoding: 'utf8',
  stdio: 'pipe',
});

/** Starts an SMTP server on a free loopback port. `options` are those of SMTPServer. */
export const startSmtpServer = async (options) => {
  const logins = [];
  const deliveries = [];
  const smtpServer = new SMTPServer({
    key: TLS_PEM,
    cert: TLS_PEM,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, session, callback) => {
      logins.push({ username, password });
      callback(null, { user: username });
    },
    onData: async (stream, { secure, envelope }, callback) => {
      const recipients = envelope.rcptTo.map((recipient) => recipient.address);
      deliveries.push({ isEncrypted: secure, recipients, message: await simpleParser(stream) });
      callback();
    },
    ...options,
  });
  // A client that rejects the certificate aborts the handshake, which the server reports.
  smtpServer.on('error', () => {});

  const server = smtpServer.listen(0, HOST);
  await once(server, 'listening');
  return {
    address: `${HOST}:${server.address().port}`,
    logins,
    deliveries,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
};
