import { AuthRequest, makeRedirectUri, Prompt, ResponseType } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';

// Google redirects its popup to this app, which hands the result to the window that opened it.
maybeCompleteAuthSession();

export const createGoogleIdentity = ({ webClientId }) => ({
  /** Returns null when the user cancels. */
  requestIdToken: async () => {
    const request = new AuthRequest({
      clientId: webClientId,
      redirectUri: makeRedirectUri(),
      responseType: ResponseType.IdToken,
      scopes: ['openid', 'email', 'profile'],
      prompt: Prompt.SelectAccount,
      usePKCE: false,
      extraParams: { nonce: randomUUID() },
    });
    const result = await request.promptAsync(discovery);
    if (result.type === 'error') throw result.error;
    return result.type === 'success' ? result.params.id_token : null;
  },
});
