import fs from 'node:fs/promises';
import path from 'node:path';

import { PORT_OFFSET } from '../environment.js';
import { CACHE_DIRECTORY, getBinaryPath, ROOT_DIRECTORY } from './paths.js';
import { runProcess } from './processes.js';

const PREPARE_SCRIPT = path.join(ROOT_DIRECTORY, 'scripts', 'preparePublicDirectory.js');

// Metro caches under TMPDIR, and its cache key ignores inlined EXPO_PUBLIC_ variables.
const METRO_TEMPORARY_DIRECTORY = path.join(CACHE_DIRECTORY, 'metro');

/** Runs the Expo CLI in `projectDirectory`: the root for the production entry, or dev/. */
export const runExpo = async (projectDirectory, args) => {
  await runProcess(process.execPath, [PREPARE_SCRIPT], { cwd: projectDirectory });
  await fs.mkdir(METRO_TEMPORARY_DIRECTORY, { recursive: true });
  await runProcess(getBinaryPath('expo'), args, {
    cwd: projectDirectory,
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_PORT_OFFSET: String(PORT_OFFSET),
      TMPDIR: METRO_TEMPORARY_DIRECTORY,
    },
  });
};
