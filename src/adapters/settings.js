import { Platform } from 'react-native';

import { assertHttpsUrl } from '../../domain/endpoints';

// Expo inlines each variable at build time, and only where its name is written out.
export const readEnvironment = () => ({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
});

const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  ...(Platform.OS === 'ios' ? ['EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID'] : []),
];

/** Throws an error that names each missing or insecure variable. */
export const parseSettings = (environment) => {
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !environment[name]);
  if (missingVariables.length > 0)
    throw new Error(`Missing settings: ${missingVariables.join(', ')}`);

  const functionsUrl = environment.EXPO_PUBLIC_FUNCTIONS_URL;
  return {
    firebase: {
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    google: {
      webClientId: environment.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
    functionsUrl: functionsUrl ? assertHttpsUrl('EXPO_PUBLIC_FUNCTIONS_URL', functionsUrl) : null,
  };
};
