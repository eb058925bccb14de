import path from 'node:path';

import { PORT_OFFSET } from '../environment.js';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Generated config, logs and caches. Each port offset has its own, so offsets run side by side. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache', `offset-${PORT_OFFSET}`);

export const getBinaryPath = (name) => path.join(ROOT_DIRECTORY, 'node_modules', '.bin', name);
