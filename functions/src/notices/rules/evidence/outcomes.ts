import {joinProse} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {
  ADDRESSED_SELECTION_PATTERN,
  ADVERTISEMENT_SIGNALS,
  CONDITION_PATTERN,
  MIN_SIGNAL_SCORE,
  REJECTION_SIGNALS,
} from '../vocabulary/outcomes';
import {scoreSignals} from '../vocabulary/signals';

const OPENING_LENGTH = 400;

/** A text states its purpose in the opening. Terms and footers follow. */
export function getOpening(sentences: ParsedSentence[]): string {
  return sentences
    .map(({text}) => text)
    .join('\n')
    .slice(0, OPENING_LENGTH);
}

/** A selection notice from a campaign site may carry the same footer as its advertisements. */
export function isAdvertisement(text: string): boolean {
  return (
    scoreSignals(text, ADVERTISEMENT_SIGNALS) >= MIN_SIGNAL_SCORE &&
    !ADDRESSED_SELECTION_PATTERN.test(text)
  );
}

/** Conditions are ignored, because they use the same words: "늦으면 선정이 취소됨". */
export function isRejection(sentences: ParsedSentence[]): boolean {
  const statements = sentences.filter(
    ({prose}) => !CONDITION_PATTERN.test(prose),
  );
  return (
    scoreSignals(getOpening(statements), REJECTION_SIGNALS) >=
      MIN_SIGNAL_SCORE &&
    !ADDRESSED_SELECTION_PATTERN.test(joinProse(sentences))
  );
}
