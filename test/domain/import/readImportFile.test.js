import iconv from 'iconv-lite';

import { readImportFile } from '../../../domain/import/reader/readImportFile.js';
import { createRowsXml, createTextFile, createWorkbookFile, loadFixture } from './importFiles.js';

const HEADER = 'Dato;Tekst;Beløp';

const readLines = (lines, answers) => readImportFile(createTextFile(lines), answers);

describe('layouts', () => {
  test.each([
    [
      'Sbanken',
      'BOKFØRINGSDATO;RENTEDATO;ARKIVREFERANSE;TYPE;TEKST;UT FRA KONTO;INN PÅ KONTO',
      '2026-04-13;2026-04-14;1;Giro;Lås;1249,90;',
    ],
    [
      'Danske Bank',
      'Dato;Kategori;Underkategori;Tekst;Beløp;Saldo;Status;Avstemt',
      '13.04.2026;Bolig;;Lås;-1.249,90;8.000,00;Utført;Nei',
    ],
    [
      'Danske Bank, business',
      'Bokført dato;Rentedato;Tekst;Beløp i NOK;Bokført saldo i NOK',
      '13.04.2026;14.04.2026;Lås;-1249,90;8000,00',
    ],
    [
      'Bulder, in and out',
      'Dato;Inn på konto;Ut fra konto;Balanse;Til konto;Tekst/KID',
      '2026-04-13;;-1249,90;8000,00;Smeden;Lås',
    ],
    [
      'Bulder, converted',
      'Dato;Beløp;Originalt Beløp;Original Valuta;Tekst',
      '2026-04-13;-1249,90;-110,00;EUR;Lås',
    ],
    [
      'Bank Norwegian',
      'TransactionDate,Text,Currency Amount,Currency,Amount',
      '2026-04-13,Lås,-110,EUR,-1249.9',
    ],
    ['Nynorsk', 'Dato;Skildring;Ut frå konto;Inn på konto', '13. april 2026;Lås;1 249,90;'],
    [
      'English with tabs',
      'Date\tDescription\tDeposits\tWithdrawals',
      '13/04/2026\tLås\t\t1,249.90',
    ],
    ['a sep= line', 'sep=|\nDato|Tekst|Beløp', '13.4.26|Lås|−1249,9'],
  ])('reads %s', async (name, header, row) => {
    expect(await readLines([header, row])).toMatchObject({
      kind: 'bankStatement',
      rows: [{ date: '2026-04-13', text: 'Lås', amount: -1_249_90 }],
    });
  });

  test.each([
    'Beløp;Mva;Totalt',
    'Pris;25 % mva;Sum',
    'Beløp;Avgift;Beløp inkl. mva',
    'Amount;VAT;Total',
  ])('reads the amount including VAT under %s', async (names) => {
    const { rows } = await readLines([`Dato;Leverandør;${names}`, '1.2.26;Lås;1000;250;1250']);
    expect(rows).toMatchObject([{ amount: 1_250_00 }]);
  });

  test('reads the amount, not the running total, when the VAT is part of it', async () => {
    const { rows } = await readLines(['Dato;Tekst;Beløp;Herav mva;Sum', '1.2.26;Lås;500;100;900']);
    expect(rows).toMatchObject([{ amount: 500_00 }]);
  });

  test.each([
    ['a CSV file', createTextFile(['Date,Text,Amount', '"1.2.26,Lås,""-1,249.90"""'])],
    ['a fully quoted CSV file', createTextFile([`"${HEADER}"`, '"1.2.26;Lås;-1249,90"'])],
    ['a workbook', createWorkbookFile(createRowsXml([[HEADER], ['1.2.26;Lås;-1249,90']]))],
  ])('reads %s in which Excel kept each line in one cell', async (name, file) => {
    const { rows } = await readImportFile(file);
    expect(rows).toMatchObject([{ line: 2, date: '2026-02-01', text: 'Lås', amount: -1_249_90 }]);
  });

  test('reads a trailing plus sign', async () => {
    const { rows } = await readLines([HEADER, '1.2.26;Husleie;12000,00+']);
    expect(rows).toMatchObject([{ amount: 12_000_00 }]);
  });

  test('derives the end date and gross price that an older Airbnb export lacks', async () => {
    const { rows } = await readLines([
      'Type,Startdato,Netter,Gjest,Beløp,Vertsgebyr',
      'Reservasjon,02/03/2026,7,Åse,13580.00,420.00',
    ]);
    expect(rows).toMatchObject([
      { startDate: '2026-02-03', endDate: '2026-02-10', totalPrice: 14_000_00, fee: 420_00 },
    ]);
  });
});

