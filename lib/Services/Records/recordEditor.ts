import isEqual from 'fast-deep-equal';
import type {Dependencies} from '../../../types/dependencies';
import {
  createBlankCampaign,
  createBlankProfile,
  createBlankWeddingItem,
} from '../../Domain/blankRecords';
import type {Campaign} from '../../Domain/campaign';
import type {Timestamp} from '../../Domain/dates';
import type {Profile} from '../../Domain/profile';
import {syncRecordSchema} from '../../Domain/records';
import type {SyncRecord} from '../../Domain/records';
import {reviseCampaign, reviseRecord} from '../../Domain/revisions';
import type {WeddingItem} from '../../Domain/weddingItem';
import type {RecordState} from './recordState';
import type {RecordStore} from './recordStore';

/** Receives the latest stored version, or a blank record, and returns the edited copy. */
export type Edit<Item> = (current: Item) => Item;

/** The only path for user edits. Each promise resolves once the edit is in storage. */
export interface RecordEditor {
  addCampaign(campaign: Campaign): Promise<void>;
  updateCampaign(campaignId: string, edit: Edit<Campaign>): Promise<void>;
  createWeddingItem(edit: Edit<WeddingItem>): Promise<void>;
  updateWeddingItem(itemId: string, edit: Edit<WeddingItem>): Promise<void>;
  /** Creates the profile when there is none. */
  updateProfile(edit: Edit<Profile>): Promise<void>;
}

export function requireRecord<Item>(
  recordsById: ReadonlyMap<string, Item>,
  id: string,
): Item {
  const record = recordsById.get(id);
  if (!record) {
    throw new Error(`No record has id ${id}`);
  }
  return record;
}

function isUnchanged(state: RecordState, {type, data}: SyncRecord): boolean {
  const storedData = {
    profile: state.profile,
    campaign: state.campaigns.get(data.id),
    weddingItem: state.weddingItems.get(data.id),
  }[type];
  return isEqual(storedData, data);
}

export function createRecordEditor(
  userId: string,
  records: RecordStore,
  dependencies: Pick<Dependencies, 'clock' | 'deviceLocale' | 'generateId'>,
): RecordEditor {
  const {clock, deviceLocale, generateId} = dependencies;

  function saveRecord(
    buildRecord: (state: RecordState, now: Timestamp) => SyncRecord,
  ): Promise<void> {
    return records.writeRecords(state => {
      const record = buildRecord(state, clock.getNow());
      syncRecordSchema.assert(record);
      // A dirty record is uploaded even after a purge, so only a real edit may set the flag.
      return {
        writes: isUnchanged(state, record) ? [] : [{record, isDirty: true}],
      };
    });
  }

  function saveCampaign(
    getCurrent: (state: RecordState) => Campaign,
    edit: Edit<Campaign>,
  ): Promise<void> {
    return saveRecord((state, now) => {
      const current = getCurrent(state);
      const data = reviseCampaign(current, edit(current), now);
      return {type: 'campaign', data};
    });
  }

  function saveWeddingItem(
    getCurrent: (state: RecordState) => WeddingItem,
    edit: Edit<WeddingItem>,
  ): Promise<void> {
    return saveRecord((state, now) => {
      const current = getCurrent(state);
      const data = reviseRecord(current, edit(current), now);
      return {type: 'weddingItem', data};
    });
  }

  return {
    addCampaign(campaign) {
      const identity = {id: campaign.id, userId, createdAt: campaign.createdAt};
      return saveCampaign(
        () => createBlankCampaign(identity),
        () => campaign,
      );
    },
    updateCampaign: (campaignId, edit) =>
      saveCampaign(state => requireRecord(state.campaigns, campaignId), edit),
    createWeddingItem(edit) {
      const identity = {id: generateId(), userId, createdAt: clock.getNow()};
      return saveWeddingItem(() => createBlankWeddingItem(identity), edit);
    },
    updateWeddingItem: (itemId, edit) =>
      saveWeddingItem(state => requireRecord(state.weddingItems, itemId), edit),
    updateProfile: edit =>
      saveRecord((state, now) => {
        const current =
          state.profile ??
          createBlankProfile({id: userId, createdAt: now, ...deviceLocale});
        const data = reviseRecord(current, edit(current), now);
        return {type: 'profile', data};
      }),
  };
}
