import type {AccountStatus} from '../accountStatus';
import type {SyncRecord} from '../records';

export interface SyncCursor {
  sequence: number;
  purgedSequence: number;
}

export interface SyncPullRequest {
  /** `null` pulls everything. */
  since: SyncCursor | null;
}

export type SyncPullResponse =
  | {resetRequired: true}
  | {
      resetRequired: false;
      records: SyncRecord[];
      cursor: SyncCursor;
      hasMore: boolean;
      account: AccountStatus;
    };

export interface SyncPushRequest {
  records: SyncRecord[];
}

export interface SyncPushResponse {
  /** The winning version of each accepted record. */
  records: SyncRecord[];
  rejections: {index: number; reason: string}[];
}
