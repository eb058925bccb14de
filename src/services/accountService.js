import pTimeout from 'p-timeout';

import { AppError } from '../../domain/errors';
import { selectProfile } from '../store/booksSelectors';
import { selectUser } from '../store/sessionSlice';
import { createDeviceData } from '../sync/deviceData';

const SIGN_IN_TIMEOUT_MS = 15_000;

const withSignInTimeout = (request) =>
  pTimeout(request, { milliseconds: SIGN_IN_TIMEOUT_MS, message: new AppError('timeout') });

export const createAccountService = ({ adapters, store, i18n, sync, server }) => {
  const { auth, googleIdentity } = adapters;

  const exchangeCode = async (email, code) => {
    const { token } = await server.call('verifySignInCode', { email, code });
    await auth.signInWithToken(token);
  };

  return {
    requestCode: (email) =>
      withSignInTimeout(server.call('requestSignInCode', { email, language: i18n.language })),

    signInWithCode: (email, code) => withSignInTimeout(exchangeCode(email, code)),

    signInWithGoogle: async () => {
      server.assertOnline();
      const idToken = await googleIdentity.requestIdToken().catch((cause) => {
        throw new AppError('signInRefused', {}, { cause });
      });
      if (idToken) await withSignInTimeout(auth.signInWithGoogle(idToken));
    },

    signOut: () => auth.signOut(),

    createProfile: (fields) => server.call('createProfile', fields, ['accounts', 'profiles']),

    updateProfile: (fields) =>
      sync.commit([
        { collection: 'profiles', record: { ...fields, id: selectProfile(store.getState()).id } },
      ]),

    deleteAccount: async () => {
      const deviceData = createDeviceData(adapters, selectUser(store.getState()).id);
      await server.call('deleteAccount', {});
      sync.stop();
      await deviceData.clearAllData();
      await auth.signOut();
    },
  };
};
