import type {Dependencies} from '../../../types/dependencies';
import {MINUTE_MS} from '../../Domain/dates';
import type {SyncStore} from './syncStore';

export const EDIT_DEBOUNCE_MS = 1000;
export const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export type SchedulerDependencies = Pick<
  Dependencies,
  'lifecycle' | 'logger' | 'network' | 'push'
>;

/** Decides when a sync runs without the user asking for one. */
export interface SyncScheduler {
  scheduleRetry(): void;
  resetBackoff(): void;
  stop(): void;
}

function hasUnsentEdits({records, state}: SyncStore): boolean {
  const rejectedRecords = new Set(
    state.getState().rejections.map(({record}) => record),
  );
  return Array.from(records.state.getState().dirtyRecords.values()).some(
    record => !rejectedRecords.has(record),
  );
}

export function startSyncScheduler(
  store: SyncStore,
  {lifecycle, logger, network, push}: SchedulerDependencies,
  requestSync: () => void,
): SyncScheduler {
  let isOnline = true;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function requestSyncIfOnline(): void {
    if (isOnline) {
      requestSync();
    }
  }

  function resetBackoff(): void {
    clearTimeout(retryTimer);
    retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  function handleRecordChange(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => {
      if (hasUnsentEdits(store)) {
        requestSyncIfOnline();
      }
    }, EDIT_DEBOUNCE_MS);
  }

  function handleNetworkChange(isNowOnline: boolean): void {
    const hasReconnected = isNowOnline && !isOnline;
    isOnline = isNowOnline;
    if (hasReconnected) {
      resetBackoff();
      requestSync();
    }
  }

  const subscriptions = [
    store.records.state.subscribe(handleRecordChange),
    network.subscribe(handleNetworkChange),
    lifecycle.onForeground(requestSync),
  ];
  if (push) {
    subscriptions.push(push.onMessage(requestSync));
    push
      .register()
      .catch(error => logger.logError('Push registration failed', error));
  }

  return {
    scheduleRetry() {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(requestSyncIfOnline, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    },
    resetBackoff,
    stop() {
      clearTimeout(debounceTimer);
      clearTimeout(retryTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
