import type {ParsedSentence} from '../mentions/findMentions';
import {findTerms} from '../textSpans';
import {CLAUSE_BREAK_PATTERN} from '../vocabulary/layout';
import {
  PLATFORM_TERMS,
  REPLACED_PLATFORM_PATTERN,
  UNREQUESTED_PLATFORM_PATTERN,
} from '../vocabulary/platforms';

const CLAUSE_END_PATTERN = new RegExp(
  `(?<=${CLAUSE_BREAK_PATTERN.source})`,
  'i',
);

/** Returns keys of `PLATFORM_TERMS`. */
export function findPlatformNames(text: string): string[] {
  return findTerms(text, PLATFORM_TERMS)
    .filter(term => !REPLACED_PLATFORM_PATTERN.test(text.slice(term.end)))
    .map(term => term.value);
}

/** Returns the distinct platforms on which the notice asks for a post. */
export function readPlatformNames(sentences: ParsedSentence[]): string[] {
  const requests = sentences
    .flatMap(sentence => sentence.prose.split(CLAUSE_END_PATTERN))
    .filter(clause => !UNREQUESTED_PLATFORM_PATTERN.test(clause));
  return [...new Set(findPlatformNames(requests.join('\n')))];
}
