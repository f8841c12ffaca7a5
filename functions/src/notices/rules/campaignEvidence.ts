import type {StatedCampaign, StatedDeadline} from '../noticeExtractor';
import {
  ADDRESSED_SELECTION_PATTERN,
  ADVERTISEMENT_PATTERN,
  REJECTION_PATTERN,
  SELECTION_PATTERN,
  TRADE_TERM_PATTERN,
} from './vocabulary/campaigns';

export function isDeadlineStated({date, offset}: StatedDeadline): boolean {
  return date !== null || offset !== null;
}

export function hasPostingDate({
  publishAt,
  reviewDeadline,
  reviewTargets,
}: StatedCampaign): boolean {
  return (
    publishAt !== null ||
    [reviewDeadline, ...reviewTargets.map(target => target.deadline)].some(
      isDeadlineStated,
    )
  );
}

export function isRejectionOrAdvertisement(prose: string): boolean {
  return (
    (REJECTION_PATTERN.test(prose) || ADVERTISEMENT_PATTERN.test(prose)) &&
    !ADDRESSED_SELECTION_PATTERN.test(prose)
  );
}

/** A private message also has dates and amounts, so a campaign needs two independent signs. */
export function isCampaign(campaign: StatedCampaign, prose: string): boolean {
  const hasVisit =
    campaign.visitAt !== null || campaign.visitWindowEnd !== null;
  const hasTerms =
    hasVisit ||
    campaign.reviewTargets.length > 0 ||
    campaign.fees.length > 0 ||
    SELECTION_PATTERN.test(prose);
  const signs = [
    TRADE_TERM_PATTERN.test(prose) || campaign.siteName !== null,
    hasPostingDate(campaign),
    hasTerms,
  ];
  return (
    signs.filter(Boolean).length >= 2 && !isRejectionOrAdvertisement(prose)
  );
}
