import type {StoreApi} from 'zustand/vanilla';
import type {Clock} from '../../../types/dependencies';
import type {KeyValueStorage} from '../../../types/gateways';
import {getServerErrorReason} from '../../Domain/serverError';
import type {RecordStore} from '../Records/recordStore';
import {createTaskQueue} from '../taskQueue';
import {createAbortableApi} from './abortableApi';
import type {SyncApi} from './abortableApi';
import {loadCheckpoint} from './checkpoint';
import {pullChanges} from './pullChanges';
import {pushChanges} from './pushChanges';
import {startSyncScheduler} from './syncScheduler';
import type {SchedulerDependencies, SyncScheduler} from './syncScheduler';
import {createSyncStore} from './syncStore';
import type {SyncState} from './syncStore';

export type {SyncRejection, SyncState} from './syncStore';

export interface SyncService {
  state: StoreApi<SyncState>;
  /** Syncs now, then after each edit, reconnect, foreground and push message. */
  start(): void;
  /** Resolves after a run that began after the call, or once stopped. Never rejects. */
  syncNow(): Promise<void>;
  /**
   * Stores a `phone` that the server has confirmed, then syncs. Waits for the
   * storage write but not for the network. Does nothing once stopped.
   */
  setAccountPhone(phone: string | null): Promise<void>;
  /**
   * Waits for storage writes but not for the network. Afterwards no request is
   * sent and no response is applied, until `start` is called again.
   */
  stop(): Promise<void>;
}

interface SyncServiceOptions {
  storage: KeyValueStorage;
  records: RecordStore;
  dependencies: SchedulerDependencies & {api: SyncApi; clock: Clock};
  onAccountDeleted: () => void;
}

export async function createSyncService({
  storage,
  records,
  dependencies,
  onAccountDeleted,
}: SyncServiceOptions): Promise<SyncService> {
  const {clock, logger} = dependencies;
  const store = createSyncStore(records, await loadCheckpoint(storage, logger));
  const enqueue = createTaskQueue();
  let abortController = new AbortController();
  let scheduler: SyncScheduler | null = null;
  let queuedRun: Promise<void> | null = null;

  function abortSync(): void {
    abortController.abort();
    scheduler?.stop();
    scheduler = null;
    queuedRun = null;
  }

  function handleFailure(error: unknown): void {
    if (getServerErrorReason(error) === 'accountDeleted') {
      abortSync();
      onAccountDeleted();
      return;
    }
    // An unreachable server is routine on a phone, and `hasFailed` reports it.
    if (getServerErrorReason(error) !== 'unavailable') {
      logger.logError('Sync failed', error);
    }
    store.state.setState({hasFailed: true});
    scheduler?.scheduleRetry();
  }

  async function runSync(signal: AbortSignal): Promise<void> {
    const api = createAbortableApi(dependencies.api, signal);
    store.state.setState({isSyncing: true});
    try {
      await pullChanges(api, store);
      const {needsPull} = await pushChanges(api, store);
      if (needsPull) {
        await pullChanges(api, store);
      }
      await store.saveCheckpoint({lastSyncedAt: clock.getNow()});
      store.state.setState({hasFailed: false});
      scheduler?.resetBackoff();
    } catch (error) {
      if (!signal.aborted) {
        handleFailure(error);
      }
    } finally {
      store.state.setState({isSyncing: false});
    }
  }

  /** Callers share the run that is queued but has not begun. */
  function syncNow(): Promise<void> {
    const {signal} = abortController;
    if (signal.aborted) {
      return Promise.resolve();
    }
    queuedRun ??= enqueue(async () => {
      if (!signal.aborted) {
        queuedRun = null;
        await runSync(signal);
      }
    }).catch(error => logger.logError('A sync listener threw', error));
    return queuedRun;
  }

  async function setAccountPhone(phone: string | null): Promise<void> {
    if (abortController.signal.aborted) {
      return;
    }
    // A pending pull may return the previous number, so its run is replaced.
    abortController.abort();
    abortController = new AbortController();
    queuedRun = null;
    const write = enqueue(() =>
      store.saveCheckpoint({
        account: {...store.getCheckpoint().account, phone},
      }),
    );
    syncNow();
    await write;
  }

  return {
    state: store.state,
    start() {
      if (abortController.signal.aborted) {
        abortController = new AbortController();
      }
      scheduler ??= startSyncScheduler(store, dependencies, syncNow);
      syncNow();
    },
    syncNow,
    setAccountPhone,
    stop() {
      abortSync();
      // The queue runs this empty task once the aborted run has returned.
      return enqueue(async () => {});
    },
  };
}
