import NetInfo from '@react-native-community/netinfo';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppState } from 'react-native';

import { connectivity } from '../../src/adapters/device/connectivity.js';
import { createGoogleIdentity } from '../../src/adapters/device/googleIdentity.js';

const getLastListener = (addEventListener) => addEventListener.mock.lastCall.at(-1);

describe('connectivity', () => {
  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
    const onChange = jest.fn();
    connectivity.watchIsOnline(onChange);
    getLastListener(NetInfo.addEventListener)({ isConnected, isInternetReachable: false });
    expect(onChange).toHaveBeenCalledWith(expectedIsOnline);
  });

  test('turns off the reachability request to Google', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test('refreshes the state when the app returns to the foreground', () => {
    connectivity.watchIsOnline(jest.fn());
    ['background', 'active'].forEach(getLastListener(AppState.addEventListener));
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('googleIdentity', () => {
  const CLIENT_IDS = { webClientId: 'web-client', iosClientId: 'ios-client' };
  const { requestIdToken } = createGoogleIdentity(CLIENT_IDS);

  beforeEach(() => {
    Object.values(GoogleSignin).forEach((method) => method.mockReset());
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
  });

  test('returns the ID token for the configured clients', async () => {
    expect(await requestIdToken()).toBe('id-token');
    expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
  });

  test("ends Google's own session, so that the next user can choose an account", async () => {
    await requestIdToken();
    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  test('returns null on cancel', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await requestIdToken()).toBeNull();
  });

  test('rejects when Play services are missing', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValue(new Error('Play services not available'));
    await expect(requestIdToken()).rejects.toThrow('Play services not available');
  });
});
