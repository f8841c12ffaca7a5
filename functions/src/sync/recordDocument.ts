import {DAY_MS} from '../../../lib/Domain/dates';
import type {Timestamp} from '../../../lib/Domain/dates';
import {RETENTION_DAYS} from '../../../lib/Domain/records';
import type {SyncRecord} from '../../../lib/Domain/records';
import {isOpen} from '../../../lib/Domain/status';
import {isSoftDeleted} from '../../../lib/Domain/Sync/recordChecks';
import type {RecordDocument} from '../shared/firestoreLayout';

function isOpenRecord({type, data}: SyncRecord): boolean {
  switch (type) {
    case 'campaign':
      return isOpen(data);
    case 'weddingItem':
      return data.deletedAt === null && !data.done && data.dueAt !== null;
    case 'profile':
      return false;
  }
}

/** `purgeAt` counts from `serverNow`, because `deletedAt` comes from a device's clock. */
export function buildRecordDocument(
  record: SyncRecord,
  sequence: number,
  serverNow: Timestamp,
): RecordDocument {
  return {
    json: JSON.stringify(record),
    sequence,
    isOpen: isOpenRecord(record),
    purgeAt: isSoftDeleted(record) ? serverNow + RETENTION_DAYS * DAY_MS : null,
  };
}
