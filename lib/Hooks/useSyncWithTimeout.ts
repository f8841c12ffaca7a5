import {useSession} from './useSession';

export const SYNC_WAIT_TIMEOUT_MS = 5000;

/** Returns a function that syncs and resolves by the timeout; a slower sync continues afterwards. */
export function useSyncWithTimeout(): () => Promise<void> {
  const {sync} = useSession();

  return () =>
    new Promise(resolve => {
      const timer = setTimeout(resolve, SYNC_WAIT_TIMEOUT_MS);
      sync.syncNow().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
}
