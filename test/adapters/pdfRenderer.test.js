import { PDFDocument } from '@cantoo/pdf-lib';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createParagraph } from '../../domain/documents/blocks.js';
import { pdfRenderer } from '../../src/adapters/device/pdfRenderer.js';
import { listFiles, resetFileSystem } from '../support/doubles/expoFileSystem.js';
import { readPdfPages } from '../support/readPdfPages.js';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const DOCUMENT = { title: 'Varsel', language: 'nb', blocks: [createParagraph('Ny leie')] };

const printTwoBlankPages = async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.addPage();
  const file = new File(Paths.cache, 'print.pdf');
  file.write(await pdf.save());
  return { uri: file.uri, numberOfPages: 2 };
};

const getPrintOptions = () => printToFileAsync.mock.lastCall[0];

beforeEach(() => {
  resetFileSystem();
  printToFileAsync.mockImplementation(printTwoBlankPages);
});

test('prints the document on A4, whatever the system font size', async () => {
  await pdfRenderer.renderPdf(DOCUMENT);
  expect(getPrintOptions()).toEqual({
    html: expect.stringContaining('<p>Ny leie</p>'),
    width: 595,
    height: 842,
    margins: { top: 56, right: 56, bottom: 56, left: 56 },
    textZoom: 100,
  });
});

test('sets margins in CSS only on Android, which ignores the margins option', async () => {
  await pdfRenderer.renderPdf(DOCUMENT);
  expect(getPrintOptions().html.includes('@page')).toBe({ android: true, ios: false }[Platform.OS]);
});

test('adds page numbers to the printed pages', async () => {
  const pages = readPdfPages(await pdfRenderer.renderPdf(DOCUMENT));
  expect(pages.map(({ text }) => text)).toEqual(['Side 1 av 2', 'Side 2 av 2']);
});

test('deletes the printed file', async () => {
  await pdfRenderer.renderPdf(DOCUMENT);
  expect(listFiles(Paths.cache)).toEqual([]);
});

test('rejects when printing fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('Print failed'));
  await expect(pdfRenderer.renderPdf(DOCUMENT)).rejects.toThrow('Print failed');
});
