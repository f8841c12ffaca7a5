import {findNames} from '../fields/findNames';
import {namesCampaignType} from '../fields/readKind';
import {joinProse} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {findTerms, maskSpans} from '../textSpans';
import {AMOUNT_LABELS} from '../vocabulary/amounts';
import {PROSE_ENDING_PATTERN} from '../vocabulary/layout';
import {CAMPAIGN_COUNT_PATTERN, COUNT_WORDS} from '../vocabulary/lists';
import {PLATFORM_TERMS} from '../vocabulary/platforms';

export function hasName({prose}: ParsedSentence): boolean {
  return findNames(prose).length > 0;
}

export function mentionsName({text}: ParsedSentence, name: string): boolean {
  return text.includes(name.split(' ')[0]);
}

export function hasCampaignType({prose}: ParsedSentence): boolean {
  return namesCampaignType(prose);
}

/** True for a full sentence, and false for a heading, a field or a terse note. */
export function isProse({text}: ParsedSentence): boolean {
  return PROSE_ENDING_PATTERN.test(text);
}

/** True for "아삭촌 총각김치 2/25까지": a name and a date, with at most a fee and a remark in parentheses. */
export function isTerseRow({prose, dates}: ParsedSentence): boolean {
  const row = prose
    .replace(/\([^()]*\)|까지|발행|마감/g, '')
    .replace(AMOUNT_LABELS.articleFee, '');
  const names = findNames(row);
  return (
    dates.length > 0 &&
    names.length === 1 &&
    /^\P{L}*$/u.test(maskSpans(row, names))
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

/** True for "오전 11시 고운깃 한복", whose day is stated above the list. */
export function isTimeSlot(sentence: ParsedSentence): boolean {
  const {times, dates} = sentence;
  return (
    dates.length === 0 &&
    times.length === 1 &&
    /^(?:같은 날 )?$/.test(times[0].before) &&
    hasName(sentence)
  );
}

/** True when the name describes a post: "인스타 개봉 사진", "레시피 소개하는 블로그는", or "레시피 블로그" inside a line. */
export function hasPlatformSubject({prose, opens}: ParsedSentence): boolean {
  const [name] = findNames(prose);
  const [platform] = findTerms(prose, PLATFORM_TERMS);
  if (!name || !platform) {
    return false;
  }
  const describesPost =
    opens === null &&
    !/[은는]$/.test(name.value) &&
    platform.start === name.end + 1;
  const isModifiedTopic =
    /[는한신] $/.test(prose.slice(name.end, platform.start)) &&
    /^[은는] /.test(prose.slice(platform.end));
  return platform.start <= name.start || describesPost || isModifiedTopic;
}
