import escapeHtml from 'escape-html';

import { getOsloTime } from '../../../domain/days.js';
import { renderPage } from '../renderPage.js';

const renderText = (text) => escapeHtml(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');

const renderAttachmentLinks = ({ id, attachments }) =>
  attachments.map(
    ({ filename }, index) =>
      `<p><a href="/mailbox/messages/${id}/attachments/${index}">${escapeHtml(filename)}</a></p>`,
  );

const renderMessage = (message) => `
  <article>
    <h2>${escapeHtml(message.subject)}</h2>
    <small>To ${escapeHtml(message.to)} at ${getOsloTime(message.receivedAt)}</small>
    <pre>${renderText(message.text)}</pre>
    ${renderAttachmentLinks(message).join('')}
  </article>`;

export const renderMailboxPage = (messages) =>
  renderPage({
    title: 'Mailbox',
    bodyHtml: `
      <p>Mail that Leiebok sends in development, newest first. <a href="/mailbox">Refresh</a></p>
      ${messages.map(renderMessage).reverse().join('') || '<p>No mail yet.</p>'}`,
  });
