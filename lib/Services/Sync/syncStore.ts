import isEqual from 'fast-deep-equal';
import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {AccountStatus} from '../../Domain/accountStatus';
import type {Timestamp} from '../../Domain/dates';
import type {SyncRecord} from '../../Domain/records';
import type {RecordState} from '../Records/recordState';
import {SYNC_CHECKPOINT_KEY} from '../Records/recordStorage';
import type {StoredRecord} from '../Records/recordStorage';
import type {RecordStore} from '../Records/recordStore';
import type {SyncCheckpoint} from './checkpoint';

export interface SyncRejection {
  record: SyncRecord;
  reason: string;
}

export interface SyncState {
  isSyncing: boolean;
  /** True once a full pull has finished on this device since sign-in. */
  hasCompletedPull: boolean;
  pullProgress: {receivedCount: number; totalCount: number} | null;
  lastSyncedAt: Timestamp | null;
  /** True when the last finished run failed. A rejection is not a failure. */
  hasFailed: boolean;
  /** The records that the last push could not store. They stay dirty. */
  rejections: SyncRejection[];
  account: AccountStatus;
}

/** The device's side of sync: its records, its checkpoint and the state that screens show. */
export interface SyncStore {
  records: RecordStore;
  state: StoreApi<SyncState>;
  getCheckpoint(): SyncCheckpoint;
  /** Writes the checkpoint and the records that it covers in one storage transaction. */
  saveCheckpoint(
    changes: Partial<SyncCheckpoint>,
    buildWrites?: (recordState: RecordState) => StoredRecord[],
  ): Promise<void>;
}

export function createSyncStore(
  records: RecordStore,
  initialCheckpoint: SyncCheckpoint,
): SyncStore {
  let checkpoint = initialCheckpoint;
  const state = createStore<SyncState>(() => ({
    isSyncing: false,
    hasCompletedPull: checkpoint.hasCompletedPull,
    pullProgress: null,
    lastSyncedAt: checkpoint.lastSyncedAt,
    hasFailed: false,
    rejections: [],
    account: checkpoint.account,
  }));

  return {
    records,
    state,
    getCheckpoint: () => checkpoint,
    async saveCheckpoint(changes, buildWrites = () => []) {
      const next = {...checkpoint, ...changes};
      await records.writeRecords(recordState => ({
        writes: buildWrites(recordState),
        metadata: {[SYNC_CHECKPOINT_KEY]: JSON.stringify(next)},
      }));
      checkpoint = next;
      state.setState(({account}) => ({
        hasCompletedPull: next.hasCompletedPull,
        lastSyncedAt: next.lastSyncedAt,
        account: isEqual(account, next.account) ? account : next.account,
      }));
    },
  };
}
