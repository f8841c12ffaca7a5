import {findNames} from '../fields/findNames';
import {joinProse} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {maskSpans} from '../textSpans';
import {CAMPAIGN_TYPE_PATTERN} from '../vocabulary/campaigns';
import {PROSE_ENDING_PATTERN} from '../vocabulary/layout';
import {CAMPAIGN_COUNT_PATTERN, COUNT_WORDS} from '../vocabulary/lists';

export function hasName({prose}: ParsedSentence): boolean {
  return findNames(prose).length > 0;
}

export function mentionsName({text}: ParsedSentence, name: string): boolean {
  return text.includes(name.split(' ')[0]);
}

/** The name of a fee does not count: "협찬비". */
export function hasCampaignType({prose}: ParsedSentence): boolean {
  return CAMPAIGN_TYPE_PATTERN.test(prose.replace(/협찬비|광고비/g, ''));
}

/** True for a full sentence, and false for a heading, a field or a terse note. */
export function isProse({text}: ParsedSentence): boolean {
  return PROSE_ENDING_PATTERN.test(text);
}

/** True for "아삭촌 총각김치 2/25까지": a name, a date and nothing else. */
export function isTerseRow({prose}: ParsedSentence): boolean {
  const names = findNames(prose);
  return (
    names.length === 1 &&
    /^\P{L}*(?:까지\P{L}*)?$/u.test(maskSpans(prose, names))
  );
}

/** Returns 3 for "세 곳에 선정되셨어요". */
export function readAnnouncedCount(sentences: ParsedSentence[]): number | null {
  const word = CAMPAIGN_COUNT_PATTERN.exec(joinProse(sentences))?.[0];
  return word ? (COUNT_WORDS[word.toLowerCase()] ?? Number(word)) : null;
}

export function announcesCount(sentences: ParsedSentence[]): boolean {
  return readAnnouncedCount(sentences) !== null;
}
