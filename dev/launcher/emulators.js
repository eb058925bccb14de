import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '../settings.js';
import { waitUntil } from '../waitUntil.js';
import { configureEmulators } from './emulatorConfig.js';
import { CommandError, failCommand } from './lifecycle.js';
import { CACHE_DIRECTORY } from './paths.js';
import { runProcess } from './processes.js';

const STARTUP_TIMEOUT_MS = 300_000;
const LOG_TAIL_LINE_COUNT = 30;
const CLI_ARGS = ['emulators:start', '--project', PROJECT_ID, '--only', 'auth,firestore,functions'];

const INSTALL_HINT_BY_EXECUTABLE = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  java: 'The Firestore emulator needs Java 17 or later.',
};

export const EMULATOR_LOG_PATH = path.join(CACHE_DIRECTORY, 'emulators.log');

const assertExecutablesInstalled = () => {
  for (const [executable, hint] of Object.entries(INSTALL_HINT_BY_EXECUTABLE)) {
    if (spawnSync(`command -v ${executable}`, { shell: true }).status !== 0) {
      throw new CommandError(`${executable} is not on PATH. ${hint}`);
    }
  }
};

const readLog = () => fs.readFileSync(EMULATOR_LOG_PATH, 'utf8');

const createErrorWithLog = (message) => {
  const logTail = readLog().split('\n').slice(-LOG_TAIL_LINE_COUNT).join('\n');
  return new CommandError(`${logTail}\n${message} Log: ${EMULATOR_LOG_PATH}`);
};

const checkReadiness = () => {
  const log = readLog();
  // The CLI reports readiness even when the functions' entry throws.
  if (log.includes('Failed to load function definition')) {
    throw createErrorWithLog('dev/functions failed to load.');
  }
  return log.includes('All emulators ready');
};

/** Starts the Auth, Firestore and Functions emulators. They stop when the command ends. */
export const startEmulators = async () => {
  assertExecutablesInstalled();
  const env = await configureEmulators();
  const logDescriptor = fs.openSync(EMULATOR_LOG_PATH, 'w');
  const reportExit = () => failCommand(createErrorWithLog('The emulators exited unexpectedly.'));

  runProcess('firebase', CLI_ARGS, {
    cwd: CACHE_DIRECTORY,
    env,
    stdio: ['ignore', logDescriptor, logDescriptor],
    // Ctrl-C must reach the CLI only once: a second SIGINT aborts its clean shutdown.
    detached: true,
  }).then(reportExit, reportExit);

  await waitUntil(checkReadiness, {
    timeoutMs: STARTUP_TIMEOUT_MS,
    description: `the emulators to start (log: ${EMULATOR_LOG_PATH})`,
  });
};
