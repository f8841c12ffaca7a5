import type {AgendaSource} from '../../Domain/agenda';
import type {Campaign} from '../../Domain/campaign';
import type {Profile} from '../../Domain/profile';
import {getRecordKey} from '../../Domain/records';
import type {SyncRecord} from '../../Domain/records';
import type {WeddingItem} from '../../Domain/weddingItem';
import type {StoredRecord} from './recordStorage';

/** Immutable. An unchanged record or map keeps its identity; soft-deleted records are included. */
export interface RecordState {
  profile: Profile | null;
  campaigns: ReadonlyMap<string, Campaign>;
  weddingItems: ReadonlyMap<string, WeddingItem>;
  /** Records with changes that the server has not acknowledged, by record key. */
  dirtyRecords: ReadonlyMap<string, SyncRecord>;
}

export const EMPTY_RECORD_STATE: RecordState = {
  profile: null,
  campaigns: new Map(),
  weddingItems: new Map(),
  dirtyRecords: new Map(),
};

export function applyRecordChanges(
  state: RecordState,
  writes: StoredRecord[],
  removals: SyncRecord[],
): RecordState {
  let {profile} = state;
  let campaigns: Map<string, Campaign> | undefined;
  let weddingItems: Map<string, WeddingItem> | undefined;
  const dirtyRecords = new Map(state.dirtyRecords);

  for (const {record, isDirty} of writes) {
    if (record.type === 'campaign') {
      campaigns ??= new Map(state.campaigns);
      campaigns.set(record.data.id, record.data);
    } else if (record.type === 'weddingItem') {
      weddingItems ??= new Map(state.weddingItems);
      weddingItems.set(record.data.id, record.data);
    } else {
      profile = record.data;
    }

    if (isDirty) {
      dirtyRecords.set(getRecordKey(record), record);
    } else if (dirtyRecords.size > 0) {
      dirtyRecords.delete(getRecordKey(record));
    }
  }

  for (const record of removals) {
    if (record.type === 'campaign') {
      campaigns ??= new Map(state.campaigns);
      campaigns.delete(record.data.id);
    } else if (record.type === 'weddingItem') {
      weddingItems ??= new Map(state.weddingItems);
      weddingItems.delete(record.data.id);
    } else {
      profile = null;
    }
    dirtyRecords.delete(getRecordKey(record));
  }

  return {
    profile,
    campaigns: campaigns ?? state.campaigns,
    weddingItems: weddingItems ?? state.weddingItems,
    dirtyRecords,
  };
}

export function toAgendaSource(state: RecordState): AgendaSource {
  return {
    campaigns: Array.from(state.campaigns.values()),
    weddingItems: Array.from(state.weddingItems.values()),
    weddingEnabled: state.profile?.weddingEnabled ?? false,
  };
}
