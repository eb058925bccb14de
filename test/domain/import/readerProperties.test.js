import fc from 'fast-check';

import { addDays, isValidDay } from '../../../domain/days.js';
import { AppError } from '../../../domain/errors.js';
import { DECIMAL_MARKS, parseAmountCell } from '../../../domain/import/reader/parseAmountCell.js';
import { DATE_ORDERS, parseDateCell } from '../../../domain/import/reader/parseDateCell.js';
import { readImportFile } from '../../../domain/import/reader/readImportFile.js';
import { MAX_AMOUNT } from '../../../domain/money.js';
import { createTextFile, loadFixture, SAMPLES } from './importFiles.js';

const OPTIONS = { seed: 20260403, numRuns: 300 };

const cellText = fc.string({
  unit: fc.constantFrom(...'0123456789.,-/ ():T', 'kr', '2026', 'mai'),
});
const anyCell = fc.oneof(cellText, fc.string({ unit: 'binary' }), fc.double({ noNaN: true }));

test('an amount survives every spelling', () => {
  const spelling = fc.constantFrom(
    ['comma', ',', ' '],
    ['comma', ',', '.'],
    ['comma', ',', ''],
    ['point', '.', ','],
    ['point', '.', '\u00a0'],
  );
  const amounts = fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT });
  fc.assert(
    fc.property(
      amounts,
      spelling,
      fc.constantFrom('', 'kr ', 'NOK '),
      (amount, [format, mark, separator], prefix) => {
        const digits = (amount / 100).toLocaleString('en-US', { minimumFractionDigits: 2 });
        const text =
          prefix + digits.replace(/[,.]/g, (match) => (match === '.' ? mark : separator));
        expect(parseAmountCell(text, format)).toEqual({ value: amount });
      },
    ),
    OPTIONS,
  );
});

test('any cell gives a bounded integer amount or an error code', () => {
  fc.assert(
    fc.property(anyCell, fc.constantFrom(...DECIMAL_MARKS), (cell, mark) => {
      const { value, errorCode } = parseAmountCell(cell, mark);
      return errorCode !== undefined || (Number.isInteger(value) && Math.abs(value) <= MAX_AMOUNT);
    }),
    OPTIONS,
  );
});

test('a number that JavaScript prints with an exponent is too large', () => {
  expect(parseAmountCell(1.2345e24, 'point')).toEqual({ errorCode: 'amountTooLarge' });
});

test('a day survives every spelling', () => {
  const spelling = fc.constantFrom(
    ['$3.$2.$1', 'monthFirst'],
    ['$1/$2/$3', 'dayFirst'],
    ['$1$2$3', 'dayFirst'],
    ['$3/$2/$1 23:59', 'dayFirst'],
    ['$2/$3/$1', 'monthFirst'],
  );
  fc.assert(
    fc.property(fc.nat(47_000), spelling, (dayCount, [template, order]) => {
      const day = addDays('1970-01-01', dayCount);
      expect(parseDateCell(day.replace(/(.+)-(.+)-(.+)/, template), order)).toEqual({ value: day });
    }),
    OPTIONS,
  );
});

test('any cell gives a valid day or an error code', () => {
  fc.assert(
    fc.property(anyCell, fc.constantFrom(...DATE_ORDERS), (cell, order) => {
      const { value, errorCode } = parseDateCell(cell, order);
      return errorCode !== undefined || isValidDay(value);
    }),
    OPTIONS,
  );
});

test('every row of a table is in exactly one list', async () => {
  const row = fc
    .tuple(
      fc.oneof(fc.constant('1.2.26'), cellText),
      fc.constantFrom('Lås', 'Sum', 'Dato'),
      fc.oneof(fc.integer(), cellText),
    )
    .map((cells) => cells.join(';'));
  const answers = { 'dateOrder:0': 'dayFirst', 'decimalMark:2': 'comma' };
  await fc.assert(
    fc.asyncProperty(fc.array(row), async (lines) => {
      const result = await readImportFile(createTextFile(['Dato;Tekst;Beløp', ...lines]), answers);
      const lineNumbers = [...result.rows, ...result.skippedRows, ...result.unreadableRows].map(
        ({ line }) => line,
      );
      expect(lineNumbers.sort((left, right) => left - right)).toEqual(
        lines.map((_, index) => index + 2),
      );
    }),
    OPTIONS,
  );
});

test('a sample with corrupted bytes is read or refused with an AppError', async () => {
  const files = SAMPLES.map(([fileName]) => loadFixture(fileName));
  const mutations = fc.array(fc.tuple(fc.nat(), fc.nat(255)));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), mutations, async (file, byteChanges) => {
      const bytes = file.bytes.slice();
      for (const [offset, byte] of byteChanges) bytes[offset % bytes.length] = byte;
      const result = await readImportFile({ ...file, bytes }).catch((error) => error);
      return result instanceof AppError || Array.isArray(result.rows ?? result.questions);
    }),
    OPTIONS,
  );
});
