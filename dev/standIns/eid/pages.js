import escapeHtml from 'escape-html';

import { SAMPLE_EMAIL } from '../../settings.js';
import { renderPage } from '../renderPage.js';
import { BEHAVIORS } from './behaviors.js';

const renderSigningForm = ({ party, name, token }) => `
  <p>You sign <a href="/eid/signers/${token}/document" target="_blank">this document</a> as the ${party}.</p>
  <form method="post">
    <p><label>Test identity <input name="verifiedName" value="${escapeHtml(name)}" required maxlength="200"></label></p>
    <button name="state" value="signed">Sign</button>
    <button name="state" value="rejected" formnovalidate>Decline</button>
  </form>`;

const renderClosedNotice = ({ returnUrl }) =>
  `<p>There is nothing to sign. <a href="${escapeHtml(returnUrl)}">Return to Leiebok</a></p>`;

export const renderSignerPage = (signer, { canAnswer }) =>
  renderPage({
    title: 'Test e-ID',
    bodyHtml: `
      <p>A development stand-in. It verifies nobody, and its signatures bind nobody.</p>
      ${canAnswer ? renderSigningForm(signer) : renderClosedNotice(signer)}`,
  });

const renderOption = ([name, { label }]) => `<option value="${name}">${label}</option>`;

const renderSetting = ([email, { label }]) => `<li>${escapeHtml(email)}: ${label}</li>`;

export const renderSettingsPage = (behaviorByEmail) =>
  renderPage({
    title: 'Test e-ID settings',
    bodyHtml: `
      <form method="post" action="/eid/behaviors">
        <p><label>Landlord <input name="email" type="email" value="${SAMPLE_EMAIL}" required></label></p>
        <p><label>The provider <select name="behavior">${Object.entries(BEHAVIORS).map(renderOption).join('')}</select></label></p>
        <button>Save</button>
      </form>
      <ul>${[...behaviorByEmail].map(renderSetting).join('')}</ul>`,
  });
