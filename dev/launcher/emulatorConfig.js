import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { PORTS } from '../environment.js';
import { HOST } from '../settings.js';
import { addCleanup } from './lifecycle.js';
import { CACHE_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from './paths.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];
const CLI_CONFIG_DIRECTORY = path.join(CACHE_DIRECTORY, 'config');

export const EMULATOR_PORT_NAMES = [...EMULATOR_NAMES, 'firestoreWebsocket'];

const writeJson = async (filePath, value) => {
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, JSON.stringify(value, null, 2));
};

const createFirebaseConfig = () => ({
  firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
  functions: {
    source: path.relative(CACHE_DIRECTORY, path.join(DEV_DIRECTORY, 'functions')),
    runtime: 'nodejs22',
  },
  emulators: {
    ...Object.fromEntries(EMULATOR_NAMES.map((name) => [name, { host: HOST, port: PORTS[name] }])),
    firestore: { host: HOST, port: PORTS.firestore, websocketPort: PORTS.firestoreWebsocket },
    ui: { enabled: false },
    // The rules tests use project ids of their own.
    singleProjectMode: false,
  },
});

/** Writes the dev firebase.json to CACHE_DIRECTORY and returns the Firebase CLI's environment. */
export const configureEmulators = async () => {
  await writeJson(path.join(CACHE_DIRECTORY, 'firebase.json'), createFirebaseConfig());
  // Turns off usage reports and the download of the message of the day.
  await writeJson(path.join(CLI_CONFIG_DIRECTORY, 'configstore', 'firebase-tools.json'), {
    usage: false,
    motd: { fetched: Date.now() },
  });

  // It holds Unix sockets, whose paths would exceed the length limit under a deep checkout.
  const temporaryDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'leiebok-'));
  addCleanup(() => fs.rm(temporaryDirectory, { recursive: true, force: true }));

  return {
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY,
    // Each concurrent invocation needs a worker process of about 140 MB.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // The remaining variables keep every connection on loopback and within our ports.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    VSCODE_WEBHOOK_PORT: String(PORTS.standIns),
    npm_config_offline: 'true',
  };
};
