import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '../../domain/endpoints';
import { createFirebaseAdapters } from '../../src/adapters/firebase/createFirebaseAdapters';
import { getOrigin, HOST, PROJECT_ID } from '../settings';

/** The app's own Firebase adapters, connected to the emulators. */
export const createEmulatorAdapters = ({ ports, persistence, appName }) => {
  const firebaseApp = initializeApp({ apiKey: 'emulator', projectId: PROJECT_ID }, appName);
  const firebaseAuth = initializeAuth(firebaseApp, { persistence });
  connectAuthEmulator(firebaseAuth, getOrigin(ports.auth), { disableWarnings: true });
  const firebaseFunctions = getFunctions(firebaseApp, FUNCTIONS_REGION);
  connectFunctionsEmulator(firebaseFunctions, HOST, ports.functions);
  const firestoreSettings = { host: `${HOST}:${ports.firestore}`, ssl: false };
  return createFirebaseAdapters({ firebaseAuth, firebaseFunctions, firestoreSettings });
};
