import {
  createGroup,
  createHeading,
  createLabelValueTable,
  createParagraph,
  createPhotoGrid,
  createSignatureLines,
  createTable,
} from '../../../domain/documents/blocks.js';
import { renderDocumentAsHtml } from '../../../domain/documents/renderDocumentAsHtml.js';
import { buildDocument, buildLease, buildPhoto, NAME_WITH_MARKUP } from './leaseBuilders.js';

const countOccurrences = (text, substring) => text.split(substring).length - 1;

const renderBlock = (block) => renderDocumentAsHtml(buildDocument([block]));

describe('escaping', () => {
  const text = NAME_WITH_MARKUP;
  const escapedText = 'Bjørn Łukasz Čáppa &amp; &lt;Sønn&gt;';

  test.each([
    { block: createHeading(text), textCount: 1 },
    { block: createParagraph(text), textCount: 1 },
    { block: createLabelValueTable([[text, text]]), textCount: 2 },
    {
      block: createTable({ columns: [{ label: text }], rows: [[text]], totalRow: [text] }),
      textCount: 3,
    },
    { block: createPhotoGrid([{ bytes: buildPhoto(), caption: text }]), textCount: 1 },
    {
      block: createSignatureLines({ dateLabel: text, signers: [{ role: text, name: text }] }),
      textCount: 3,
    },
    { block: createGroup([createParagraph(text)]), textCount: 1 },
  ])('covers every text of a $block.type', ({ block, textCount }) => {
    expect(countOccurrences(renderBlock(block), escapedText)).toBe(textCount);
  });

  test('covers the title element, the title and the subtitle', () => {
    const html = renderDocumentAsHtml({ ...buildDocument([]), title: text, subtitle: text });
    expect(countOccurrences(html, escapedText)).toBe(3);
  });
});

test('all 20 photos of a lease are inlined', () => {
  const photos = Array.from({ length: 20 }, () => buildPhoto());
  const html = renderDocumentAsHtml(buildLease({ photos }));
  expect(countOccurrences(html, 'src="data:image/jpeg;base64,/9j/')).toBe(20);
});

test('a statute section number does not wrap', () => {
  expect(renderBlock(createParagraph('§ 9-5'))).toContain('§ <span class="no-wrap">9-5</span>');
});
