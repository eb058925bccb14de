import escapeHtml from 'escape-html';

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 42rem; margin: 0 auto; padding: 1rem; overflow-wrap: anywhere; }
  article { border-top: 1px solid GrayText; padding: 0.5rem 0; }
  h2 { font-size: 1.1rem; margin: 0.5rem 0 0; }
  pre { font: inherit; white-space: pre-wrap; }
`;

/** The frame of a stand-in's web page. `bodyHtml` must already be escaped. */
export const renderPage = ({ title, bodyHtml }) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <style>${STYLES}</style>
  </head>
  <body><main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main></body>
</html>`;
