import { execFileSync } from 'node:child_process';

// pdfjs needs native ES modules, which Jest does not load, so it runs in a child process.
const SCRIPT_PATH = 'test/support/printPdfPages.js';

/** Returns `[{ text, textRuns: [{ text, right }], imageCount }]`. `right` is in points. */
export const readPdfPages = (bytes) =>
  JSON.parse(execFileSync(process.execPath, [SCRIPT_PATH], { input: bytes, encoding: 'utf8' }));
