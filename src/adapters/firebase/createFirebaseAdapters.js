import { initializeFirestore, setLogLevel } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { createAuth } from './auth';
import { createDatabase } from './database';
import { createMediaStore } from './mediaStore';
import { awaitRequest } from './request';

// Deleting a large house is the slowest callable.
const CALLABLE_TIMEOUT_MS = 120_000;

// The SDK logs each failed request with its content, which can include the tax ID.
setLogLevel('silent');

export const createFirebaseAdapters = ({
  firebaseAuth,
  firebaseFunctions,
  firestoreSettings = {},
}) => {
  const firestore = initializeFirestore(firebaseAuth.app, firestoreSettings);
  const functions = {
    call: async (name, input) => {
      const callFunction = httpsCallable(firebaseFunctions, name, { timeout: CALLABLE_TIMEOUT_MS });
      return (await awaitRequest(callFunction(input), CALLABLE_TIMEOUT_MS)).data;
    },
  };
  return {
    auth: createAuth(firebaseAuth),
    database: createDatabase({ firestore, firestoreSettings }),
    functions,
    mediaStore: createMediaStore({
      firestore,
      functions,
      getUserId: () => firebaseAuth.currentUser?.uid,
    }),
  };
};
