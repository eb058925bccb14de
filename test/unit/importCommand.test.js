import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runImportCommand } from '../../dev/books/importCommand.js';
import { getFixturePath, SAMPLES } from '../domain/import/importFiles.js';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'leiebok-import-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

const runWithContent = (content) => {
  const filePath = join(temporaryDirectory, 'bank.csv');
  writeFileSync(filePath, content);
  return runImportCommand(filePath);
};

test.each(SAMPLES)('prints the rows of %s', async (fileName, expectedRows) => {
  const { output } = await runImportCommand(getFixturePath(fileName));
  expect(JSON.parse(output)).toEqual(expectedRows);
});

test('warns about an unreadable row', async () => {
  const { warnings } = await runWithContent('Dato;Tekst;Beløp\n31.02.2026;Lås;-5');
  expect(warnings).toEqual(['line 2: dateInvalid: "31.02.2026"']);
});

test('rejects a file that needs an answer', async () => {
  await expect(runWithContent('Dato;Tekst;Beløp\n1.2.26;Tak;112.000')).rejects.toThrow(
    'bank.csv: line 2: the decimal mark of "112.000" in column "Beløp" is ambiguous (comma or point)',
  );
});

test('names the cause of a refusal', async () => {
  await expect(runWithContent('')).rejects.toThrow('bank.csv: the file is empty');
});
