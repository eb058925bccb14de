import { requestStandIn } from '../requestStandIn.js';

const encodeAttachment = ({ content, ...attachment }) => ({
  ...attachment,
  base64: Buffer.from(content).toString('base64'),
});

/** The mail port, delivering to the stand-ins server's mailbox. */
export const mailboxMail = {
  send: async ({ attachments = [], ...message }) => {
    await requestStandIn('/mailbox/messages', {
      ...message,
      attachments: attachments.map(encodeAttachment),
    });
  },
};
