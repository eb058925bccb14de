import { error as logError } from 'firebase-functions/logger';

import { sendMail } from '../../functions/common/sendMail.js';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

test("a failure is logged without the mail server's response text", async () => {
  const smtpError = Object.assign(new Error('550 Blocked URL https://example.com/LINK_TOKEN'), {
    code: 'EMESSAGE',
    responseCode: 550,
  });
  const mail = { send: () => Promise.reject(smtpError) };

  await expect(sendMail({ mail }, {})).rejects.toMatchObject({ code: 'mailFailed' });
  expect(logError.mock.calls).toEqual([
    ['Sending mail failed', { code: 'EMESSAGE', reason: 'SMTP status 550' }],
  ]);
});
