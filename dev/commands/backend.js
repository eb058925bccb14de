import { PORTS, STAND_INS_URL } from '../environment.js';
import { startBackend } from '../launcher/backend.js';
import { EMULATOR_LOG_PATH } from '../launcher/emulators.js';
import { runCommand, waitForShutdown } from '../launcher/lifecycle.js';

runCommand(async () => {
  await startBackend();
  console.log(`Backend ready. Press Ctrl-C to stop it.
  Ports    Auth ${PORTS.auth}, Firestore ${PORTS.firestore}, Functions ${PORTS.functions}
  Mailbox  ${STAND_INS_URL}/mailbox
  e-ID     ${STAND_INS_URL}/eid
  Portal   ${STAND_INS_URL}/tax-portal
  Log      ${EMULATOR_LOG_PATH}`);
  await waitForShutdown();
});
