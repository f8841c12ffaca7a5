import type {LocalTime} from '../../../../../lib/Domain/dates';
import type {StatedDate} from '../../noticeExtractor';
import {isCasualDay} from '../mentions/findDays';
import type {DateParts} from '../mentions/findDays';
import type {Mention, ParsedSentence} from '../mentions/findMentions';
import {
  ARRIVAL_REQUEST_AFTER_PATTERN,
  ASIDE_AFTER_PATTERN,
  CHOICE_OF_SLOT_PATTERN,
  NEUTRAL_DATE_LABEL_PATTERN,
  NON_VISIT_TIME_PATTERN,
} from '../vocabulary/dates';
import {
  filterDates,
  hasTime,
  selectDate,
  toStatedDate,
} from './assignDateRoles';
import type {AssignedDate} from './assignDateRoles';

const MAX_NOTE_SUFFIX_LENGTH = 18;
const MAX_TIME_DISTANCE_SENTENCES = 3;

/** Zero for a date that has neither a visit label nor a time. */
function scoreVisit(date: AssignedDate): number {
  const {isRevision, isLabelled, before, value} = date;
  const isTimed = hasTime(date);
  const isPastVisit =
    isLabelled &&
    ((value.parts.dayOffset ?? 0) < 0 || date.after.includes('주셔서'));
  if (isCasualDay(value.parts) && !isTimed && !isRevision && !isPastVisit) {
    return 0;
  }
  const hasLabel = isLabelled || NEUTRAL_DATE_LABEL_PATTERN.test(before);
  return isRevision ? 4 : Number(hasLabel) + 2 * Number(isTimed);
}

/**
 * A page with a period leaves the day to the reader. Its other dates are opening hours
 * and events, unless they are as terse as a note or mention a booking.
 */
function isBookingNote({
  value,
  label,
  clauseAfter,
  isLabelled,
}: AssignedDate): boolean {
  if (label?.value === 'booking' && value.parts.time) {
    return true;
  }
  const hasOtherSubject = !isLabelled && /[가-힣][이가을를] /.test(clauseAfter);
  return (
    !isCasualDay(value.parts) &&
    !hasOtherSubject &&
    clauseAfter.length <= MAX_NOTE_SUFFIX_LENGTH
  );
}

/** Compares month and day only: a date up to five months later counts as later. */
function isLaterDay(date: DateParts, other: DateParts): boolean {
  if (!date.month || !date.day || !other.month || !other.day) {
    return false;
  }
  const monthCount = (date.month - other.month + 12) % 12;
  return monthCount === 0 ? date.day > other.day : monthCount <= 5;
}

/** A visit after the deadline would clear the deadline, so it needs clear evidence. */
function isDoubtfulLateVisit(
  visit: AssignedDate,
  deadline: AssignedDate | null,
): boolean {
  const {isRevision, label, value} = visit;
  const isClear =
    isRevision ||
    (label?.value === 'visit' && (label.isAdjacent || hasTime(visit)));
  return (
    !isClear &&
    deadline !== null &&
    (deadline.isLabelled || !hasTime(visit)) &&
    isLaterDay(value.parts, deadline.value.parts)
  );
}

/** True for each date in "5/8 2시, 5/10 5시 중 언제가 편하세요?". */
function isOneOfSeveralOptions(
  date: AssignedDate,
  neighbors: (AssignedDate | undefined)[],
): boolean {
  return (
    !date.isRevision &&
    CHOICE_OF_SLOT_PATTERN.test(date.sentence.text) &&
    neighbors.some(other => other?.sentence === date.sentence)
  );
}

/** Of equally likely dates the last wins, because a conversation ends on the agreed one. */
export function selectVisit(
  dates: AssignedDate[],
  {acceptsBareDate}: {acceptsBareDate: boolean},
): AssignedDate | null {
  const hasPeriod = dates.some(
    ({role, value}) =>
      role === 'window' || (role === 'deadline' && value.rangeStart),
  );
  const deadline = selectDate(dates, 'deadline');
  const candidates = filterDates(dates, 'visit').filter(
    (date, index, visits) =>
      !isOneOfSeveralOptions(date, [visits[index - 1], visits[index + 1]]) &&
      (acceptsBareDate || scoreVisit(date) > 0) &&
      !ASIDE_AFTER_PATTERN.test(date.after) &&
      !isDoubtfulLateVisit(date, deadline) &&
      (!hasPeriod || isBookingNote(date)),
  );
  const lastChatProposal = candidates.findLast(
    date =>
      date.sentence.speaker !== null &&
      (date.value.parts.time || date.isRevision),
  );
  return (
    lastChatProposal ??
    candidates
      .sort((left, right) => scoreVisit(left) - scoreVisit(right))
      .at(-1) ??
    null
  );
}

export function isVisitTime({
  isSuperseded,
  clauseBefore,
  clauseAfter,
  sentence,
}: Mention<LocalTime>): boolean {
  return (
    !isSuperseded &&
    !NON_VISIT_TIME_PATTERN.test(
      `${sentence.heading} ${clauseBefore} ${clauseAfter.slice(0, 8)}`,
    )
  );
}

function getFirstDay({value}: AssignedDate): DateParts {
  return value.rangeStart ?? value.parts;
}

function findVisitTime(
  visit: AssignedDate,
  dates: AssignedDate[],
  sentences: ParsedSentence[],
): LocalTime | null {
  const laterTimes = sentences
    .flatMap(sentence => sentence.times)
    .filter(
      time => time.sentenceIndex >= visit.sentenceIndex && isVisitTime(time),
    );
  const correctedTime = laterTimes.findLast(
    time => time.isRevision || ARRIVAL_REQUEST_AFTER_PATTERN.test(time.after),
  );
  const nearbyTime = laterTimes.find(
    time =>
      time.sentenceIndex - visit.sentenceIndex <= MAX_TIME_DISTANCE_SENTENCES,
  );
  // A visit that moves to another day keeps its time unless a new one is given.
  const earlierVisit = visit.isRevision
    ? dates.findLast(date => date.role === 'visit' && date.value.parts.time)
    : null;
  return (
    correctedTime?.value ??
    getFirstDay(visit).time ??
    nearbyTime?.value ??
    earlierVisit?.value.parts.time ??
    null
  );
}

export function readVisit(
  visit: AssignedDate,
  dates: AssignedDate[],
  sentences: ParsedSentence[],
): StatedDate {
  return {
    ...toStatedDate(visit, getFirstDay(visit)),
    time: findVisitTime(visit, dates, sentences),
  };
}
