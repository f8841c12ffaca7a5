import type {StatedCampaign, StatedDeadline} from '../noticeExtractor';
import {hasIntroducedName} from './fields/readTitle';
import {hasSchedule, joinProse} from './mentions/findMentions';
import type {ParsedSentence} from './mentions/findMentions';
import {
  ARTICLE_PATTERN,
  CAMPAIGN_TYPE_PATTERN,
  OFFER_PATTERN,
  REVIEW_PATTERN,
  SELECTION_PATTERN,
  SPONSORSHIP_PATTERN,
  TRADE_TERM_PATTERN,
} from './vocabulary/campaigns';
import {DEADLINE_FIELD_PATTERN, POST_PATTERN} from './vocabulary/dates';
import {
  ADDRESSED_SELECTION_PATTERN,
  ADVERTISEMENT_SIGNALS,
  CONDITION_PATTERN,
  MIN_SIGNAL_SCORE,
  NO_WORK_PATTERN,
  OTHER_TOPIC_PATTERN,
  REJECTION_SIGNALS,
} from './vocabulary/outcomes';
import type {SignalTable} from './vocabulary/outcomes';

const OPENING_LENGTH = 400;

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

function matchesSignals(text: string, signals: SignalTable): boolean {
  const totalScore = Object.values(signals)
    .filter(({pattern}) => pattern.test(text))
    .reduce((total, {score}) => total + score, 0);
  return totalScore >= MIN_SIGNAL_SCORE;
}

/** A selection notice from a campaign site may carry the same footer as its advertisements. */
export function isAdvertisement(text: string): boolean {
  return (
    matchesSignals(text, ADVERTISEMENT_SIGNALS) &&
    !ADDRESSED_SELECTION_PATTERN.test(text)
  );
}

/** A rejection states its outcome in the opening. Conditions use the same words: "늦으면 선정이 취소됨". */
export function isRejection(sentences: ParsedSentence[]): boolean {
  const statements = sentences.filter(
    ({prose}) => !CONDITION_PATTERN.test(prose),
  );
  const opening = statements
    .map(({text}) => text)
    .join('\n')
    .slice(0, OPENING_LENGTH);
  return (
    matchesSignals(opening, REJECTION_SIGNALS) &&
    !ADDRESSED_SELECTION_PATTERN.test(joinProse(sentences))
  );
}

/** True for "블로그 5/19까지" and "마감: 5/19", and false for "과제 마감 5/19". */
function schedulesPost(sentence: ParsedSentence): boolean {
  const {heading, prose} = sentence;
  const label = /^\P{L}*$/u.test(prose) ? heading : prose;
  return (
    hasSchedule(sentence) &&
    (POST_PATTERN.test(label) || DEADLINE_FIELD_PATTERN.test(label))
  );
}

/** True for a selection, a supplied article and an offer from a business. */
function assignsWork(prose: string): boolean {
  return (
    ADDRESSED_SELECTION_PATTERN.test(prose) ||
    ARTICLE_PATTERN.test(prose) ||
    (SPONSORSHIP_PATTERN.test(prose) && OFFER_PATTERN.test(prose))
  );
}

/** A private message also has dates and amounts, so these alone make no campaign. */
export function isCampaign(
  campaign: StatedCampaign,
  sentences: ParsedSentence[],
): boolean {
  if (isRejection(sentences)) {
    return false;
  }
  const prose = joinProse(sentences);
  const hasTradeTerm =
    TRADE_TERM_PATTERN.test(prose) || campaign.siteName !== null;
  const hasPlatform = campaign.reviewTargets.length > 0;
  const isComplete =
    hasTradeTerm && hasPostingDate(campaign) && sentences.some(schedulesPost);
  if (!isComplete && !assignsWork(prose) && OTHER_TOPIC_PATTERN.test(prose)) {
    return false;
  }
  const hasVisit =
    campaign.visitAt !== null || campaign.visitWindowEnd !== null;
  const hasArrangement =
    hasVisit || campaign.fees.length > 0 || SELECTION_PATTERN.test(prose);
  if (hasPostingDate(campaign)) {
    const hasPost =
      hasPlatform || (hasArrangement && REVIEW_PATTERN.test(prose));
    return (
      hasTradeTerm ||
      (hasPost && (sentences.some(schedulesPost) || assignsWork(prose)))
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
