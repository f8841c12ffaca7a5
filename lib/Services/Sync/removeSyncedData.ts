import type {Logger} from '../../../types/dependencies';
import type {KeyValueStorage} from '../../../types/gateways';
import {getRecordKey} from '../../Domain/records';
import {
  loadRecords,
  QUARANTINE_KEY_PREFIX,
  removeKeys,
  SYNC_CHECKPOINT_KEY,
} from '../Records/recordStorage';

/**
 * Removes clean records, quarantined values and the sync state at sign-out.
 * Dirty records stay for the next sign-in. Call it after `SyncService.stop`.
 */
export async function removeSyncedData(
  storage: KeyValueStorage,
  logger: Logger,
): Promise<void> {
  const storedRecords = await loadRecords(storage, key =>
    logger.logError('Removed a corrupt record', {key}),
  );
  const cleanKeys = storedRecords
    .filter(({isDirty}) => !isDirty)
    .map(({record}) => getRecordKey(record));
  const quarantineKeys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(QUARANTINE_KEY_PREFIX),
  );

  // The checkpoint goes first: a cursor that outlived its records would skip them.
  await storage.removeMany([SYNC_CHECKPOINT_KEY]);
  await removeKeys(storage, [...cleanKeys, ...quarantineKeys]);
}
