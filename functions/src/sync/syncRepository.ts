import {EMPTY_ACCOUNT_STATUS} from '../../../lib/Domain/accountStatus';
import type {Timestamp} from '../../../lib/Domain/dates';
import {
  MAX_PAGE_BYTE_COUNT,
  MAX_PAGE_RECORD_COUNT,
} from '../../../lib/Domain/Sync/limits';
import type {RecordDocument, UserDocument} from '../shared/firestoreLayout';

export type SyncUser = Required<Omit<UserDocument, 'nextDigestAt'>>;

export const NEW_SYNC_USER: SyncUser = {
  ...EMPTY_ACCOUNT_STATUS,
  sequence: 0,
  purgedSequence: 0,
  recordCount: 0,
  largestRecordByteCount: 0,
};

/** One consistent view of a user's data. */
export interface SyncSnapshot {
  user: SyncUser;
  /** Omits the keys that have no record. */
  getRecords(keys: string[]): Promise<Map<string, RecordDocument>>;
  /** Ordered by sequence number. */
  listRecordsAfter(sequence: number, limit: number): Promise<RecordDocument[]>;
  countRecordsAfter(sequence: number): Promise<number>;
  listDeletedKeys(): Promise<string[]>;
  listExpiredRecords(
    now: Timestamp,
    limit: number,
  ): Promise<{key: string; sequence: number}[]>;
}

/** Every read must precede the first write. The writes commit together. */
export interface SyncTransaction extends SyncSnapshot {
  setRecord(key: string, document: RecordDocument): void;
  deleteRecord(key: string): void;
  updateUser(fields: UserDocument): void;
}

/** `readSnapshot` and `runTransaction` reject when the account has a deletion marker. */
export interface SyncRepository {
  readSnapshot<Result>(
    userId: string,
    task: (snapshot: SyncSnapshot) => Promise<Result>,
  ): Promise<Result>;
  /** `task` runs again after contention, so it must have no other side effect. */
  runTransaction<Result>(
    userId: string,
    task: (transaction: SyncTransaction) => Promise<Result>,
  ): Promise<Result>;
}

/** Returns how many of the user's records are certain to fit in one page. */
export function getPageRecordCount(user: SyncUser): number {
  return Math.min(
    MAX_PAGE_RECORD_COUNT,
    Math.floor(MAX_PAGE_BYTE_COUNT / Math.max(user.largestRecordByteCount, 1)),
  );
}
