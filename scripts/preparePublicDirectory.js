// Writes the web build's static files to public/ in the working directory, an Expo root.
import fs from 'node:fs/promises';

import { createIconFont } from './createIconFont.js';

const SOURCE_BY_FILE_NAME = {
  'index.html': '../assets/index.html',
  'serviceWorker.js': '../assets/serviceWorker.js',
  'pdf.worker.min.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs-wasm': 'pdfjs-dist/wasm',
};

for (const [fileName, source] of Object.entries(SOURCE_BY_FILE_NAME)) {
  await fs.cp(new URL(import.meta.resolve(source)), `public/${fileName}`, { recursive: true });
}
await fs.writeFile('public/icons.woff2', await createIconFont());
