import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { runExpo } from '../../dev/launcher/expo.js';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/launcher/paths.js';
import { filterDevelopmentSources } from './developmentSources.js';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'release');

// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_ARGS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const listSourcePaths = (platform) => {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName))).sources,
    );
};

before(() =>
  runExpo(ROOT_DIRECTORY, [
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...BYTECODE_ARGS,
  ]),
);

for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} bundle holds nothing from dev/ or test/`, () => {
    const sourcePaths = listSourcePaths(platform);
    assert.ok(sourcePaths.includes('/src/adapters/createProductionAdapters.js'));
    assert.deepEqual(filterDevelopmentSources(sourcePaths), []);
  });
}

for (const platform of ['android', 'ios']) {
  const listMatches = (pattern) => listSourcePaths(platform).filter((name) => pattern.test(name));

  // With two copies, Auth or Firestore registers with one and is looked up in the other.
  test(`the ${platform} bundle holds one copy of @firebase/app`, () => {
    assert.equal(listMatches(/@firebase\/app\//).length, 1);
  });

  test(`the ${platform} bundle holds no browser library`, () => {
    assert.deepEqual(listMatches(/node_modules\/(heic-to|idb-keyval|pdfjs-dist|pdfmake)\//), []);
  });
}
