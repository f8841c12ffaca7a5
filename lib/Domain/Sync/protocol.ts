import {type} from 'arktype';
import type {AccountStatus} from '../accountStatus';
import type {SyncRecord} from '../records';

const sequenceSchema = type('number.integer >= 0').atMost(
  Number.MAX_SAFE_INTEGER,
);

export const syncCursorSchema = type({
  '+': 'reject',
  /** The device has every change up to this sequence number. */
  sequence: sequenceSchema,
  /** The server's highest purged sequence number when it issued the cursor. */
  purgedSequence: sequenceSchema,
});

export type SyncCursor = typeof syncCursorSchema.infer;

export interface SyncPullRequest {
  /** `null` pulls everything. */
  since: SyncCursor | null;
}

export interface SyncPage {
  resetRequired: false;
  records: SyncRecord[];
  cursor: SyncCursor;
  /** The number of changed records after this page. */
  remainingCount: number;
  /** The soft-deleted records that remain after a purge; `null` when `since` has seen every purge. */
  retainedDeletedKeys: string[] | null;
  account: AccountStatus;
}

export interface SyncReset {
  resetRequired: true;
  /** The server lacks changes that it acknowledged, as after a restore from a backup. */
  isServerBehind: boolean;
}

export type SyncPullResponse = SyncPage | SyncReset;

export interface SyncPushRequest {
  records: SyncRecord[];
}

export interface SyncPushResponse {
  /** The winning version of each accepted record, omitted when it equals the pushed one. */
  records: SyncRecord[];
  rejections: {index: number; reason: string}[];
  /** The user's sequence number before this push. */
  previousSequence: number;
  /** The user's sequence number after this push. */
  sequence: number;
}
