import type {StatedCampaign, StatedDeadline} from '../noticeExtractor';
import {hasIntroducedName} from './fields/readTitle';
import {joinProse} from './mentions/findMentions';
import type {ParsedSentence} from './mentions/findMentions';
import {
  ADDRESSED_SELECTION_PATTERN,
  ADVERTISEMENT_PATTERN,
  CAMPAIGN_TYPE_PATTERN,
  NO_WORK_PATTERN,
  REJECTION_PATTERN,
  REVIEW_PATTERN,
  REVIEW_PERIOD_PATTERN,
  SELECTION_PATTERN,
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

/** A selection notice from a campaign site may carry the same footer as its advertisements. */
export function isAdvertisement(text: string): boolean {
  return (
    ADVERTISEMENT_PATTERN.test(text) &&
    !ADDRESSED_SELECTION_PATTERN.test(text) &&
    !REVIEW_PERIOD_PATTERN.test(text)
  );
}

/** A rejection says so in its opening; further down, the same words state a condition. */
export function isRejection(prose: string): boolean {
  return (
    REJECTION_PATTERN.test(prose.slice(0, OPENING_LENGTH)) &&
    !ADDRESSED_SELECTION_PATTERN.test(prose)
  );
}

/** A private message also has dates and amounts, so these alone make no campaign. */
export function isCampaign(
  campaign: StatedCampaign,
  sentences: ParsedSentence[],
): boolean {
  const prose = joinProse(sentences);
  if (isRejection(prose)) {
    return false;
  }
  const hasTradeTerm =
    TRADE_TERM_PATTERN.test(prose) || campaign.siteName !== null;
  const hasPlatform = campaign.reviewTargets.length > 0;
  const hasVisit =
    campaign.visitAt !== null || campaign.visitWindowEnd !== null;
  const hasArrangement =
    hasVisit || campaign.fees.length > 0 || SELECTION_PATTERN.test(prose);
  if (hasPostingDate(campaign)) {
    return (
      hasTradeTerm ||
      hasPlatform ||
      (hasArrangement && REVIEW_PATTERN.test(prose))
    );
  }
  if (NO_WORK_PATTERN.test(prose) && !ADDRESSED_SELECTION_PATTERN.test(prose)) {
    return false;
  }
  return hasTradeTerm
    ? hasArrangement || hasIntroducedName(sentences)
    : hasPlatform &&
        (CAMPAIGN_TYPE_PATTERN.test(prose) ||
          campaign.fees.some(({type}) => type !== 'other'));
}
