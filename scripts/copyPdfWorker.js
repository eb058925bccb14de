// Copies pdf.js's worker to public/ in the working directory, which must be an Expo root.
import fs from 'node:fs/promises';

const WORKER_NAME = 'pdf.worker.min.mjs';

await fs.cp(
  new URL(import.meta.resolve(`pdfjs-dist/legacy/build/${WORKER_NAME}`)),
  `public/${WORKER_NAME}`,
);
