import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '../../domain/endpoints';
import { createDeviceAdapters } from './device/createDeviceAdapters';
import { createGoogleIdentity } from './device/googleIdentity';
import { authPersistence } from './firebase/authPersistence';
import { createFirebaseAdapters } from './firebase/createFirebaseAdapters';
import { parseSettings, readEnvironment } from './settings';

export const createProductionAdapters = () => {
  const settings = parseSettings(readEnvironment());
  const firebaseApp = initializeApp(settings.firebase);
  return {
    ...createDeviceAdapters(),
    ...createFirebaseAdapters({
      firebaseAuth: initializeAuth(firebaseApp, { persistence: authPersistence }),
      firebaseFunctions: getFunctions(firebaseApp, settings.functionsUrl ?? FUNCTIONS_REGION),
    }),
    googleIdentity: createGoogleIdentity(settings.google),
  };
};
