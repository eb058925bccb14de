// A deploy uploads one directory, so functions/ and domain/ are bundled into dist/functions.
import fs from 'node:fs/promises';

import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'dist/functions';

// Cloud Functions installs these itself, and the Firebase CLI must share the SDK's instance.
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

const writeJson = (fileName, value) =>
  fs.writeFile(`${OUTPUT_DIRECTORY}/${fileName}`, JSON.stringify(value, null, 2));

const { metafile } = await build({
  entryPoints: ['functions/main.cjs'],
  outfile: `${OUTPUT_DIRECTORY}/index.js`,
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  external: EXTERNAL_PACKAGES,
  metafile: true,
});
const { version, dependencies } = JSON.parse(await fs.readFile('package.json', 'utf8'));

await writeJson('metafile.json', metafile);
await writeJson('package.json', {
  name: 'leiebok-functions',
  version,
  private: true,
  main: 'index.js',
  dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, dependencies[name]])),
});
