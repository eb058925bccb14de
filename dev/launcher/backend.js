import { PORT_OFFSET, PORTS } from '../environment.js';
import { createStandInsApp } from '../standIns/createStandInsApp.js';
import { EMULATOR_PORT_NAMES } from './emulatorConfig.js';
import { startEmulators } from './emulators.js';
import { assertPortsFree, isPortInUse, listenOnLoopback } from './servers.js';

/** Starts the emulators and the stand-ins server. Call it inside `runCommand`, which stops them. */
export const startBackend = async () => {
  await assertPortsFree([...EMULATOR_PORT_NAMES, 'standIns']);
  console.log('Starting the Firebase emulators…');
  await startEmulators();
  // This port opens last, so it tells other commands that the whole backend is ready.
  await listenOnLoopback(createStandInsApp(), PORTS.standIns);
};

/** Starts the backend unless one already runs on this port offset. */
export const ensureBackend = async () => {
  if ((await isPortInUse(PORTS.standIns)) && (await isPortInUse(PORTS.functions))) {
    console.log(`Reusing the backend on port offset ${PORT_OFFSET}.`);
  } else {
    await startBackend();
  }
};
