import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {AgendaSource} from '../Domain/agenda';
import type {Campaign} from '../Domain/campaign';
import type {Profile} from '../Domain/profile';
import type {WeddingItem} from '../Domain/weddingItem';
import type {RecordState} from '../Services/Records/recordState';
import {useSession} from './useSession';

export function useRecordState<Value>(
  selectValue: (state: RecordState) => Value,
): Value {
  return useStore(useSession().records.state, selectValue);
}

/** For screens after onboarding, where a profile always exists. */
export function useProfile(): Profile {
  const profile = useRecordState(state => state.profile);
  if (!profile) {
    throw new Error('useProfile requires a completed onboarding');
  }
  return profile;
}

/** Returns `null` for an unknown id; a soft-deleted campaign is returned. */
export function useCampaign(campaignId: string | null): Campaign | null {
  return useRecordState(state =>
    campaignId === null ? null : (state.campaigns.get(campaignId) ?? null),
  );
}

/** Includes soft-deleted campaigns. */
export function useCampaigns(): Campaign[] {
  const campaigns = useRecordState(state => state.campaigns);
  return useMemo(() => Array.from(campaigns.values()), [campaigns]);
}

/** Includes soft-deleted items. */
export function useWeddingItems(): WeddingItem[] {
  const weddingItems = useRecordState(state => state.weddingItems);
  return useMemo(() => Array.from(weddingItems.values()), [weddingItems]);
}

export function useAgendaSource(): AgendaSource {
  const campaigns = useCampaigns();
  const weddingItems = useWeddingItems();
  const {weddingEnabled} = useProfile();
  return useMemo(
    () => ({campaigns, weddingItems, weddingEnabled}),
    [campaigns, weddingItems, weddingEnabled],
  );
}
