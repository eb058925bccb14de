import assert from 'node:assert/strict';
import path from 'node:path';
import { before, test } from 'node:test';

import { build } from 'esbuild';

import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/launcher/paths.js';

let parseSettings;

const parseFunctionsUrl = (functionsUrl) =>
  parseSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'client-id',
    EXPO_PUBLIC_FUNCTIONS_URL: functionsUrl,
  }).functionsUrl;

// Imports in src/ have no file extensions, so Node can load the module only when it is bundled.
before(async () => {
  const entryPath = path.join(ROOT_DIRECTORY, 'src/adapters/settings.js');
  const outfile = path.join(CACHE_DIRECTORY, 'appSettings.js');
  await build({ entryPoints: [entryPath], outfile, bundle: true, format: 'esm' });
  ({ parseSettings } = await import(outfile));
});

test('the production app accepts an https endpoint', () => {
  assert.equal(parseFunctionsUrl('https://functions.example.com'), 'https://functions.example.com');
});

test('the production app refuses an http endpoint', () => {
  assert.throws(
    () => parseFunctionsUrl('http://functions.example.com'),
    /must be an https:\/\/ URL/,
  );
});
