import type {StatedCampaign, StatedDeadline} from '../noticeExtractor';
import {
  ADDRESSED_SELECTION_PATTERN,
  ADVERTISEMENT_PATTERN,
  REJECTION_PATTERN,
  REVIEW_PATTERN,
  SELECTION_PATTERN,
  SPONSORSHIP_PATTERN,
  TRADE_TERM_PATTERN,
} from './vocabulary/campaigns';

const OPENING_LENGTH = 250;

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

/** A rejection says so in its opening; further down, the same words state a condition. */
export function isRejectionOrAdvertisement(prose: string): boolean {
  const isRejection = REJECTION_PATTERN.test(prose.slice(0, OPENING_LENGTH));
  return (
    (isRejection || ADVERTISEMENT_PATTERN.test(prose)) &&
    !ADDRESSED_SELECTION_PATTERN.test(prose)
  );
}

/** A private message also has dates and amounts, so these alone make no campaign. */
export function isCampaign(campaign: StatedCampaign, prose: string): boolean {
  if (isRejectionOrAdvertisement(prose)) {
    return false;
  }
  const hasVisit =
    campaign.visitAt !== null || campaign.visitWindowEnd !== null;
  const hasTerms =
    campaign.reviewTargets.length > 0 || campaign.fees.length > 0;
  if (TRADE_TERM_PATTERN.test(prose) || campaign.siteName !== null) {
    return (
      hasPostingDate(campaign) ||
      hasVisit ||
      hasTerms ||
      SELECTION_PATTERN.test(prose)
    );
  }
  if (hasPostingDate(campaign)) {
    return (
      campaign.reviewTargets.length > 0 ||
      ((hasVisit || hasTerms || SELECTION_PATTERN.test(prose)) &&
        REVIEW_PATTERN.test(prose))
    );
  }
  return campaign.reviewTargets.length > 0 && SPONSORSHIP_PATTERN.test(prose);
}
