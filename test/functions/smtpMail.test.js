import { createSmtpMail } from '../../functions/adapters/smtpMail.js';
import { startSmtpServer, TLS_PEM } from './support/smtpServer.js';

let server;

const sendMail = ({ scheme = 'smtp', query = '', isTrusted = true, ...message } = {}) =>
  createSmtpMail(() => ({
    url: `${scheme}://sender:p%40ss@${server.address}${query}`,
    from: 'leiebok@example.com',
    certificateAuthority: isTrusted ? TLS_PEM : undefined,
  })).send({ to: 'ola@example.com', subject: 'Hei', text: 'Blåbær', ...message });

afterEach(() => server.stop());

describe('transport security', () => {
  test.each([
    ['smtp', { secure: false }],
    ['smtps', { secure: true }],
  ])('an %s URL logs in and delivers over TLS', async (scheme, serverOptions) => {
    server = await startSmtpServer(serverOptions);
    await sendMail({ scheme });
    expect(server.logins).toEqual([{ username: 'sender', password: 'p@ss' }]);
    expect(server.deliveries).toMatchObject([
      { isEncrypted: true, recipients: ['ola@example.com'] },
    ]);
  });

  test.each(['', '?requireTLS=false&ignoreTLS=true'])(
    'sends no password to a server without TLS (query "%s")',
    async (query) => {
      server = await startSmtpServer({ disabledCommands: ['STARTTLS'] });
      await expect(sendMail({ query })).rejects.toThrow(/STARTTLS/);
      expect(server.logins).toEqual([]);
    },
  );

  test('refuses an untrusted certificate', async () => {
    server = await startSmtpServer();
    await expect(sendMail({ isTrusted: false })).rejects.toMatchObject({
      message: expect.stringMatching(/self.signed/),
    });
  });

  test('refuses a URL of another protocol', async () => {
    server = await startSmtpServer();
    await expect(sendMail({ scheme: 'http' })).rejects.toThrow('SMTP_URL must be');
  });
});

describe('content', () => {
  const deliverMail = async (message) => {
    server = await startSmtpServer();
    await sendMail(message);
    return server.deliveries[0];
  };

  test('keeps non-ASCII letters and markup as text', async () => {
    const name = 'Bjørn Łukasz Čáppa & <Sønn>';
    const { message } = await deliverMail({ subject: name, text: name });
    expect([message.subject, message.text.trim(), message.html]).toEqual([name, name, false]);
  });

  test('a line break in the subject adds no header', async () => {
    const { message } = await deliverMail({ subject: 'Hei\r\nBcc: other@example.com' });
    expect(message.subject).toBe('Hei Bcc: other@example.com');
    expect(message.bcc).toBeUndefined();
  });

  test('delivers an attachment byte for byte', async () => {
    const attachment = {
      filename: 'Leieavtale Bjørn.pdf',
      contentType: 'application/pdf',
      content: Buffer.from([0, 13, 10, 255]),
    };
    const { message } = await deliverMail({ attachments: [attachment] });
    expect(message.attachments).toMatchObject([attachment]);
  });
});
