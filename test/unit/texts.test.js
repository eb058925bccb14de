import fs from 'node:fs';
import path from 'node:path';

import { TEXT_MODULES } from '../../src/i18n/textModules.js';

// The user stopped the task, so there is nothing to report.
const SILENT_ERROR_CODES = ['aborted'];

const flattenTexts = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );

const listTexts = (language) => TEXT_MODULES.flatMap((texts) => flattenTexts(texts[language]));

const listCaptures = (text, pattern) => [
  ...new Set([...text.matchAll(pattern)].map(([, capture]) => capture)),
];

const readSources = (directory) =>
  fs
    .readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');

const KEYS = listTexts('en').map(([key]) => key);
const GROUP_NAMES = [...new Set(KEYS.map((key) => key.split('.')[0]))];

/** A key is also defined by its plural forms, or by being a group. */
const isKeyMissing = (usedKey) =>
  !KEYS.some((key) => [usedKey, `${usedKey}_other`].includes(key) || key.startsWith(`${usedKey}.`));

test('en and nb have the same keys', () => {
  expect(new Set(listTexts('nb').map(([key]) => key))).toEqual(new Set(KEYS));
});

test('en and nb have the same placeholders in each text', () => {
  const getPlaceholdersByKey = (language) =>
    Object.fromEntries(
      listTexts(language).map(([key, text]) => [key, listCaptures(text, /{{(.+?)}}/g).sort()]),
    );
  expect(getPlaceholdersByKey('nb')).toEqual(getPlaceholdersByKey('en'));
});

test('no two modules define the same key', () => {
  expect(KEYS.filter((key, index) => KEYS.indexOf(key) !== index)).toEqual([]);
});

test('no key is both a text and a group', () => {
  expect(KEYS.filter((key) => KEYS.some((other) => other.startsWith(`${key}.`)))).toEqual([]);
});

test('every literal key in src/ has a text', () => {
  const source = readSources('src');
  const usedKeys = [
    /(?:\bt\(|titleKey:)\s*'([^']+)'/g,
    /\$t\(([\w.]+)[,)]/g,
    new RegExp(`['"]((?:${GROUP_NAMES.join('|')})\\.[\\w.]+)['"]`, 'g'),
  ].flatMap((pattern) => listCaptures(source, pattern));

  expect(usedKeys).toEqual(expect.arrayContaining(['common.save', 'attachments.zoomIn']));
  expect(usedKeys.filter(isKeyMissing)).toEqual([]);
});

test('every AppError code has a text', () => {
  const source = ['src', 'domain', 'functions'].map(readSources).join('\n');
  const codeExpressions = [
    /new AppError\(([^,;]+)/g,
    /(?:const code =|failureCode:) ([^,;]+)/g,
    /const \w*ERROR_CODE_BY\w+ = ([^;]+)/g,
  ].flatMap((pattern) => listCaptures(source, pattern));
  // Skips literals that are compared, passed to a call or used as an object key.
  const codes = listCaptures(codeExpressions.join('\n'), /(?<!== |\()'(\w+)'(?!:)/g);

  expect(codes).toEqual(expect.arrayContaining(['houseLimit', 'fileEmpty', 'useEmailSignIn']));
  const shownCodes = codes.filter((code) => !SILENT_ERROR_CODES.includes(code));
  expect(shownCodes.filter((code) => isKeyMissing(`errors.${code}`))).toEqual([]);
});
