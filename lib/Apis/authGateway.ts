import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';
import type {UserCredential} from 'firebase/auth';
import type {AuthGateway} from '../../types/server';
import {getServerErrorReason} from '../Domain/serverError';
import type {FirebaseClient} from './firebaseClient';
import {convertToServerError} from './firebaseErrors';
import {SIGN_IN_TIMEOUT_MS, waitForServer} from './waitForServer';

export function createAuthGateway({
  auth,
  signInAuth,
}: FirebaseClient): AuthGateway {
  async function completeSignIn(
    credential: Promise<UserCredential>,
  ): Promise<void> {
    try {
      const {user} = await waitForServer(
        credential.finally(() => signOut(signInAuth)),
        SIGN_IN_TIMEOUT_MS,
      );
      await updateCurrentUser(auth, user);
    } catch (error) {
      throw convertToServerError(error);
    }
  }

  return {
    onUserChange: listener =>
      onAuthStateChanged(auth, user =>
        listener(user && {id: user.uid, email: user.email}),
      ),
    signUpWithEmail: (email, password) =>
      completeSignIn(
        createUserWithEmailAndPassword(signInAuth, email, password),
      ),
    signInWithEmail: (email, password) =>
      completeSignIn(signInWithEmailAndPassword(signInAuth, email, password)),
    signInWithCustomToken: customToken =>
      completeSignIn(signInWithCustomToken(signInAuth, customToken)),
    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      try {
        await waitForServer(
          sendPasswordResetEmail(auth, email),
          SIGN_IN_TIMEOUT_MS,
        );
      } catch (error) {
        // The result must not reveal whether `email` has an account.
        if (getServerErrorReason(error) !== 'invalidCredentials') {
          throw error;
        }
      }
    },
    async signOut() {
      try {
        await signOut(auth);
      } catch (error) {
        throw convertToServerError(error);
      }
    },
  };
}
