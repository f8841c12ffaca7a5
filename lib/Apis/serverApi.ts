import type {Auth} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import type {ServerApi} from '../../types/server';
import {ServerError} from '../Domain/serverError';
import type {FirebaseClient} from './firebaseClient';
import {SIGN_IN_TIMEOUT_MS, waitForServer} from './waitForServer';

const TIMEOUT_MS_BY_FUNCTION: Record<keyof ServerApi, number> = {
  analyseText: 55_000,
  syncPull: 60_000,
  syncPush: 60_000,
  requestPhoneCode: SIGN_IN_TIMEOUT_MS,
  verifyPhoneCode: SIGN_IN_TIMEOUT_MS,
  removePhone: 30_000,
  deleteAccount: 120_000,
};

/**
 * A callable fetches the ID token outside its own timeout, and sends the request as a
 * signed-out caller when that fetch fails. Fetching the token first prevents both.
 */
async function prefetchIdToken(auth: Auth): Promise<void> {
  await auth.authStateReady();
  const user = auth.currentUser;
  await user?.getIdToken();
  if (auth.currentUser?.uid !== user?.uid) {
    throw new ServerError(
      'unauthenticated',
      'auth.currentUser changed during the ID token fetch',
    );
  }
}

export function createServerApi({auth, functions}: FirebaseClient): ServerApi {
  async function callFunction<Result>(
    name: keyof ServerApi,
    request: object,
  ): Promise<Result> {
    const timeoutMs = TIMEOUT_MS_BY_FUNCTION[name];
    const deadline = Date.now() + timeoutMs;
    await waitForServer(prefetchIdToken(auth), timeoutMs);
    const callable = httpsCallable<object, Result>(functions, name, {
      timeout: timeoutMs,
    });
    const {data} = await waitForServer(
      callable(request),
      deadline - Date.now(),
    );
    return data;
  }

  return {
    analyseText: request => callFunction('analyseText', request),
    syncPull: request => callFunction('syncPull', request),
    syncPush: request => callFunction('syncPush', request),
    requestPhoneCode: request => callFunction('requestPhoneCode', request),
    verifyPhoneCode: request => callFunction('verifyPhoneCode', request),
    removePhone: () => callFunction('removePhone', {}),
    deleteAccount: () => callFunction('deleteAccount', {}),
  };
}
