// Runs the React Native builds of the Firebase SDKs. fetch and XMLHttpRequest are replaced.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
// The app imports this on demand. Transforming it here keeps that time out of a test's timeout.
import 'firebase/firestore';
import { AppRegistry, Platform } from 'react-native';

import { createProductionAdapters } from '../../src/adapters/createProductionAdapters.js';
import { createRootComponent } from '../../src/createRootComponent.js';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-leiebok',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_FUNCTIONS_URL: '',
};

const RESPONSE_BY_ENDPOINT = {
  'accounts:signInWithCustomToken': { idToken: 'id-token', refreshToken: 'token', expiresIn: 3600 },
  'accounts:lookup': { users: [{ localId: 'user-1' }] },
  'documents:runQuery': [],
  createHouse: { result: null },
};

const getEndpoint = (url) => url.split('?')[0].split('/').at(-1);

const openXmlHttpRequest = jest.fn();

const renderProductionRoot = (settings) => {
  Object.assign(process.env, settings);
  const Root = createRootComponent(createProductionAdapters);
  return renderAsync(<Root />);
};

const createSignedInAdapters = async () => {
  const adapters = createProductionAdapters();
  await adapters.auth.signInWithToken('custom-token');
  return adapters;
};

const expectAuthorizedRequest = (url) =>
  expect(fetch.mock.lastCall).toMatchObject([
    expect.stringContaining(url),
    { headers: { Authorization: 'Bearer id-token' } },
  ]);

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

beforeEach(async () => {
  Object.assign(process.env, SETTINGS);
  await AsyncStorage.clear();
  globalThis.fetch = jest.fn(async (url) => ({
    ok: true,
    status: 200,
    json: async () => RESPONSE_BY_ENDPOINT[getEndpoint(url)],
  }));
  globalThis.XMLHttpRequest = jest.fn(() => ({
    open: openXmlHttpRequest,
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(),
  }));
});

afterEach(() => Promise.all(getApps().map(deleteApp)));

test('index.js registers an app that opens on Sign in', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  await renderAsync(<Root />);
  expect(await screen.findByText('Continue with Google')).toBeVisible();
});

test('a build without settings names the missing variables', async () => {
  await renderProductionRoot({
    EXPO_PUBLIC_FIREBASE_API_KEY: '',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '',
  });
  const expectedNames = {
    android: 'EXPO_PUBLIC_FIREBASE_API_KEY',
    ios: 'EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
  }[Platform.OS];
  expect(screen.getByText('Leiebok is not set up')).toBeVisible();
  expect(
    screen.getByText(`Missing settings: ${expectedNames}. See docs/building.md.`),
  ).toBeVisible();
});

test('an http endpoint is refused', async () => {
  await renderProductionRoot({ EXPO_PUBLIC_FUNCTIONS_URL: 'http://functions.example.com' });
  expect(screen.getByText(/EXPO_PUBLIC_FUNCTIONS_URL must be an https:\/\/ URL/)).toBeVisible();
});

test('Auth stores the sign-in in AsyncStorage', async () => {
  await createSignedInAdapters();
  expect(await AsyncStorage.getAllKeys()).toEqual(['firebase:authUser:api-key:[DEFAULT]']);
});

test.each([
  ['', 'https://europe-west1-demo-leiebok.cloudfunctions.net/createHouse'],
  ['https://functions.example.com', 'https://functions.example.com/createHouse'],
])('with the functions URL "%s", a callable goes to %s', async (functionsUrl, expectedUrl) => {
  Object.assign(process.env, { EXPO_PUBLIC_FUNCTIONS_URL: functionsUrl });
  const { functions } = await createSignedInAdapters();
  await functions.call('createHouse', {});
  expectAuthorizedRequest(expectedUrl);
});

test('Firestore Lite queries while the full SDK listens on the same app', async () => {
  const { database } = await createSignedInAdapters();
  const target = { collection: 'expenses', userId: 'user-1' };
  database.watchNewestCursor(target, jest.fn());
  await jest.advanceTimersByTimeAsync(100);
  await database.fetchChanges({ ...target, cursor: { updatedAt: 0, id: '' }, pageSize: 10 });

  expect(openXmlHttpRequest.mock.lastCall[1]).toMatch(
    'https://firestore.googleapis.com/google.firestore.v1.Firestore/Listen/channel',
  );
  expectAuthorizedRequest('https://firestore.googleapis.com/v1/projects/demo-leiebok/');
});
