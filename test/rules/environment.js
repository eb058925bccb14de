import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { PORTS } from '../../dev/environment.js';
import { HOST } from '../../dev/settings.js';
import { createId, HOUSE_ID } from '../support/books.js';

export const OWNER_ID = 'kari';
export const OTHER_USER_ID = 'per';
export const SECOND_HOUSE_ID = createId();
export const OWNER_HOUSE_IDS = [HOUSE_ID, SECOND_HOUSE_ID, createId(), createId()];
export const DELETED_HOUSE_ID = createId();
export const OTHER_USER_HOUSE_ID = createId();

/** Firestore clients by identity: `owner`, `otherUser` and `signedOut`. Set in `beforeAll`. */
export const clients = {};

// Lets a test omit a field by setting it to undefined.
const CLIENT_SETTINGS = { ignoreUndefinedProperties: true, merge: true };

let environment;

/** Writes `[path, data]` pairs as the server does, which bypasses the rules. */
export const seedDocuments = (documents) =>
  environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore(CLIENT_SETTINGS);
    const batch = firestore.batch();
    documents.forEach(([path, data]) => batch.set(firestore.doc(path), data));
    return batch.commit();
  });

export const seedDocument = (path, data) => seedDocuments([[path, data]]);

const seedAccount = (authUserId, houseIds, deletedHouseIds) =>
  seedDocument(`accounts/${authUserId}`, {
    authUserId,
    houseIds,
    deletedHouseIds,
    storageBytes: 0,
  });

/** Gives the test file its own project, which has no function triggers and no other test's data. */
export const setUpRulesEnvironment = () => {
  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${createId().slice(0, 8)}`,
      firestore: {
        host: HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    clients.owner = environment.authenticatedContext(OWNER_ID).firestore(CLIENT_SETTINGS);
    clients.otherUser = environment.authenticatedContext(OTHER_USER_ID).firestore(CLIENT_SETTINGS);
    clients.signedOut = environment.unauthenticatedContext().firestore(CLIENT_SETTINGS);
    await seedAccount(OWNER_ID, OWNER_HOUSE_IDS, [DELETED_HOUSE_ID]);
    await seedAccount(OTHER_USER_ID, [OTHER_USER_HOUSE_ID], []);
  });

  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });
};
