import fs from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../src');

const readIconsFile = (name) =>
  fs.readFile(new URL(import.meta.resolve(`@react-native-vector-icons/ionicons/${name}`)));

const listStringLiterals = async () => {
  const fileNames = (await fs.readdir(SOURCE_DIRECTORY, { recursive: true })).filter((name) =>
    name.endsWith('.js'),
  );
  const sources = await Promise.all(
    fileNames.map((name) => fs.readFile(path.join(SOURCE_DIRECTORY, name), 'utf8')),
  );
  return sources.join('\n').match(/(?<=['"])[a-z-]+(?=['"])/g);
};

/** Returns Ionicons with only the icons that src/ names. The whole font is 211 KB gzipped. */
export const createIconFont = async () => {
  const codePointByName = JSON.parse(await readIconsFile('glyphmaps/Ionicons.json'));
  // The tab bar derives the outlined icon's name from the filled one's.
  const names = new Set((await listStringLiterals()).flatMap((name) => [name, `${name}-outline`]));
  const codePoints = Object.entries(codePointByName)
    .filter(([name]) => names.has(name))
    .map(([, codePoint]) => codePoint);
  return subsetFont(
    await readIconsFile('fonts/Ionicons.ttf'),
    String.fromCodePoint(...codePoints),
    { targetFormat: 'woff2' },
  );
};
