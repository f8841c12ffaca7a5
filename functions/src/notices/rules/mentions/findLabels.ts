import {findTerms, hasHangul} from '../textSpans';
import type {Token, Vocabulary} from '../textSpans';
import type {Mention} from './findMentions';

/** The word that says what a value is. Its span is in the value's sentence. */
export interface Label<Meaning> extends Token<Meaning> {
  side: 'before' | 'after' | 'heading';
  isAdjacent: boolean;
}

export interface LabelledMention<Value, Meaning> extends Mention<Value> {
  label: Label<Meaning> | null;
}

// What may stand between a label and its value: "발행일은 ", " 1건: ~", " is on ".
const LEADING_GAP_PATTERN =
  /^(?:[^가-힣a-z\d]|\d{1,2} ?[건편회개]|일[자시정]?|날짜?|기간|예정|희망|[은는]요|[은는이가도을를]|에는?|총|각|딱|꼭|늦어도|기존|내년|건당|으?로|\b(?:is|of|on|by|for|the|date|period|to|from|when)\b){0,12}$/i;
const TRAILING_GAP_PATTERN =
  /^(?:[^가-힣a-z\d]|까지|당일|으?로|[에은는만의]|\b(?:for|as|an?|in)\b){0,6}$/i;
const MAX_QUOTE_LENGTH = 40;

function shiftToken<Value>(
  {start, end, value}: Token<Value>,
  offset: number,
): Token<Value> {
  return {start: start + offset, end: end + offset, value};
}

function findLabelBefore<Meaning extends string>(
  mention: Mention<unknown>,
  context: string,
  vocabulary: Vocabulary<Meaning>,
): Label<Meaning> | null {
  const term = findTerms(context, vocabulary).at(-1);
  const contextStart = mention.start - context.length;
  return term
    ? {
        ...shiftToken(term, contextStart),
        side: 'before',
        isAdjacent: LEADING_GAP_PATTERN.test(context.slice(term.end)),
      }
    : null;
}

function findLabelAfter<Meaning extends string>(
  {clauseAfter, end}: Mention<unknown>,
  vocabulary: Vocabulary<Meaning>,
): Label<Meaning> | null {
  const [term] = findTerms(clauseAfter, vocabulary);
  return term
    ? {
        ...shiftToken(term, end),
        side: 'after',
        isAdjacent: TRAILING_GAP_PATTERN.test(clauseAfter.slice(0, term.start)),
      }
    : null;
}

function findHeadingLabel<Meaning extends string>(
  {sentence, before, start, end}: Mention<unknown>,
  vocabulary: Vocabulary<Meaning>,
): Label<Meaning> | null {
  const term = findTerms(sentence.heading, vocabulary).at(-1);
  const isAdjacent =
    before.length === start && LEADING_GAP_PATTERN.test(before);
  return term &&
    LEADING_GAP_PATTERN.test(
      sentence.heading.slice(term.end).replace(/내역|서비스.*/, ''),
    )
    ? {value: term.value, start, end, side: 'heading', isAdjacent}
    : null;
}

/**
 * Gives each mention its nearest label. A word between two values belongs to the
 * second, unless its meaning is in `trailingMeanings`: "12/30 방문 블로그 1/5".
 */
export function findLabels<Value, Meaning extends string>(
  mentions: Mention<Value>[],
  vocabulary: Vocabulary<Meaning>,
  trailingMeanings: NoInfer<Meaning>[],
): LabelledMention<Value, Meaning>[] {
  const labelledMentions: LabelledMention<Value, Meaning>[] = [];
  for (const mention of mentions) {
    const previous = labelledMentions.at(-1);
    const usedLabel =
      previous?.sentence === mention.sentence ? previous.label : null;
    const leading = findLabelBefore(mention, mention.clauseBefore, vocabulary);
    const trailing = findLabelAfter(mention, vocabulary);
    const before = leading?.start === usedLabel?.start ? null : leading;
    const after =
      trailing &&
      (!mention.hasNextInClause || trailingMeanings.includes(trailing.value))
        ? trailing
        : null;
    // The verb follows its date in Korean and precedes it in English.
    const prefersAfter =
      !before?.isAdjacent && (after?.isAdjacent || hasHangul(mention.after));
    const label =
      (prefersAfter ? (after ?? before) : (before ?? after)) ??
      findHeadingLabel(mention, vocabulary);
    labelledMentions.push({...mention, label});
  }
  return labelledMentions;
}

/** Returns the value with its label when that is short, and otherwise the value alone. */
export function quoteWithLabel({
  sentence,
  label,
  start,
  end,
}: LabelledMention<unknown, unknown>): string {
  const quote = sentence.text.slice(
    Math.min(start, label?.start ?? start),
    Math.max(end, label?.end ?? end),
  );
  return label?.isAdjacent && quote.length <= MAX_QUOTE_LENGTH
    ? quote
    : sentence.text.slice(start, end);
}

/** Returns the sentence's heading when it holds the label, and an empty string otherwise. */
export function getLabelHeading({
  label,
  sentence,
}: LabelledMention<unknown, unknown>): string {
  return label?.side === 'heading' ? sentence.heading : '';
}
