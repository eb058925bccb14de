import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { strToU8, unzipSync, zipSync } from 'fflate';

export const getFixturePath = (fileName) => resolve('test/fixtures/imports', fileName);

export const loadFixture = (fileName) => ({
  fileName,
  bytes: new Uint8Array(readFileSync(getFixturePath(fileName))),
});

const ROWS_BY_FILE_NAME = JSON.parse(readFileSync(getFixturePath('expected.json'), 'utf8'));

/** `[fileName, expectedRows]` for each fixture. */
export const SAMPLES = [
  ...Object.entries(ROWS_BY_FILE_NAME),
  ['own-sheet.xlsx', ROWS_BY_FILE_NAME['own-sheet.csv']],
];

export const createTextFile = (lines) => ({
  fileName: 'file.csv',
  bytes: strToU8(lines.join('\r\n')),
});

const createCellXml = (address, value) =>
  typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;

export const createRowsXml = (rows) =>
  rows
    .map((values, rowIndex) => {
      const cells = values.map((value, index) =>
        createCellXml('ABCDEF'[index] + (rowIndex + 1), value),
      );
      return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
    })
    .join('');

/** Returns own-sheet.xlsx with other content in its sheets "Notater" and "2026". */
export const createWorkbookFile = (firstRowsXml, secondRowsXml = '') => {
  const createSheet = (rowsXml) =>
    strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
  const entries = {
    ...unzipSync(loadFixture('own-sheet.xlsx').bytes),
    'xl/worksheets/sheet1.xml': createSheet(firstRowsXml),
    'xl/worksheets/sheet2.xml': createSheet(secondRowsXml),
  };
  return { fileName: 'file.xlsx', bytes: zipSync(entries, { level: 1 }) };
};
