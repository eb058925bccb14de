import escapeHtml from 'escape-html';

import { HTML_STYLES, PAGE_RULE } from './htmlStyles.js';
import { createJpegDataUrl, getColumnFractions, splitPhotosIntoRows } from './layout.js';

// A browser would otherwise wrap a statute section such as "9-5" at its hyphen.
const SECTION_NUMBER_PATTERN = /\b\d{1,2}-\d{1,2}\b/g;

const renderEach = (items, renderItem) => items.map(renderItem).join('');

const renderGroup = (html) => `<div class="group">${html}</div>`;

const renderCaption = (text) => `<div class="caption">${escapeHtml(text)}</div>`;

const renderParagraph = (text) =>
  `<p>${escapeHtml(text).replace(SECTION_NUMBER_PATTERN, '<span class="no-wrap">$&</span>')}</p>`;

const renderLabelValueRow = ([label, value]) =>
  `<tr><th scope="row">${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`;

const renderColumn = (fraction) => `<col style="width: ${fraction * 100}%">`;

const renderTable = ({ columns, rows, totalRow }) => {
  const renderCells = (tagName, texts) =>
    renderEach(texts, (text, columnIndex) => {
      const attributes = columns[columnIndex].isAmount ? ' class="amount"' : '';
      return `<${tagName}${attributes}>${escapeHtml(text)}</${tagName}>`;
    });
  const labels = columns.map(({ label }) => label);

  // The total is in <tbody> because a <tfoot> repeats on every printed page.
  return `<table class="data">
    <colgroup>${renderEach(getColumnFractions(columns), renderColumn)}</colgroup>
    <thead><tr>${renderCells('th', labels)}</tr></thead>
    <tbody>
      ${renderEach(rows, (row) => `<tr>${renderCells('td', row)}</tr>`)}
      ${totalRow ? `<tr class="total">${renderCells('td', totalRow)}</tr>` : ''}
    </tbody>
  </table>`;
};

// expo-print leaves file:// images blank on iOS, so photos are inlined.
const renderPhoto = ({ bytes, caption }) =>
  `<div><img alt="" src="${createJpegDataUrl(bytes)}">${renderCaption(caption)}</div>`;

const renderPhotoRow = (photos) =>
  renderGroup(`<div class="photos">${renderEach(photos, renderPhoto)}</div>`);

const renderSignatureLines = ({ dateLabel, signers }) => {
  const renderSigner = ({ role, name }) =>
    `<div>${renderCaption(dateLabel)}${renderCaption(role)}${renderParagraph(name)}</div>`;
  return renderGroup(`<div class="signatures">${renderEach(signers, renderSigner)}</div>`);
};

const BLOCK_RENDERERS = {
  heading: ({ text }) => `<h2>${escapeHtml(text)}</h2>`,
  paragraph: ({ text }) => renderParagraph(text),
  labelValueTable: ({ rows }) => `<table>${renderEach(rows, renderLabelValueRow)}</table>`,
  table: renderTable,
  photoGrid: ({ photos }) => renderEach(splitPhotosIntoRows(photos), renderPhotoRow),
  signatureLines: renderSignatureLines,
  group: ({ blocks }) => renderGroup(renderEach(blocks, renderBlock)),
  pageBreak: () => '<div class="page-break"></div>',
};

const renderBlock = (block) => BLOCK_RENDERERS[block.type](block);

/**
 * Returns a self-contained page for expo-print. It has no page numbers: see addPageNumbers. Pass
 * `hasPageRule: false` when the print job itself sets the paper size and margins.
 */
export const renderDocumentAsHtml = (
  { title, subtitle, language, blocks },
  { hasPageRule = true } = {},
) => `<!DOCTYPE html>
<html lang="${escapeHtml(language)}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <style>${hasPageRule ? PAGE_RULE : ''}${HTML_STYLES}</style>
  </head>
  <body>
    <header><h1>${escapeHtml(title)}</h1>${subtitle ? renderParagraph(subtitle) : ''}</header>
    ${renderEach(blocks, renderBlock)}
  </body>
</html>`;
