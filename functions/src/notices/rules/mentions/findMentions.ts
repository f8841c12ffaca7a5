import type {LocalTime} from '../../../../../lib/Domain/dates';
import type {Sentence} from '../layout/splitSentences';
import {findTerms, maskSpans} from '../textSpans';
import type {Token} from '../textSpans';
import {
  AGREEMENT_AFTER_PATTERN,
  REPLACEMENT_GAP_PATTERN,
  REVISION_PATTERN,
  SUPERSEDED_AFTER_PATTERN,
  SUPERSEDED_BEFORE_PATTERN,
} from '../vocabulary/dates';
import {CLAUSE_BREAK_PATTERN, NON_PROSE_PATTERN} from '../vocabulary/layout';
import {findAmounts} from './findAmounts';
import {findDatesAndTimes} from './findDates';
import type {DateValue} from './findDates';
import {findOffsets} from './findOffsets';

/** A value with the text around it. */
export interface Mention<Value> extends Token<Value> {
  sentence: Sentence;
  sentenceIndex: number;
  /** The text back to the previous value of the same type. */
  before: string;
  /** The text up to the next value of the same type. */
  after: string;
  clauseBefore: string;
  clauseAfter: string;
  /** True when another value of the same type follows in the clause. */
  hasNextInClause: boolean;
  /** True for the old value in "7/24 → 7/31". */
  isSuperseded: boolean;
  /** True when the value replaces one that was stated earlier. */
  isRevision: boolean;
}

export interface ParsedSentence extends Sentence {
  /** The position in the whole text. */
  index: number;
  /** `text` with links, phone numbers and every mention masked. */
  prose: string;
  amounts: Mention<number>[];
  offsets: Mention<number>[];
  dates: Mention<DateValue>[];
  times: Mention<LocalTime>[];
}

// A bounded context keeps the extraction linear in the length of the text.
const MAX_CONTEXT_LENGTH = 80;

function addContext<Value>(
  tokens: Token<Value>[],
  text: string,
  sentence: Sentence,
  sentenceIndex: number,
): Mention<Value>[] {
  let followsSuperseded = false;
  return tokens.map((token, index) => {
    const nextStart = tokens[index + 1]?.start ?? Infinity;
    const before = text.slice(
      Math.max(tokens[index - 1]?.end ?? 0, token.start - MAX_CONTEXT_LENGTH),
      token.start,
    );
    const after = text.slice(
      token.end,
      Math.min(nextStart, token.end + MAX_CONTEXT_LENGTH),
    );
    const [clauseAfter] = after.split(CLAUSE_BREAK_PATTERN);
    const clauseBefore = before.split(CLAUSE_BREAK_PATTERN).at(-1) ?? '';
    const hasNextInClause = token.end + clauseAfter.length === nextStart;
    const isRevision =
      followsSuperseded ||
      sentence.isRevision ||
      (AGREEMENT_AFTER_PATTERN.test(after) && !/\bany/i.test(before)) ||
      REVISION_PATTERN.test(`${before} ${clauseAfter}`);
    const isSuperseded =
      SUPERSEDED_BEFORE_PATTERN.test(before) ||
      SUPERSEDED_AFTER_PATTERN.test(after) ||
      (hasNextInClause && REPLACEMENT_GAP_PATTERN.test(after));
    followsSuperseded = isSuperseded;
    return {
      ...token,
      sentence,
      sentenceIndex,
      before,
      after,
      clauseBefore,
      clauseAfter,
      hasNextInClause,
      isSuperseded,
      isRevision,
    };
  });
}

/** Each step masks what it finds, so "1.5만" and "7일 이내" are not read as dates too. */
export function findMentions(
  sentence: Sentence,
  sentenceIndex: number,
): ParsedSentence {
  const text = maskSpans(
    sentence.text,
    findTerms(sentence.text, {nonProse: NON_PROSE_PATTERN}),
  );
  const amounts = findAmounts(text);
  const textWithoutAmounts = maskSpans(text, amounts);
  const offsets = findOffsets(textWithoutAmounts);
  const textWithoutOffsets = maskSpans(textWithoutAmounts, offsets);
  const {dates, times} = findDatesAndTimes(textWithoutOffsets);
  return {
    ...sentence,
    index: sentenceIndex,
    prose: maskSpans(maskSpans(textWithoutOffsets, dates), times),
    amounts: addContext(amounts, text, sentence, sentenceIndex),
    offsets: addContext(offsets, text, sentence, sentenceIndex),
    dates: addContext(dates, text, sentence, sentenceIndex),
    times: addContext(times, text, sentence, sentenceIndex),
  };
}

export function hasSchedule({dates, offsets}: ParsedSentence): boolean {
  return dates.length + offsets.length > 0;
}

export function joinProse(sentences: ParsedSentence[]): string {
  return sentences.map(sentence => sentence.prose).join('\n');
}
