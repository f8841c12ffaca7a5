import {DAY_MS} from '../dates';
import type {Timestamp} from '../dates';
import {RETENTION_DAYS} from '../records';
import type {RecordType} from '../records';

interface DeletableRecord {
  id: string;
  title: string;
  deletedAt: Timestamp | null;
}

export interface DeletedRecord extends DeletableRecord {
  type: Exclude<RecordType, 'profile'>;
  deletedAt: Timestamp;
}

/** Returns the soft-deleted records, most recently deleted first. */
export function listDeletedRecords(
  type: DeletedRecord['type'],
  records: readonly DeletableRecord[],
): DeletedRecord[] {
  return records
    .flatMap(({id, title, deletedAt}) =>
      deletedAt === null ? [] : [{type, id, title, deletedAt}],
    )
    .sort((left, right) => right.deletedAt - left.deletedAt);
}

/** Returns 0 for a record that awaits the purge. `deletedAt` may come from a clock that is ahead. */
export function countRetentionDays(
  deletedAt: Timestamp,
  now: Timestamp,
): number {
  const elapsedDayCount = Math.max(0, Math.floor((now - deletedAt) / DAY_MS));
  return Math.max(0, RETENTION_DAYS - elapsedDayCount);
}
