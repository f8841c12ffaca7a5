import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {Logger} from '../../../types/dependencies';
import type {KeyValueStorage} from '../../../types/gateways';
import {getRecordKey} from '../../Domain/records';
import type {SyncRecord} from '../../Domain/records';
import {createTaskQueue} from '../taskQueue';
import {applyRecordChanges, EMPTY_RECORD_STATE} from './recordState';
import type {RecordState} from './recordState';
import {loadRecords, removeKeys, serializeRecords} from './recordStorage';
import type {StoredRecord} from './recordStorage';

export interface RecordTransaction {
  writes: StoredRecord[];
  /** Other storage entries that must be written atomically with `writes`. */
  metadata?: Record<string, string>;
}

/**
 * One user's records. Operations run one at a time, each callback sees the
 * latest state, and `state` changes only after storage has.
 */
export interface RecordStore {
  state: StoreApi<RecordState>;
  writeRecords(
    buildTransaction: (state: RecordState) => RecordTransaction,
  ): Promise<void>;
  removeRecords(
    selectRecords: (state: RecordState) => SyncRecord[],
  ): Promise<void>;
}

export async function openRecordStore(
  storage: KeyValueStorage,
  logger: Logger,
): Promise<RecordStore> {
  const storedRecords = await loadRecords(storage, key =>
    logger.logError('Quarantined a corrupt record', {key}),
  );
  const state = createStore(() =>
    applyRecordChanges(EMPTY_RECORD_STATE, storedRecords, []),
  );
  const enqueue = createTaskQueue();

  return {
    state,
    writeRecords: buildTransaction =>
      enqueue(async () => {
        const {writes, metadata} = buildTransaction(state.getState());
        await storage.setMany({...serializeRecords(writes), ...metadata});
        if (writes.length > 0) {
          state.setState(applyRecordChanges(state.getState(), writes, []));
        }
      }),
    removeRecords: selectRecords =>
      enqueue(async () => {
        const removals = selectRecords(state.getState());
        await removeKeys(storage, removals.map(getRecordKey));
        if (removals.length > 0) {
          state.setState(applyRecordChanges(state.getState(), [], removals));
        }
      }),
  };
}
