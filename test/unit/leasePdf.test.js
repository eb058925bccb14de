import { addPageNumbers } from '../../domain/documents/addPageNumbers.js';
import { renderWithPdfMake } from '../../domain/documents/renderWithPdfMake.js';
import { appendDocument } from '../../functions/signing/leasePdf.js';
import { readPdfPages } from '../support/readPdfPages.js';

const buildTitlePage = (title) => ({ title, language: 'en', blocks: [] });

// The phone saves its PDF with pdf-lib, whose file structure differs from the browser's pdfmake.
describe('appendDocument on a PDF with object streams', () => {
  let originalBytes;
  let extendedBytes;

  beforeAll(async () => {
    originalBytes = await addPageNumbers(await renderWithPdfMake(buildTitlePage('Lease')), 'en');
    extendedBytes = await appendDocument(originalBytes, buildTitlePage('Record'));
  });

  test('keeps the original bytes as a prefix', () => {
    expect(extendedBytes.subarray(0, originalBytes.length)).toEqual(originalBytes);
  });

  test('adds the new page last', () => {
    const titles = readPdfPages(extendedBytes).map(({ textRuns }) => textRuns[0].text);
    expect(titles).toEqual(['Lease', 'Record']);
  });
});
