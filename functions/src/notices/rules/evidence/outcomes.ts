import {findPlatformNames} from '../fields/readPlatforms';
import {hasSchedule, joinProse} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {
  ADDRESSED_SELECTION_PATTERN,
  ADVERTISEMENT_SIGNALS,
  CONDITION_PATTERN,
  DIRECT_REQUEST_PATTERN,
  MIN_SIGNAL_SCORE,
  REJECTION_SIGNALS,
} from '../vocabulary/outcomes';
import {scoreSignals} from '../vocabulary/signals';

const MAIN_STATEMENT_LENGTH = 400;

/** True for "블로그 5/19까지". */
export function schedulesPlatform(sentence: ParsedSentence): boolean {
  return hasSchedule(sentence) && findPlatformNames(sentence.prose).length > 0;
}

/** True for "블로그 후기는 5/19까지 부탁드립니다". */
function requestsPost(sentence: ParsedSentence): boolean {
  return (
    schedulesPlatform(sentence) && DIRECT_REQUEST_PATTERN.test(sentence.prose)
  );
}

/**
 * Returns the part of a text that states its purpose: the opening, before terms and footers.
 * It starts at the first request for a post, if any: a rejection above that has another subject.
 */
export function getMainStatement(sentences: ParsedSentence[]): string {
  return sentences
    .slice(Math.max(sentences.findIndex(requestsPost), 0))
    .map(({text}) => text)
    .join('\n')
    .slice(0, MAIN_STATEMENT_LENGTH);
}

/** A selection notice from a campaign site may carry the same footer as its advertisements. */
export function isAdvertisement(
  text: string,
  sentences: ParsedSentence[],
): boolean {
  return (
    scoreSignals(text, ADVERTISEMENT_SIGNALS) >= MIN_SIGNAL_SCORE &&
    !ADDRESSED_SELECTION_PATTERN.test(text) &&
    !sentences.some(requestsPost)
  );
}

/** Conditions are ignored, because they use the same words: "늦으면 선정이 취소됨". */
export function isRejection(sentences: ParsedSentence[]): boolean {
  const statements = sentences.filter(
    ({prose}) => !CONDITION_PATTERN.test(prose),
  );
  return (
    scoreSignals(getMainStatement(statements), REJECTION_SIGNALS) >=
      MIN_SIGNAL_SCORE &&
    !ADDRESSED_SELECTION_PATTERN.test(joinProse(sentences))
  );
}
