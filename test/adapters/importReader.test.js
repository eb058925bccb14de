import { loadFixture, SAMPLES } from '../domain/import/importFiles.js';

// Metro resolves these names to the npm packages; Jest would use Node's built-in modules.
jest.mock('buffer', () => jest.requireActual('buffer/'));
jest.mock('string_decoder', () => jest.requireActual('string_decoder/'));

/** Runs `action` without the global Buffer, which Jest has and a phone lacks. */
const runWithoutBuffer = async (action) => {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'Buffer');
  delete globalThis.Buffer;
  try {
    return await action();
  } finally {
    Object.defineProperty(globalThis, 'Buffer', descriptor);
  }
};

test("the preset installs Expo's UTF-8-only TextDecoder", () => {
  expect(() => new TextDecoder('utf-16le')).toThrow(/unknown encoding/i);
});

test.each(SAMPLES)('reads %s without a global Buffer', async (fileName, expectedRows) => {
  const file = loadFixture(fileName);
  const { rows } = await runWithoutBuffer(() => {
    expect(typeof Buffer).toBe('undefined');
    const { readImportFile } = require('../../domain/import/reader/readImportFile.js');
    return readImportFile(file);
  });
  expect(rows).toMatchObject(expectedRows);
});
