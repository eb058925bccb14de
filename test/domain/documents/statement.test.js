import Papa from 'papaparse';

import { createAnnualStatement } from '../../../domain/documents/statement/createAnnualStatement.js';
import { createYearCsv } from '../../../domain/documents/statement/createYearCsv.js';
import {
  buildBooks,
  buildContract,
  buildDepreciationItem,
  buildEndChange,
  buildExpense,
  buildHouse,
  buildOtherIncome,
  buildPayment,
  buildRentChange,
} from '../../support/books.js';
import { createLocale, replaceNoBreakSpaces } from '../../support/locale.js';
import { buildFourHouseBooks, buildOneFlatBooks, buildSubmission } from '../../support/taxBooks.js';

const contract = buildContract();
const tenancyBooks = buildBooks({
  contracts: [contract],
  tenancyChanges: [
    buildRentChange(contract, { date: '2026-02-01', monthlyRent: 11_000_00 }),
    buildEndChange(contract, { date: '2026-02-28' }),
  ],
  payments: [
    buildPayment(contract),
    buildPayment(contract, { kind: 'write_off', date: '2026-06-01', amount: 11_000_00 }),
  ],
  otherIncomes: [buildOtherIncome({ text: 'Strøm', date: '2026-03-01', amount: 499_50 })],
  expenses: [buildExpense({ category: 'improvement', date: '2026-04-01' })],
});

describe('the CSV', () => {
  const parseFirstRow = (books) =>
    Papa.parse(createYearCsv(books, 2026, createLocale()), { delimiter: ';' }).data[1];

  test('has every kind of entry, in the format of Norwegian Excel', () => {
    const text = createYearCsv(tenancyBooks, 2026, createLocale('nb'));
    expect(replaceNoBreakSpaces(text).split('\r\n')).toEqual([
      '\ufeffDato;Bolig;Type;Tekst;Inntekter;Utgifter;Avskrivning;Trekkes ikke fra leien',
      '2026-01-01;Storgata 1;Husleie;Ola Hansen;10000,00;;;',
      '2026-02-01;Storgata 1;Leien endret til 11 000 kr per måned;Ola Hansen;;;;',
      '2026-02-01;Storgata 1;Husleie;Ola Hansen;11000,00;;;',
      '2026-02-28;Storgata 1;Ny siste dag i leieforholdet;Ola Hansen;;;;',
      '2026-03-01;Storgata 1;Annen inntekt;Strøm;499,50;;;',
      '2026-04-01;Storgata 1;Påkostning;Rørlegger AS;;;;1000,00',
      '2026-06-01;Storgata 1;Tapt leie;Ola Hansen;;11000,00;;',
      '',
    ]);
  });

  test.each(['=1+1', '+47 Rør', '-Rabatt', '@Hjem', ' =1+1', '\tA1', '=1+1\nAS'])(
    'marks the name %j as text',
    (name) => {
      const books = buildBooks({
        houses: [buildHouse({ name })],
        expenses: [buildExpense({ supplier: name })],
      });
      const [, houseName, , supplier] = parseFirstRow(books);
      expect([houseName, supplier]).toEqual([`'${name}`, `'${name}`]);
    },
  );

  test('keeps a semicolon and quotes inside their cell', () => {
    const supplier = 'Rør;=1+1 "AS"';
    expect(parseFirstRow(buildBooks({ expenses: [buildExpense({ supplier })] }))[3]).toBe(supplier);
  });
});

describe('the annual statement', () => {
  /** Returns each heading, paragraph and table row as a string, with ' | ' between cells. */
  const listTexts = (books, year = 2026) =>
    createAnnualStatement(books, { year, today: '2027-03-01' }, createLocale())
      .blocks.flatMap((block) => block.blocks ?? block)
      .flatMap(({ text, rows = [], totalRow = [] }) => [[text], ...rows, totalRow])
      .map((cells) => replaceNoBreakSpaces(cells.filter(Boolean).join(' | ')));

  test('has the totals and the tax', () => {
    expect(listTexts(buildOneFlatBooks())).toEqual(
      expect.arrayContaining([
        'Total | 120,000 | 20,000 | 3,000 | 97,000 | 97,000',
        'Tax due: 21,340 kr',
      ]),
    );
  });

  test('has a tax-free house too', () => {
    expect(listTexts(buildFourHouseBooks())).toContain(
      'Basement | 102,000 | 9,000 | 0 | 93,000 | 0',
    );
  });

  test('has rent changes, other income and write-offs', () => {
    expect(listTexts(tenancyBooks)).toEqual(
      expect.arrayContaining([
        '1 Feb 2026 | Ola Hansen | Rent changed to 11,000 kr a month',
        '1 Mar 2026 | Strøm | Other income | 499.50',
        '1 Jun 2026 | Ola Hansen | Rent written off | 11,000',
      ]),
    );
  });

  test("has one row for an item's twelve charges", () => {
    expect(listTexts(buildOneFlatBooks()).filter((text) => text.includes('Sofa'))).toEqual([
      '1 Dec 2026 | Sofa | Straight line | 3,000',
    ]);
  });

  test('names a house whose depreciation is above the ceiling', () => {
    const depreciationItems = [buildDepreciationItem({ cost: 60_000_00, lifetimeYears: 3 })];
    expect(listTexts(buildOneFlatBooks({ depreciationItems }))).toContainEqual(
      expect.stringMatching(/^Storgata 1: .* 20,000 kr, but the law allows at most 12,000 kr/),
    );
  });

  test('says when the books differ from the filed return', () => {
    const books = buildOneFlatBooks();
    expect(listTexts({ ...books, expenses: [], submissions: [buildSubmission(books)] })).toContain(
      'The figures differ from the tax return that was filed on 5 January 2027.',
    );
  });

  test('of a year without records has no tax', () => {
    expect(listTexts(buildOneFlatBooks(), 2025)).toContain('Tax due: 0 kr');
  });
});
