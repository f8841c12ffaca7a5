import {listStatedDeadlines} from '../../noticeExtractor';
import type {StatedCampaign, StatedDeadline} from '../../noticeExtractor';

export function isDeadlineStated({date, offset}: StatedDeadline): boolean {
  return date !== null || offset !== null;
}

export function hasPostingDate(campaign: StatedCampaign): boolean {
  return (
    campaign.publishAt !== null ||
    listStatedDeadlines(campaign).some(isDeadlineStated)
  );
}
