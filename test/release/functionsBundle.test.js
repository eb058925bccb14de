import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createRequire, isBuiltin } from 'node:module';
import { before, test } from 'node:test';

import { ROOT_DIRECTORY } from '../../dev/launcher/paths.js';
import { PROJECT_ID } from '../../dev/settings.js';
import { filterDevelopmentSources } from './developmentSources.js';

const require = createRequire(import.meta.url);

let functions;

before(() => {
  execFileSync('npm', ['run', '--silent', 'build:functions'], { cwd: ROOT_DIRECTORY });
  Object.assign(process.env, { GCLOUD_PROJECT: PROJECT_ID, METADATA_SERVER_DETECTION: 'none' });
  functions = require('../../dist/functions/index.js');
});

test('the functions bundle holds nothing from dev/ or test/', () => {
  const sourcePaths = Object.keys(require('../../dist/functions/metafile.json').inputs);
  assert.ok(sourcePaths.includes('functions/adapters/smtpMail.js'));
  assert.deepEqual(filterDevelopmentSources(sourcePaths), []);
});

test('the functions bundle exports each function by name, in europe-west1', () => {
  assert.ok(functions.createHouse.__endpoint.callableTrigger);
  const regions = Object.values(functions).flatMap(({ __endpoint }) => __endpoint.region);
  assert.deepEqual([...new Set(regions)], ['europe-west1']);
});

test("the functions bundle imports only Node's modules and its declared dependencies", () => {
  const [{ imports }] = Object.values(require('../../dist/functions/metafile.json').outputs);
  const packageNames = imports
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => path.split('/')[0]);
  const { dependencies } = require('../../dist/functions/package.json');
  assert.deepEqual(new Set(packageNames), new Set(Object.keys(dependencies)));
});

test('SMTP_URL is the only secret that a deploy needs', () => {
  for (const { __endpoint } of Object.values(functions)) {
    assert.deepEqual(__endpoint.secretEnvironmentVariables, [{ key: 'SMTP_URL' }]);
  }
});

for (const [name, expectedMemoryMb] of [
  ['deleteHouse', 512],
  ['retrySignedCopies', 512],
  ['markFiledByHand', 1024],
  ['submitToTaxPortal', 1024],
  ['signingCallback', 1024],
]) {
  test(`${name} has ${expectedMemoryMb} MiB of memory`, () => {
    assert.equal(functions[name].__endpoint.availableMemoryMb, expectedMemoryMb);
  });
}

test('the functions start only with an https PUBLIC_URL', async () => {
  // A signed-out call is refused before it reaches the database.
  const callSignedOut = async () => functions.createHouse.run({ data: {} });

  process.env.PUBLIC_URL = 'http://functions.example.com';
  await assert.rejects(callSignedOut, /PUBLIC_URL must be an https:\/\/ URL/);

  process.env.PUBLIC_URL = 'https://functions.example.com';
  await assert.rejects(callSignedOut, /signedOut/);
});
