// The Admin SDK, connected to the emulators of this port offset.
import { initializeApp } from 'firebase-admin/app';

import { connectFirebase } from '../functions/adapters/firebase.js';
import { PORTS } from './environment.js';
import { HOST, PROJECT_ID } from './settings.js';

// Without this, the Google auth library probes the cloud metadata address for credentials.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${PORTS.auth}`;

export const { db, auth } = connectFirebase(initializeApp({ projectId: PROJECT_ID }));
