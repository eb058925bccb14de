import { strToU8, unzipSync, zipSync } from 'fflate';

import { readImportFile } from '../../../domain/import/reader/readImportFile.js';
import { createRowsXml, createWorkbookFile } from './importFiles.js';

const ROWS_XML = createRowsXml([
  ['Dato', 'Tekst', 'Beløp'],
  ['1.2.26', 'Lås', 120.5],
]).replace('r="C2"', 'r="C2" s="1"');

const readAmountWithFormat = (formatCode) => {
  const { fileName, bytes } = createWorkbookFile(ROWS_XML);
  const styles = strToU8(`<styleSheet>
    <numFmts><numFmt numFmtId="164" formatCode="${formatCode}"/></numFmts>
    <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs>
  </styleSheet>`);
  return readImportFile({
    fileName,
    bytes: zipSync({ ...unzipSync(bytes), 'xl/styles.xml': styles }),
  });
};

test.each([
  ['[$€-2] #,##0.00', '120.5 €'],
  ['[$$-409]#,##0.00', '120.5 $'],
  ['#,##0.00 &quot;SEK&quot;', '120.5 SEK'],
])('lists a number with the format %s as not in NOK', async (formatCode, value) => {
  expect(await readAmountWithFormat(formatCode)).toMatchObject({
    rows: [],
    unreadableRows: [{ line: 2, code: 'currencyNotNok', value }],
  });
});

test.each(['[$kr-414] #,##0.00', '[$NOK] #,##0', '_-* #,##0.00 _€_-'])(
  'reads a number with the format %s as kroner',
  async (formatCode) => {
    expect((await readAmountWithFormat(formatCode)).rows).toMatchObject([{ amount: 120_50 }]);
  },
);
