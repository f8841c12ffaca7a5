import {initializeApp} from 'firebase/app';
import type {FirebaseOptions} from 'firebase/app';
import {initializeAuth, inMemoryPersistence} from 'firebase/auth';
import type {Auth, Persistence} from 'firebase/auth';
import {getFunctions} from 'firebase/functions';
import type {Functions} from 'firebase/functions';
import {FUNCTIONS_REGION} from '../Domain/functionsRegion';

export interface FirebaseClient {
  auth: Auth;
  /**
   * Firebase cannot cancel a sign-in, so sign-ins run on this in-memory instance.
   * Only one that completes before its timeout is copied to `auth`.
   */
  signInAuth: Auth;
  functions: Functions;
}

/** `appName` is part of the stored sign-in's key. Each client in one process needs its own. */
export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName: string = 'magamkok',
): FirebaseClient {
  const app = initializeApp(options, appName);
  const signInApp = initializeApp(options, `${appName}-sign-in`);
  return {
    auth: initializeAuth(app, {persistence}),
    signInAuth: initializeAuth(signInApp, {persistence: inMemoryPersistence}),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
