import type {Campaign} from '../Domain/campaign';
import {useCampaign} from './useRecords';

/**
 * Returns `null` while the campaign is deleted. A wedding item keeps its
 * `campaignId`, so restoring the campaign restores the link.
 */
export function useLinkedCampaign(campaignId: string | null): Campaign | null {
  const campaign = useCampaign(campaignId);
  return campaign?.deletedAt === null ? campaign : null;
}
