// Reads a PDF from stdin and prints its pages as JSON. See readPdfPages.js.
import { buffer } from 'node:stream/consumers';

import { getDocument, OPS, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const describePage = async (page) => {
  const { items } = await page.getTextContent();
  const { fnArray } = await page.getOperatorList();
  return {
    text: items
      .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
      .join('')
      .replace(/\s+/g, ' '),
    textRuns: items
      .filter(({ str }) => str.trim())
      .map(({ str, transform, width }) => ({ text: str, right: Math.round(transform[4] + width) })),
    imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
  };
};

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
const pages = Array.from({ length: pdf.numPages }, (_, index) =>
  pdf.getPage(index + 1).then(describePage),
);
console.log(JSON.stringify(await Promise.all(pages)));
