import escapeHtml from 'escape-html';

import { renderPage } from '../renderPage.js';
import { LABEL_BY_MODE } from './modes.js';

const renderModeForm = (currentMode) => {
  const buttons = Object.entries(LABEL_BY_MODE).map(
    ([mode, label]) => `<p><button name="mode" value="${mode}">${label}</button></p>`,
  );
  return `
    <p>Current response: <strong role="status">${LABEL_BY_MODE[currentMode]}</strong></p>
    <form method="post" action="/tax-portal/mode">${buttons.join('')}</form>`;
};

const renderFiling = ({ receiptRef, submissionId, payload }) => `
  <article>
    <h2>${escapeHtml(receiptRef)}</h2>
    <small>Submission ${escapeHtml(submissionId)}</small>
    <pre>${escapeHtml(JSON.stringify(payload, null, 2))}</pre>
  </article>`;

export const renderTaxPortalPage = ({ mode, filings }) =>
  renderPage({
    title: 'Tax portal stand-in',
    bodyHtml: `
      ${renderModeForm(mode)}
      <p>Filings, newest first. None reaches Skatteetaten. <a href="/tax-portal">Refresh</a></p>
      ${filings.map(renderFiling).reverse().join('') || '<p>No filings yet.</p>'}`,
  });
