import pdfMake from 'pdfmake/build/pdfmake.js';
import robotoFonts from 'pdfmake/build/vfs_fonts.js';

import { LIMITS_BY_ATTACHMENT_KIND } from '../../../domain/attachments/limits.js';
import {
  createHeading,
  createLabelValueTable,
  createParagraph,
  createTable,
} from '../../../domain/documents/blocks.js';
import { createPdfDefinition } from '../../../domain/documents/createPdfDefinition.js';
import { readPdfPages } from '../../support/readPdfPages.js';
import { buildDocument, buildLease, buildPhoto, NAME_WITH_MARKUP } from './leaseBuilders.js';

const RIGHT_MARGIN_X = 539;

pdfMake.addVirtualFileSystem(robotoFonts);

const renderPdf = (document) => pdfMake.createPdf(createPdfDefinition(document)).getBuffer();

const renderPages = async (document) => readPdfPages(await renderPdf(document));

const joinText = (pages) => pages.map(({ text }) => text).join(' ');

const listTextRuns = (pages) => pages.flatMap(({ textRuns }) => textRuns);

describe('a lease with long free texts', () => {
  let pages;

  beforeAll(async () => {
    const terms = {
      homeDescription: 'Stol\n'.repeat(120),
      shortTermReason: 'W'.repeat(1000),
      ownTerms: 'Snømåking '.repeat(500),
    };
    pages = await renderPages(buildLease({ tenantName: NAME_WITH_MARKUP, terms }));
  });

  test('keeps the tenant name intact', () => {
    expect(pages[0].text).toContain('Bjørn Łukasz Čáppa & <Sønn>');
  });

  test.each([
    [/Stol/g, 120],
    [/W/g, 1000],
    [/Snømåking/g, 500],
  ])('prints %s %i times', (pattern, expectedCount) => {
    expect(joinText(pages).match(pattern)).toHaveLength(expectedCount);
  });

  test('wraps an unbroken word inside the margin', () => {
    expect(listTextRuns(pages).filter(({ right }) => right > RIGHT_MARGIN_X)).toEqual([]);
  });

  test('starts a description that is taller than a page on the first page', () => {
    expect(pages[0].text).toContain('Beskrivelse av boligen: Stol');
  });

  test('numbers every page', () => {
    pages.forEach(({ text }, index) =>
      expect(text).toContain(`Side ${index + 1} av ${pages.length}`),
    );
  });
});

describe('a lease with the most and largest photos allowed', () => {
  let bytes;

  beforeAll(async () => {
    const { maxCount, maxBytes } = LIMITS_BY_ATTACHMENT_KIND.photo;
    const photos = Array.from({ length: maxCount }, () => buildPhoto(maxBytes));
    bytes = await renderPdf(buildLease({ photos }));
  });

  test('is under 10 MB', () => {
    expect(bytes.length).toBeLessThan(10_000_000);
  });

  test('holds all 20 photos after the signatures', () => {
    expect(readPdfPages(bytes).map(({ imageCount }) => imageCount)).toEqual([0, 0, 0, 6, 6, 6, 2]);
  });
});

describe('a table over several pages', () => {
  let pages;

  beforeAll(async () => {
    const table = createTable({
      columns: [
        { label: 'Supplier', weight: 3 },
        { label: 'Amount', isAmount: true },
      ],
      rows: Array.from({ length: 100 }, (_, index) => ['Plumber', `${index + 1}.00`]),
      totalRow: ['Total', '5,050.00'],
    });
    pages = await renderPages(buildDocument([table]));
  });

  test('repeats its header on each page', () => {
    expect(pages.map(({ text }) => text.includes('Supplier Amount'))).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  test('has its total on the last page only', () => {
    expect(pages.map(({ text }) => text.includes('Total 5,050.00'))).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });

  test('aligns every amount with the right margin', () => {
    const amountRuns = listTextRuns(pages).filter(({ text }) => text.endsWith('.00'));
    expect(amountRuns.map(({ right }) => right)).toEqual(Array(101).fill(RIGHT_MARGIN_X));
  });
});

test('a heading at the bottom of a page moves to the next page', async () => {
  const blocks = [
    createParagraph('Line\n'.repeat(44)),
    createHeading('Costs'),
    createParagraph('None'),
  ];
  const pages = await renderPages(buildDocument(blocks));
  expect(pages[1].text).toMatch(/^Costs None/);
});

test('a label/value table without values prints nothing', async () => {
  const pages = await renderPages(buildDocument([createLabelValueTable([['Account', undefined]])]));
  expect(joinText(pages)).toBe('Statement Page 1 of 1');
});
