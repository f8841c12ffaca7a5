import {getRecordKey} from '../../Domain/records';
import type {SyncRecord} from '../../Domain/records';
import {
  countJsonBytes,
  MAX_PUSH_BYTE_COUNT,
  MAX_PUSH_RECORD_COUNT,
} from '../../Domain/Sync/limits';
import type {SyncPushResponse} from '../../Domain/Sync/protocol';
import {findSizeViolation} from '../../Domain/Sync/recordChecks';
import type {RecordState} from '../Records/recordState';
import type {StoredRecord} from '../Records/recordStorage';
import type {SyncApi} from './abortableApi';
import {reconcileRecord} from './reconcileRecord';
import type {SyncRejection, SyncStore} from './syncStore';

interface PushPlan {
  batches: SyncRecord[][];
  /** Oversized records, which could make the server refuse a whole batch. */
  rejections: SyncRejection[];
}

function planPush(records: SyncRecord[]): PushPlan {
  const plan: PushPlan = {batches: [], rejections: []};
  let batch: SyncRecord[] | null = null;
  let batchByteCount = 0;

  for (const record of records) {
    const byteCount = countJsonBytes(record);
    const reason = findSizeViolation(byteCount);
    if (reason !== null) {
      plan.rejections.push({record, reason});
      continue;
    }
    if (
      batch === null ||
      batch.length === MAX_PUSH_RECORD_COUNT ||
      batchByteCount + byteCount > MAX_PUSH_BYTE_COUNT
    ) {
      batch = [];
      batchByteCount = 0;
      plan.batches.push(batch);
    }
    batch.push(record);
    batchByteCount += byteCount;
  }
  return plan;
}

function acknowledgeBatch(
  batch: SyncRecord[],
  response: SyncPushResponse,
  {dirtyRecords}: RecordState,
): StoredRecord[] {
  const rejectedIndexes = new Set(response.rejections.map(({index}) => index));
  const winners = new Map(
    response.records.map(record => [getRecordKey(record), record]),
  );
  return batch
    .filter((_, index) => !rejectedIndexes.has(index))
    .map(pushed => {
      const key = getRecordKey(pushed);
      const current = dirtyRecords.get(key);
      const editDuringPush = current === pushed ? undefined : current;
      return reconcileRecord(winners.get(key) ?? pushed, editDuringPush);
    });
}

/** Sends each dirty record once. `needsPull` is true when another device wrote since the last pull. */
export async function pushChanges(
  api: SyncApi,
  store: SyncStore,
): Promise<{needsPull: boolean}> {
  const records = Array.from(
    store.records.state.getState().dirtyRecords.values(),
  );
  const {batches, rejections} = planPush(records);
  let needsPull = false;

  for (const batch of batches) {
    const response = await api.syncPush({records: batch});
    let {cursor} = store.getCheckpoint();
    if (cursor?.sequence === response.previousSequence) {
      // Only this batch lies between the two numbers, so no pull needs to return it.
      cursor = {...cursor, sequence: response.sequence};
    } else {
      needsPull = true;
    }
    await store.saveCheckpoint({cursor}, recordState =>
      acknowledgeBatch(batch, response, recordState),
    );
    for (const {index, reason} of response.rejections) {
      rejections.push({record: batch[index], reason});
    }
  }

  store.state.setState({rejections});
  return {needsPull};
}
