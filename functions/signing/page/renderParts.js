// These functions escape every text. A parameter whose name ends in Html must already be escaped.
import escapeHtml from 'escape-html';

import { PAGE_STYLES } from './styles.js';

export const renderParagraph = (text, className = '') =>
  `<p class="${className}">${escapeHtml(text)}</p>`;

export const renderPill = (text, tone) => `<span class="pill ${tone}">${escapeHtml(text)}</span>`;

export const renderLinkButton = (label, url, variant = '') =>
  `<a class="button ${variant}" href="${escapeHtml(url)}">${escapeHtml(label)}</a>`;

export const renderPostButton = (label, variant) =>
  `<form method="post"><button class="button ${variant}">${escapeHtml(label)}</button></form>`;

/** `rows` is a list of `[label, valueHtml]`. */
export const renderDetails = (rows) => {
  const renderRow = ([label, valueHtml]) =>
    `<div><dt>${escapeHtml(label)}</dt><dd>${valueHtml}</dd></div>`;
  return `<dl>${rows.map(renderRow).join('')}</dl>`;
};

/** Omits the falsy items of `partsHtml`. */
export const renderCard = ({ title, message }, partsHtml = []) => {
  const contentHtml = [
    title && `<h2>${escapeHtml(title)}</h2>`,
    message && renderParagraph(message),
    ...partsHtml,
  ];
  return `<section>${contentHtml.filter(Boolean).join('')}</section>`;
};

export const renderLayout = ({ language, title, subtitle }, partsHtml) => `<!doctype html>
<html lang="${escapeHtml(language)}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Leiebok</title>
    <link rel="icon" href="data:,">
    <style>${PAGE_STYLES}</style>
  </head>
  <body>
    <header>
      <p class="brand">Leiebok</p>
      <h1>${escapeHtml(title)}</h1>
      ${subtitle ? renderParagraph(subtitle) : ''}
    </header>
    <main>${partsHtml.join('')}</main>
  </body>
</html>`;
