import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';

export const createGoogleIdentity = ({ webClientId, iosClientId }) => ({
  /** Returns null when the user cancels. */
  requestIdToken: async () => {
    GoogleSignin.configure({ webClientId, iosClientId });
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const response = await GoogleSignin.signIn();
    if (!isSuccessResponse(response)) return null;
    // Firebase keeps the session. Without this, the next user would not get the account chooser.
    await GoogleSignin.signOut();
    return response.data.idToken;
  },
});
