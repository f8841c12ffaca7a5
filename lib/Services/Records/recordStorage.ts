import type {KeyValueStorage} from '../../../types/gateways';
import {getRecordKey} from '../../Domain/records';
import type {SyncRecord} from '../../Domain/records';

/** One storage value, so that a record and its dirty flag are written atomically. */
export interface StoredRecord {
  record: SyncRecord;
  isDirty: boolean;
}

export class UnsupportedFormatError extends Error {}

export const SYNC_CHECKPOINT_KEY = 'syncCheckpoint';

const FORMAT_VERSION = '1';
const FORMAT_VERSION_KEY = 'formatVersion';
export const QUARANTINE_KEY_PREFIX = 'quarantine:';
const RECORD_KEY_PATTERN = /^(profile|campaign|weddingItem):/;

// AsyncStorage turns a batch into one SQL IN list, and SQLite limits its length.
const MAX_BATCH_KEY_COUNT = 500;

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += MAX_BATCH_KEY_COUNT) {
    batches.push(keys.slice(index, index + MAX_BATCH_KEY_COUNT));
  }
  return batches;
}

async function ensureFormatVersion(storage: KeyValueStorage): Promise<void> {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await storage.setMany({[FORMAT_VERSION_KEY]: FORMAT_VERSION});
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new UnsupportedFormatError(
      `formatVersion must be ${FORMAT_VERSION}, found ${storedVersion}`,
    );
  }
}

/**
 * Returns `null` for a corrupt value. Records are validated before they are
 * written, so loading checks only that the value parses and matches its key.
 */
function parseStoredRecord(key: string, json: string): StoredRecord | null {
  try {
    const stored: StoredRecord = JSON.parse(json);
    return getRecordKey(stored.record) === key ? stored : null;
  } catch {
    return null;
  }
}

export async function removeKeys(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
}

/** Removing the checkpoint makes the next sync pull the record again. */
async function quarantineValue(
  storage: KeyValueStorage,
  key: string,
  json: string,
): Promise<void> {
  await storage.setMany({[QUARANTINE_KEY_PREFIX + key]: json});
  await storage.removeMany([SYNC_CHECKPOINT_KEY, key]);
}

export async function loadRecords(
  storage: KeyValueStorage,
  onCorruptRecord: (key: string) => void,
): Promise<StoredRecord[]> {
  await ensureFormatVersion(storage);
  const allKeys = await storage.getAllKeys();
  const recordKeys = allKeys.filter(key => RECORD_KEY_PATTERN.test(key));

  const storedRecords: StoredRecord[] = [];
  for (const batch of splitIntoBatches(recordKeys)) {
    const values = await storage.getMany(batch);
    for (const key of batch) {
      const json = values[key] ?? '';
      const stored = parseStoredRecord(key, json);
      if (stored) {
        storedRecords.push(stored);
      } else {
        onCorruptRecord(key);
        await quarantineValue(storage, key, json);
      }
    }
  }
  return storedRecords;
}

export function serializeRecords(
  storedRecords: StoredRecord[],
): Record<string, string> {
  return Object.fromEntries(
    storedRecords.map(stored => [
      getRecordKey(stored.record),
      JSON.stringify(stored),
    ]),
  );
}
