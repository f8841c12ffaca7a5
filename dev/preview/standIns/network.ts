import type {ServerGateways} from '../../../lib/Apis/serverGateways';
import {ServerError} from '../../../lib/Domain/serverError';
import type {NetworkGateway} from '../../../types/gateways';
import type {DeviceStore} from '../deviceStore';

function isOnline(store: DeviceStore): boolean {
  return navigator.onLine && !store.getState().isOffline;
}

export function createBrowserNetwork(store: DeviceStore): NetworkGateway {
  return {
    subscribe(listener) {
      let wasOnline: boolean | null = null;

      function reportChange(): void {
        if (wasOnline !== isOnline(store)) {
          wasOnline = isOnline(store);
          listener(wasOnline);
        }
      }

      const unsubscribeFromStore = store.subscribe(reportChange);
      window.addEventListener('online', reportChange);
      window.addEventListener('offline', reportChange);
      reportChange();
      return () => {
        unsubscribeFromStore();
        window.removeEventListener('online', reportChange);
        window.removeEventListener('offline', reportChange);
      };
    },
  };
}

/** Makes every call that needs the server fail while the device is offline. */
export function addOfflineFailures(
  {api, auth}: ServerGateways,
  store: DeviceStore,
): ServerGateways {
  function requireOnline<Arguments extends unknown[], Result>(
    callServer: (...callArguments: Arguments) => Promise<Result>,
  ): typeof callServer {
    return async (...callArguments) => {
      if (!isOnline(store)) {
        throw new ServerError('unavailable', 'The preview device is offline');
      }
      return callServer(...callArguments);
    };
  }

  return {
    api: {
      analyseText: requireOnline(api.analyseText),
      deleteAccount: requireOnline(api.deleteAccount),
      removePhone: requireOnline(api.removePhone),
      requestPhoneCode: requireOnline(api.requestPhoneCode),
      syncPull: requireOnline(api.syncPull),
      syncPush: requireOnline(api.syncPush),
      verifyPhoneCode: requireOnline(api.verifyPhoneCode),
    },
    auth: {
      ...auth,
      sendPasswordReset: requireOnline(auth.sendPasswordReset),
      signInWithCustomToken: requireOnline(auth.signInWithCustomToken),
      signInWithEmail: requireOnline(auth.signInWithEmail),
      signUpWithEmail: requireOnline(auth.signUpWithEmail),
    },
  };
}
