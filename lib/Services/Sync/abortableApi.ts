import type {ServerApi} from '../../../types/server';

export type SyncApi = Pick<ServerApi, 'syncPull' | 'syncPush'>;

function sendUnlessAborted<Response>(
  sendRequest: () => Promise<Response>,
  signal: AbortSignal,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('Sync was stopped'));
    if (signal.aborted) {
      rejectAsAborted();
      return;
    }
    signal.addEventListener('abort', rejectAsAborted);
    sendRequest()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}

/** Once `signal` aborts, pending calls reject at once and new calls send no request. */
export function createAbortableApi(api: SyncApi, signal: AbortSignal): SyncApi {
  return {
    syncPull: request => sendUnlessAborted(() => api.syncPull(request), signal),
    syncPush: request => sendUnlessAborted(() => api.syncPush(request), signal),
  };
}
