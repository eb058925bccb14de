import { getOsloDay } from '../../domain/days.js';
import { PORTS, STAND_INS_URL } from '../environment.js';
import { auth } from '../firebaseAdmin.js';
import { startBackend } from '../launcher/backend.js';
import { EMULATOR_LOG_PATH } from '../launcher/emulators.js';
import { runExpo } from '../launcher/expo.js';
import { runCommand } from '../launcher/lifecycle.js';
import { DEV_DIRECTORY } from '../launcher/paths.js';
import { assertPortsFree } from '../launcher/servers.js';
import { createSampleBooks } from '../sample/sampleBooks.js';
import { seedBooks } from '../seed/seedBooks.js';
import { SAMPLE_EMAIL } from '../settings.js';
import { waitUntil } from '../waitUntil.js';

const APP_URL = `http://localhost:${PORTS.web}`;
const EXPO_STARTUP_TIMEOUT_MS = 300_000;

const isExpoReady = () =>
  fetch(`${APP_URL}/status`).then(
    (response) => response.ok,
    () => false,
  );

const printInstructionsWhenReady = async () => {
  await waitUntil(isExpoReady, { timeoutMs: EXPO_STARTUP_TIMEOUT_MS, description: 'Expo' });
  console.log(`
Leiebok is ready. Press Ctrl-C to stop it; its data is then discarded.
  App      ${APP_URL}
  Sign in  ${SAMPLE_EMAIL} has sample books; any other address starts empty
  Mailbox  ${STAND_INS_URL}/mailbox shows the sign-in code and the tenant's link
  e-ID     ${STAND_INS_URL}/eid makes signing slow or failing
  Portal   ${STAND_INS_URL}/tax-portal sets how the tax portal responds
  Log      ${EMULATOR_LOG_PATH}
`);
};

runCommand(async () => {
  await assertPortsFree(['web']);
  await startBackend();
  const sampleUser = await auth.createUser({ email: SAMPLE_EMAIL, emailVerified: true });
  await seedBooks(sampleUser.uid, createSampleBooks(getOsloDay(new Date())));
  await Promise.all([
    runExpo(DEV_DIRECTORY, ['start', '--localhost', '--port', String(PORTS.web)]),
    printInstructionsWhenReady(),
  ]);
});
