import type {SyncRecord} from '../../Domain/records';
import {mergeRecords} from '../../Domain/Sync/mergeRecords';
import {findRecordViolation} from '../../Domain/Sync/recordChecks';
import type {StoredRecord} from '../Records/recordStorage';

/**
 * Returns what the device stores when it receives `serverCopy`. A dirty record
 * stays dirty even when the server has all of its changes, because only a push
 * response confirms that the server also ran its profile listener.
 */
export function reconcileRecord(
  serverCopy: SyncRecord,
  dirtyCopy: SyncRecord | undefined,
): StoredRecord {
  if (!dirtyCopy) {
    return {record: serverCopy, isDirty: false};
  }
  const merged = mergeRecords(serverCopy, dirtyCopy);
  // A merge that exceeds a limit could not be edited. The push reports the limit.
  const isValid = findRecordViolation(merged) === null;
  return {record: isValid ? merged : dirtyCopy, isDirty: true};
}
