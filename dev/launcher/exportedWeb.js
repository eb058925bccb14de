// The dev entry as an optimised web build, for the browser tests and the benchmark.
import fs from 'node:fs';
import path from 'node:path';

import compression from 'compression';
import express from 'express';

import { PORTS } from '../environment.js';
import { runExpo } from './expo.js';
import { CommandError } from './lifecycle.js';
import { CACHE_DIRECTORY, DEV_DIRECTORY } from './paths.js';
import { assertPortsFree, listenOnLoopback } from './servers.js';

export const WEB_OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'web');

/** With LEIEBOK_SKIP_EXPORT=1 it keeps this port offset's previous export. */
export const exportWeb = async () => {
  if (process.env.LEIEBOK_SKIP_EXPORT !== '1') {
    await runExpo(DEV_DIRECTORY, ['export', '-p', 'web', '--output-dir', WEB_OUTPUT_DIRECTORY]);
  } else if (!fs.existsSync(path.join(WEB_OUTPUT_DIRECTORY, 'index.html'))) {
    throw new CommandError(`LEIEBOK_SKIP_EXPORT=1, but ${WEB_OUTPUT_DIRECTORY} holds no export.`);
  }
};

// compression() would choose Brotli, and transfer sizes are measured as gzip.
const preferGzip = (request, response, next) => {
  if (request.acceptsEncodings('gzip')) request.headers['accept-encoding'] = 'gzip';
  next();
};

/** Serves the export on the exportedWeb port, and returns the server. */
export const serveExportedWeb = async () => {
  await assertPortsFree(['exportedWeb']);
  const application = express()
    .use(preferGzip, compression(), express.static(WEB_OUTPUT_DIRECTORY))
    .get('*', (request, response) =>
      response.sendFile('index.html', { root: WEB_OUTPUT_DIRECTORY }),
    );
  return listenOnLoopback(application, PORTS.exportedWeb);
};
