import type {ParsedSentence} from '../mentions/findMentions';
import {hasHangul, mergeAdjacentTokens} from '../textSpans';
import type {Token} from '../textSpans';
import {NON_BUSINESS_SPEAKER_PATTERN} from '../vocabulary/layout';
import {
  BUSINESS_TYPE_PATTERN,
  CATEGORY_ONLY_PATTERN,
  NAME_CONTEXTS,
} from '../vocabulary/names';
import {sumScores} from '../vocabulary/signals';
import {findNames} from './findNames';

interface TitleCandidate {
  name: string;
  score: number;
}

const MAX_TITLE_LENGTH = 40;
const MIN_INTRODUCED_SCORE = 6;
const CONTEXT_LENGTH = 30;
const POSITION_PENALTY = 0.25;
const COMMON_NOUN_WEIGHT = 0.25;
const SCORES = {
  brandTag: 8,
  subject: 5,
  speaker: 5,
  businessType: 3,
  firstSentence: 2,
  repeated: 2,
  severalWords: 1,
  wholeLine: 1,
};

function scoreName(
  name: Token<string>,
  sentence: ParsedSentence,
  sentenceIndex: number,
): number {
  const {prose, heading, isSubject} = sentence;
  const before = prose.slice(
    Math.max(0, name.start - CONTEXT_LENGTH),
    name.start,
  );
  const after = prose.slice(name.end, name.end + CONTEXT_LENGTH);
  const contextScores = NAME_CONTEXTS.filter(
    context =>
      [before, `${heading}:${before}`].some(
        text => context.before?.test(text) ?? true,
      ) &&
      (context.after?.test(after) ?? true),
  ).map(context => context.score);
  return sumScores([
    ...contextScores,
    isSubject ? SCORES.subject : 0,
    BUSINESS_TYPE_PATTERN.test(name.value) ? SCORES.businessType : 0,
    Math.max(0, SCORES.firstSentence - sentenceIndex * POSITION_PENALTY),
    name.value.includes(' ') ? SCORES.severalWords : 0,
    before === '' && after === '' ? SCORES.wholeLine : 0,
  ]);
}

/** Any English word is capitalised at the start of a sentence. */
function isSentenceCase(
  {start, end, value}: Token<string>,
  prose: string,
): boolean {
  return (
    start === 0 &&
    !hasHangul(value) &&
    !value.includes(' ') &&
    /^,? (?!is (?:shipping|sending|hosting))[a-z]/.test(prose.slice(end))
  );
}

function listSentenceCandidates(
  sentence: ParsedSentence,
  index: number,
): TitleCandidate[] {
  const {prose} = sentence;
  // "[도토리숲] 핸드크림" is one name: a brand and its product.
  const names = mergeAdjacentTokens(
    prose,
    findNames(prose),
    (brand, gap, product) =>
      /^\] ?$/.test(gap) && !sentence.isSubject ? `${brand} ${product}` : null,
  );
  return names.map(name => {
    const isTagged = prose
      .slice(name.start, name.end + Number(sentence.isSubject))
      .includes(']');
    const score =
      scoreName(name, sentence, index) + (isTagged ? SCORES.brandTag : 0);
    const isCommonNoun =
      name.value.length === 1 ||
      isSentenceCase(name, prose) ||
      CATEGORY_ONLY_PATTERN.test(name.value);
    return {
      name: name.value,
      score: isCommonNoun ? score * COMMON_NOUN_WEIGHT : score,
    };
  });
}

function listSpeakerCandidates(sentences: ParsedSentence[]): TitleCandidate[] {
  const speakers = new Set(
    sentences.flatMap(sentence => sentence.speaker ?? []),
  );
  return [...speakers]
    .filter(speaker => !NON_BUSINESS_SPEAKER_PATTERN.test(speaker))
    .flatMap(findNames)
    .map(({value}) => ({name: value, score: SCORES.speaker}));
}

function getFirstWord({name}: TitleCandidate): string {
  return name.split(' ')[0];
}

function truncateAtWord(name: string): string {
  return name.length <= MAX_TITLE_LENGTH
    ? name
    : name.slice(0, MAX_TITLE_LENGTH).replace(/ \S*$/, '');
}

/** Returns the name with the most evidence of being the business or the product. */
export function readTitle(sentences: ParsedSentence[]): TitleCandidate | null {
  const candidates = [
    ...sentences.flatMap(listSentenceCandidates),
    ...listSpeakerCandidates(sentences),
  ];
  const wordCounts = new Map<string, number>();
  for (const word of candidates.map(getFirstWord)) {
    wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
  }

  let best: TitleCandidate | null = null;
  for (const candidate of candidates) {
    const isRepeated = wordCounts.get(getFirstWord(candidate)) !== 1;
    const score = candidate.score + (isRepeated ? SCORES.repeated : 0);
    if (score > (best?.score ?? 0)) {
      best = {name: truncateAtWord(candidate.name), score};
    }
  }
  return best;
}

/** True when the text introduces a business or a product, and does not merely contain a noun. */
export function hasIntroducedName(sentences: ParsedSentence[]): boolean {
  return (readTitle(sentences)?.score ?? 0) >= MIN_INTRODUCED_SCORE;
}