describe.each([
  ['windows-1252', false],
  ['utf-8', false],
  ['utf-8', true],
  ['utf-16le', false],
  ['utf-16le', true],
  ['utf-16be', true],
])('%s, BOM %s', (encoding, addBOM) => {
  test.each(['Sæther', 'Bø', 'Ås', 'a – b'])(
    'decodes the only non-ASCII text, %s',
    async (text) => {
      const content = `Dato;Tekst;Sum\n${'1.2.26;a;-4\n'.repeat(500)}1.2.26;${text};-4\n`;
      const bytes = new Uint8Array(iconv.encode(content, encoding, { addBOM }));
      const { rows } = await readImportFile({ bytes, fileName: 'file.csv' });
      expect(rows[500].text).toBe(text);
    },
  );
});

describe('rows that are not read', () => {
  test('lists reserved and total rows with their lines', async () => {
    const { skippedRows } = await readImportFile(loadFixture('eika.csv'));
    expect(skippedRows).toMatchObject([
      { line: 2, code: 'reserved' },
      { line: 7, code: 'total' },
      { line: 8, code: 'total' },
    ]);
  });

  test.each([
    'Sum 2026;',
    'Sum utgifter;',
    ';Totalt',
    'Sum desember;',
    'Totalt 4. kvartal;',
    'Sum hittil i år;',
    'Saldo pr. 31.12.;',
  ])('skips the dated total row %s', async (cells) => {
    const result = await readLines(['Dato;Leverandør;Kategori;Beløp', `31.12.26;${cells};499`]);
    expect(result).toMatchObject({ rows: [], skippedRows: [{ line: 2, code: 'total' }] });
  });

  test('lists a row whose amount may be in an unrecognised column', async () => {
    const result = await readLines(['Dato;Tekst;Inn;Trukket', '1.2.26;Lås;0,00;499,00']);
    expect(result.unreadableRows).toMatchObject([{ line: 2, code: 'amountMissing' }]);
  });

  test('reads a supplier whose name starts with Total', async () => {
    const { rows } = await readLines([HEADER, '1.2.26;Total Renhold AS;-499']);
    expect(rows).toMatchObject([{ text: 'Total Renhold AS' }]);
  });

  test.each([
    [';Lås;-5', 'dateMissing'],
    ['31.02.2026;Lås;-5', 'dateInvalid'],
    ['46115;Lås;-5', 'dateIsNumber'],
    ['1.2.1926;Lås;-5', 'yearOutOfRange'],
    ['1.2.26;Lås;', 'amountMissing'],
    ['1.2.26;Lås;ca 500', 'amountInvalid'],
    ['1.2.26;Lås;100000001', 'amountTooLarge'],
    ['1.2.26;Lås;€ 50', 'currencyNotNok'],
    ['1.2.26;Lås;2;-5', 'tooManyCells'],
  ])('lists %s as %s', async (row, code) => {
    expect(await readLines([HEADER, '', row])).toMatchObject({
      rows: [],
      unreadableRows: [{ line: 3, code }],
    });
  });
});

describe('an unquoted comma in the amount of a comma-separated file', () => {
  test.each([
    ['Dato,Tekst,Beløp', '1.2.26,Lås,-499,50', '-499,50'],
    ['Dato,Tekst,Beløp,Bilag', '1.2.26,Lås,-499,50,', '-499,50'],
    ['Dato,Tekst,Beløp,Notat', '1.2.26,Lås,-499,50', '-499,50'],
    ['Dato,Tekst,Beløp,Bilag', '1.2.26,Lås,1.249,9 kr,', '1.249,9 kr'],
    ['Date,Text,Amount,Voucher', '1.2.26,Lås,-1,249.90,', '-1,249.90'],
    ['Dato,Tekst,Inn,Ut,Bilag', '1.2.26,Lås,,499,50,', '499,50'],
    ['Start date,Nights,Guest,Gross earnings,Ref', '02/03/2026,7,Åse,14,000.00,', '14,000.00'],
  ])('is listed under %s in %s', async (header, row, value) => {
    expect(await readLines([header, row])).toMatchObject({
      rows: [],
      unreadableRows: [{ line: 2, code: 'amountSplit', value }],
    });
  });

  test('is listed when the rows omit their empty last cell', async () => {
    const lines = ['Dato,Tekst,Beløp,Bilag', '1.2.26,Dør,-80', '1.2.26,Lås,-499,50'];
    expect(await readLines(lines)).toMatchObject({
      rows: [{ amount: -80_00 }],
      unreadableRows: [{ line: 3, code: 'amountSplit' }],
    });
  });

  test.each([
    ['Dato,Tekst,Beløp,Bilag', '1.2.26,Lås,-499,50'],
    ['Dato,Tekst,Beløp,Bilag', '1.2.26,Lås,-499.00,50,'],
    ['Dato;Tekst;Beløp;Notat', '1.2.26;Lås;-499;50;'],
  ])('is not assumed under %s in %s', async (header, row) => {
    expect((await readLines([header, row])).rows).toMatchObject([{ amount: -499_00 }]);
  });
});

