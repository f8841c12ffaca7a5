import type {AssignedDate} from '../fields/assignDateRoles';
import {getClause} from '../fields/getLabelledRole';
import {findPlatformNames} from '../fields/readPlatforms';
import {isCasualDay} from '../mentions/findDays';
import type {Mention, ParsedSentence} from '../mentions/findMentions';
import {
  ACCEPTANCE_PATTERN,
  DENIAL_PATTERN,
  OTHER_TASK_PATTERN,
  QUESTION_PATTERN,
  REFUSAL_PATTERN,
  RETRACTION_PATTERN,
} from '../vocabulary/deadlines';
import {isDeadlineStatement} from './deadlineSubject';

/** Maps `ParsedSentence.index` to the sentence's text. */
type SentenceTexts = Map<number, string>;

const ANSWER_DISTANCES = [1, 2, 3, 4];

function hasAnswer(
  pattern: RegExp,
  {sentenceIndex}: AssignedDate,
  texts: SentenceTexts,
): boolean {
  return ANSWER_DISTANCES.some(distance =>
    pattern.test(texts.get(sentenceIndex + distance) ?? ''),
  );
}

function namesOtherPlatform(date: AssignedDate, first: AssignedDate): boolean {
  const firstNames = findPlatformNames(getClause(first));
  return findPlatformNames(getClause(date)).some(
    name => !firstNames.includes(name),
  );
}

/** A date in a question replaces an earlier one only when the answer accepts it. */
function applyAnswers(
  dates: AssignedDate[],
  texts: SentenceTexts,
): AssignedDate[] {
  return dates.flatMap((date, index) => {
    if (!QUESTION_PATTERN.test(date.sentence.text)) {
      return date;
    }
    if (index === 0) {
      return hasAnswer(DENIAL_PATTERN, date, texts) ? [] : date;
    }
    if (hasAnswer(REFUSAL_PATTERN, date, texts)) {
      return [];
    }
    if (hasAnswer(ACCEPTANCE_PATTERN, date, texts)) {
      return {...date, isRevision: true};
    }
    // One question can ask for a post on each platform.
    return namesOtherPlatform(date, dates[0]) ? date : [];
  });
}

/** True for the date in "주소가 필요해요. 5/6까지 부탁드려요". */
function followsOtherTask(date: AssignedDate, texts: SentenceTexts): boolean {
  const previousText = texts.get(date.sentenceIndex - 1) ?? '';
  return (
    !date.isLabelled &&
    !date.isRevision &&
    OTHER_TASK_PATTERN.test(previousText) &&
    !/\d/.test(previousText)
  );
}

/**
 * Drops the `deadlines` that a nearby sentence refuses or assigns to another task, and marks revisions.
 * Of two plain statements the later one holds, as after a typo or a missed deadline.
 */
export function applySentenceContext(
  deadlines: AssignedDate[],
  sentences: ParsedSentence[],
): AssignedDate[] {
  const texts = new Map(sentences.map(({index, text}) => [index, text]));
  const ownDeadlines = deadlines.filter(date => !followsOtherTask(date, texts));
  return applyAnswers(ownDeadlines, texts).map((date, index) => {
    const isRestatement =
      index > 0 && !isCasualDay(date.value.parts) && isDeadlineStatement(date);
    return isRestatement ? {...date, isRevision: true} : date;
  });
}

/** True when a correction follows `deadline` and no later value can be what it corrects. */
export function isRetracted(
  deadline: Mention<unknown>,
  sentences: ParsedSentence[],
): boolean {
  const laterSentences = sentences.filter(
    ({index}) => index > deadline.sentenceIndex,
  );
  const hasLaterValue = laterSentences.some(
    ({amounts, times, dates}) =>
      amounts.length + times.length > 0 || dates.some(date => date.isRevision),
  );
  const laterTexts = [deadline.after, ...laterSentences.map(({text}) => text)];
  return (
    !deadline.isRevision &&
    !hasLaterValue &&
    laterTexts.some(text => RETRACTION_PATTERN.test(text))
  );
}
