import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';

import { awaitRequest } from './request';

const convertToUser = ({ uid, email, displayName }) => ({ id: uid, email, name: displayName });

export const createAuth = (firebaseAuth) => ({
  watchUser: (onUser) =>
    onAuthStateChanged(firebaseAuth, (user) => onUser(user && convertToUser(user))),
  signInWithToken: (token) => awaitRequest(signInWithCustomToken(firebaseAuth, token)),
  signInWithGoogle: (idToken) =>
    awaitRequest(signInWithCredential(firebaseAuth, GoogleAuthProvider.credential(idToken))),
  signOut: () => signOut(firebaseAuth),
});
