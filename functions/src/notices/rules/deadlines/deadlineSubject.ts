import type {AssignedDate} from '../fields/assignDateRoles';
import {getClause, isLimit} from '../fields/getLabelledRole';
import {namesCampaignType} from '../fields/readKind';
import {getLabelHeading} from '../mentions/findLabels';
import {hasHangul} from '../textSpans';
import {
  POST_NOUN_PATTERN,
  POST_PATTERN,
  POST_TOPIC_PATTERN,
} from '../vocabulary/dates';
import {
  CONNECTIVE_ENDING_PATTERN,
  DEADLINE_PREDICATE_PATTERN,
  DEADLINE_TOPIC_PATTERN,
  NEUTRAL_ENGLISH_WORDS,
  NEUTRAL_KOREAN_WORD_PATTERN,
  OTHER_LIMIT_AFTER_PATTERN,
  OTHER_LIMIT_BEFORE_PATTERN,
  PREAMBLE_PATTERN,
  TOPIC_PARTICLE_PATTERN,
} from '../vocabulary/deadlines';

const MAX_PREDICATE_WORDS = 4;
const MAX_TOPIC_DISTANCE_WORDS = 2;

function listWords(text: string): string[] {
  return text.match(/\p{L}+/gu) ?? [];
}

function omitTitleWords(text: string, title: string): string[] {
  const titleWords = title.split(' ');
  return listWords(text).filter(
    word => !titleWords.some(name => word.startsWith(name)),
  );
}

/** The words before the date, without a tag, a reason and the name of the campaign. */
function listLeadingWords(date: AssignedDate, title: string): string[] {
  return omitTitleWords(date.clauseBefore.replace(PREAMBLE_PATTERN, ''), title);
}

/** The rest of a Korean clause after "5/19까지는". */
function getPredicate({clauseAfter, hasNextInClause}: AssignedDate): string {
  const [predicate] = clauseAfter.replace(/^\S*/, '').split('(');
  return hasNextInClause || !hasHangul(predicate) ? '' : predicate;
}

/** True for "문구 입력 5/6까지" and "지원 마감: 5/6", which have a name and no verb. */
function isField({clauseBefore, after, clauseAfter}: AssignedDate): boolean {
  const [rest] = clauseAfter.replace(/까지|마감/g, '').split('(');
  return clauseBefore !== '' && !hasHangul(rest) && !after.startsWith('까지,');
}

function hasShortPredicate(date: AssignedDate): boolean {
  return getPredicate(date).trim().split(' ').length <= MAX_PREDICATE_WORDS;
}

function isNeutralKoreanWord(word: string): boolean {
  return NEUTRAL_KOREAN_WORD_PATTERN.test(word);
}

/** True for the "설문" of "설문 마감은". */
function qualifiesTopic(word: string): boolean {
  return !isNeutralKoreanWord(word) && !CONNECTIVE_ENDING_PATTERN.test(word);
}

function isKoreanClauseAboutPost(date: AssignedDate, title: string): boolean {
  const words = omitTitleWords(date.clauseBefore, title);
  const topicIndex = words.findIndex(word => DEADLINE_TOPIC_PATTERN.test(word));
  if (topicIndex !== -1) {
    return topicIndex === 0 || !qualifiesTopic(words[topicIndex - 1]);
  }
  const otherWords = listLeadingWords(date, title).filter(
    word => !isNeutralKoreanWord(word),
  );
  const hasOtherTopic = otherWords
    .slice(-MAX_TOPIC_DISTANCE_WORDS)
    .some(word => TOPIC_PARTICLE_PATTERN.test(word));
  if (hasOtherTopic) {
    return false;
  }
  const isNewValue =
    date.isRevision &&
    (/^\S*로/.test(date.clauseAfter) || hasShortPredicate(date));
  if (isNewValue || POST_PATTERN.test(getClause(date))) {
    return true;
  }
  return isField(date)
    ? otherWords.length === 0
    : DEADLINE_PREDICATE_PATTERN.test(getPredicate(date)) ||
        (otherWords.length === 0 && POST_TOPIC_PATTERN.test(date.before));
}

function isEnglishClauseAboutPost(date: AssignedDate, title: string): boolean {
  const statement = date.before.split(/;| and /).at(-1) ?? '';
  return (
    (date.isRevision && !isLimit(date)) ||
    POST_PATTERN.test(`${statement} ${getClause(date)}`) ||
    listLeadingWords(date, title).every(word =>
      NEUTRAL_ENGLISH_WORDS.has(word.toLowerCase()),
    )
  );
}

/**
 * A notice also has limits for replies, forms and sales. A limit is a deadline only when
 * its clause names the post or the campaign, or names nothing else: "5/19까지 부탁드려요".
 */
export function isAboutPost(date: AssignedDate, title: string): boolean {
  if (
    OTHER_LIMIT_AFTER_PATTERN.test(date.clauseAfter) ||
    OTHER_LIMIT_BEFORE_PATTERN.test(date.clauseBefore)
  ) {
    return false;
  }
  const clause = `${getLabelHeading(date)} ${getClause(date)}`;
  if (POST_NOUN_PATTERN.test(clause) || namesCampaignType(clause)) {
    return true;
  }
  return hasHangul(date.sentence.text)
    ? isKoreanClauseAboutPost(date, title)
    : isEnglishClauseAboutPost(date, title);
}

/** True for a sentence that sets the deadline and says nothing else: "20일까지는 꼭 올려주세요". */
export function isDeadlineStatement(date: AssignedDate): boolean {
  if (hasHangul(date.sentence.text)) {
    return (
      !isField(date) &&
      hasHangul(date.clauseAfter) &&
      DEADLINE_PREDICATE_PATTERN.test(getPredicate(date))
    );
  }
  const words = listWords(date.clauseBefore);
  return (
    words.length > 0 &&
    words.every(
      word =>
        NEUTRAL_ENGLISH_WORDS.has(word.toLowerCase()) ||
        POST_PATTERN.test(word),
    )
  );
}