describe('questions', () => {
  const twoSheetFile = createWorkbookFile(
    createRowsXml([HEADER.split(';'), ['1.2.25', 'Lås', -5]]),
    createRowsXml([HEADER.split(';'), ['1.2.26', 'Dør', -1000 / 3]]),
  );

  describe.each([
    [
      'decimalMark:2',
      createTextFile([HEADER, '1.2.26;Tak;-112.000']),
      'comma',
      { amount: -112_000_00 },
    ],
    [
      'dateOrder:0',
      createTextFile([HEADER, '03/04/2026;Lås;-5']),
      'monthFirst',
      { date: '2026-03-04' },
    ],
    [
      'columns',
      createTextFile(['Når;Hvem;Penger', '1.2.26;Lås;-5']),
      { date: 0, text: 1, amount: 2 },
      { amount: -5_00 },
    ],
    ['sheet', twoSheetFile, '2026', { text: 'Dør', amount: -333_33 }],
  ])('%s', (id, file, answer, expectedRow) => {
    test('is asked', async () => {
      expect((await readImportFile(file)).questions).toMatchObject([{ id }]);
    });

    test('is resolved by its answer', async () => {
      expect((await readImportFile(file, { [id]: answer })).rows).toMatchObject([expectedRow]);
    });
  });

  test('one unambiguous cell decides its column', async () => {
    const { rows } = await readLines([HEADER, '03/04/2026;Tak;-112.000', '04/13/2026;Lås;-5,50']);
    expect(rows[0]).toMatchObject({ date: '2026-03-04', amount: -112_000_00 });
  });
});

describe('limits and refusals', () => {
  const createRows = (rowCount) => Array(rowCount).fill('1.2.26;a;-4');
  const createFile = (bytes) => ({ bytes, fileName: 'file' });

  test('reads 50,000 rows between a title and a total', async () => {
    const { rows } = await readLines(['Konto', HEADER, ...createRows(50_000), 'Sum;;-200000']);
    expect(rows).toHaveLength(50_000);
  });

  test.each([
    ['an empty file', 'importFileEmpty', () => createTextFile([])],
    [
      'a file above 10 MB',
      'importFileTooLarge',
      () => createFile(new Uint8Array(10 * 1024 ** 2 + 1)),
    ],
    ['50,001 rows', 'importTooManyRows', () => createTextFile([HEADER, ...createRows(50_001)])],
    [
      'a workbook of 65 MB uncompressed',
      'importContentTooLarge',
      () => createWorkbookFile(' '.repeat(65 * 1024 ** 2)),
    ],
    [
      'a value in the last cell of the grid',
      'importContentTooLarge',
      () => createWorkbookFile('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    ],
    [
      'a truncated workbook',
      'importFileCorrupt',
      () => createFile(loadFixture('own-sheet.xlsx').bytes.slice(0, 3000)),
    ],
    ['a PDF', 'importFileUnsupported', () => createTextFile(['%PDF-1.7'])],
    ['an HTML table', 'importFileUnsupported', () => createTextFile(['<table></table>'])],
    [
      'an unclosed quote',
      'importQuoteUnbalanced',
      () => createTextFile([HEADER, '1.2.26;"Lås;-5']),
    ],
    ['prose', 'importNoTable', () => createTextFile(['Husk å kjøpe maling'])],
  ])('refuses %s with %s', async (name, code, createInput) => {
    await expect(readImportFile(createInput())).rejects.toMatchObject({ code });
  });
});
