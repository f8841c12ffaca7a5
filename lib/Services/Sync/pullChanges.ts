import {getRecordKey} from '../../Domain/records';
import type {SyncRecord} from '../../Domain/records';
import type {SyncPage, SyncReset} from '../../Domain/Sync/protocol';
import {isSoftDeleted} from '../../Domain/Sync/recordChecks';
import type {RecordState} from '../Records/recordState';
import type {SyncApi} from './abortableApi';
import {reconcileRecord} from './reconcileRecord';
import type {SyncStore} from './syncStore';

function listCleanRecords(state: RecordState): SyncRecord[] {
  const records: SyncRecord[] = state.profile
    ? [{type: 'profile', data: state.profile}]
    : [];
  state.campaigns.forEach(data => records.push({type: 'campaign', data}));
  state.weddingItems.forEach(data => records.push({type: 'weddingItem', data}));
  return records.filter(
    record => !state.dirtyRecords.has(getRecordKey(record)),
  );
}

function removeCleanRecords(
  {records}: SyncStore,
  shouldRemove: (record: SyncRecord) => boolean,
): Promise<void> {
  return records.removeRecords(state =>
    listCleanRecords(state).filter(shouldRemove),
  );
}

/** Returns the keys that the current full pull has not confirmed once `page` is applied. */
function findUnconfirmedKeys(store: SyncStore, page: SyncPage): Set<string> {
  const {cursor, unconfirmedKeys} = store.getCheckpoint();
  const keys = new Set(
    cursor === null
      ? listCleanRecords(store.records.state.getState()).map(getRecordKey)
      : unconfirmedKeys,
  );
  page.records.forEach(record => keys.delete(getRecordKey(record)));
  return keys;
}

/** The cursor is written last, so a restart repeats the removals instead of skipping them. */
async function applyPage(store: SyncStore, page: SyncPage): Promise<void> {
  const isLastPage = page.remainingCount === 0;
  const unconfirmedKeys = findUnconfirmedKeys(store, page);

  if (page.retainedDeletedKeys !== null) {
    const retainedKeys = new Set(page.retainedDeletedKeys);
    await removeCleanRecords(
      store,
      record =>
        isSoftDeleted(record) && !retainedKeys.has(getRecordKey(record)),
    );
  }
  if (isLastPage && unconfirmedKeys.size > 0) {
    await removeCleanRecords(store, record =>
      unconfirmedKeys.has(getRecordKey(record)),
    );
  }

  await store.saveCheckpoint(
    {
      cursor: page.cursor,
      unconfirmedKeys: isLastPage ? [] : Array.from(unconfirmedKeys),
      hasCompletedPull: isLastPage || store.getCheckpoint().hasCompletedPull,
      account: page.account,
    },
    ({dirtyRecords}) =>
      page.records.map(record =>
        reconcileRecord(record, dirtyRecords.get(getRecordKey(record))),
      ),
  );
}

/** A full pull drops the clean records that the server lacks, so `isServerBehind` first marks all of them dirty. */
function startFullPull(
  store: SyncStore,
  {isServerBehind}: SyncReset,
): Promise<void> {
  return store.saveCheckpoint({cursor: null}, state =>
    isServerBehind
      ? listCleanRecords(state).map(record => ({record, isDirty: true}))
      : [],
  );
}

/** Pulls pages until the device has every change on the server. */
export async function pullChanges(
  api: SyncApi,
  store: SyncStore,
): Promise<void> {
  let receivedCount = 0;
  let hasMore = true;
  try {
    while (hasMore) {
      const response = await api.syncPull({
        since: store.getCheckpoint().cursor,
      });
      if (response.resetRequired) {
        await startFullPull(store, response);
        receivedCount = 0;
        continue;
      }

      receivedCount += response.records.length;
      const totalCount = receivedCount + response.remainingCount;
      if (totalCount > 0) {
        store.state.setState({pullProgress: {receivedCount, totalCount}});
      }
      await applyPage(store, response);
      hasMore = response.remainingCount > 0;
    }
  } finally {
    store.state.setState({pullProgress: null});
  }
}
