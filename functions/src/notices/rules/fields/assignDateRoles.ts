import type {StatedDate} from '../../noticeExtractor';
import type {DateValue} from '../mentions/findDates';
import {isCalendarDay} from '../mentions/findDays';
import type {DateParts} from '../mentions/findDays';
import {findLabels, quoteWithLabel} from '../mentions/findLabels';
import type {LabelledMention} from '../mentions/findLabels';
import type {ParsedSentence} from '../mentions/findMentions';
import {findTerms, joinPatterns} from '../textSpans';
import {AMOUNT_LABELS} from '../vocabulary/amounts';
import {
  DATE_EXCLUSION_PATTERN,
  DATE_LABELS,
  LIMIT_AFTER_PATTERN,
  LIMIT_BEFORE_PATTERN,
} from '../vocabulary/dates';
import type {DateLabel} from '../vocabulary/dates';

export type DateRole = Exclude<DateLabel, 'content' | 'booking'>;

type LabelledDate = LabelledMention<DateValue, DateLabel>;

export interface AssignedDate extends LabelledDate {
  role: DateRole;
  /** False when the role is inferred from the form of the date alone. */
  isLabelled: boolean;
}

const FEE_LABEL_PATTERN = joinPatterns(
  AMOUNT_LABELS.articleFee,
  AMOUNT_LABELS.sponsorFee,
);
const POSTING_PATTERN = joinPatterns(DATE_LABELS.content, DATE_LABELS.publish);

function getClause({clauseBefore, clauseAfter}: LabelledDate): string {
  return `${clauseBefore} ${clauseAfter}`;
}

/** True for "5/19까지", "~5/19", "by May 19" and the end of a range. */
function isLimit({before, after, value}: LabelledDate): boolean {
  return (
    value.rangeStart !== null ||
    LIMIT_BEFORE_PATTERN.test(before) ||
    LIMIT_AFTER_PATTERN.test(after)
  );
}

/** "오늘" and a bare weekday are common in prose that schedules nothing. */
function isCasualDay(parts: DateParts): boolean {
  return (
    !isCalendarDay(parts) &&
    !('weekOffset' in parts) &&
    (parts.dayOffset ?? 0) <= 0
  );
}

function isExcluded(date: LabelledDate): boolean {
  const {value, label, clauseBefore, clauseAfter} = date;
  const isWeekdayRange = value.rangeStart !== null && isCasualDay(value.parts);
  // A remark in parentheses is about another day: "3/9 ~ 3/21 (월요일 휴무)".
  const ownClause = `${label?.side === 'heading' ? date.sentence.heading : ''} ${clauseBefore.split(')').at(-1)} ${clauseAfter.split(/[(※*]/)[0]}`;
  return isWeekdayRange || DATE_EXCLUSION_PATTERN.test(ownClause);
}

function getPostingRole(date: LabelledDate): DateRole | null {
  const {label, value} = date;
  const clause = getClause(date);
  if (isLimit(date) || DATE_LABELS.deadline.test(clause)) {
    return 'deadline';
  }
  if (label?.value === 'publish' || DATE_LABELS.publish.test(clause)) {
    return DATE_LABELS.deadline.test(date.sentence.heading)
      ? 'deadline'
      : 'publish';
  }
  const isBareDay =
    !value.parts.time &&
    !isCasualDay(value.parts) &&
    !/체험단/.test(date.clauseAfter);
  return label?.isAdjacent && (label.side !== 'after' || isBareDay)
    ? 'deadline'
    : null;
}

function getVisitRole(date: LabelledDate): DateRole {
  if (!isLimit(date)) {
    return date.label?.value === 'window' && !date.value.parts.time
      ? 'unrelated'
      : 'visit';
  }
  if (
    date.label?.side === 'after' &&
    !date.hasNextInClause &&
    POSTING_PATTERN.test(date.clauseAfter)
  ) {
    return 'deadline';
  }
  return date.label?.value === 'booking' ? 'unrelated' : 'window';
}

function getLabelledRole(date: LabelledDate): DateRole | null {
  if (isExcluded(date)) {
    return 'unrelated';
  }
  switch (date.label?.value) {
    case undefined:
      return null;
    case 'content':
    case 'publish':
      return getPostingRole(date);
    case 'visit':
    case 'booking':
    case 'window':
      return getVisitRole(date);
    case 'unrelated':
      return FEE_LABEL_PATTERN.test(date.clauseBefore)
        ? 'payment'
        : 'unrelated';
    default:
      return date.label?.value ?? null;
  }
}

function inferRole(date: LabelledDate, topic: DateRole | null): DateRole {
  const {parts, rangeStart} = date.value;
  if (rangeStart !== null) {
    return 'unrelated';
  }
  if (isLimit(date)) {
    return 'deadline';
  }
  if ((date.isRevision || date.isSuperseded) && !parts.time) {
    return topic ?? 'visit';
  }
  return parts.time || !isCasualDay(parts) ? 'visit' : 'unrelated';
}

function isTopic(
  meaning: DateLabel,
): meaning is 'visit' | 'deadline' | 'publish' {
  return meaning === 'visit' || meaning === 'deadline' || meaning === 'publish';
}

/** An unlabelled correction such as "7/7로 부탁해요" continues the latest topic. */
export function assignDateRoles(sentences: ParsedSentence[]): AssignedDate[] {
  let topic: DateRole | null = null;
  return sentences.flatMap(sentence => {
    if (sentence.dates.length === 0) {
      topic =
        findTerms(sentence.prose, DATE_LABELS)
          .map(term => term.value)
          .findLast(isTopic) ?? topic;
    }
    const dates = findLabels(sentence.dates, DATE_LABELS, [
      'visit',
      'booking',
      'receipt',
      'unrelated',
      'draft',
      'announcement',
    ]);
    return dates.map(date => {
      const labelledRole = getLabelledRole(date);
      const role = labelledRole ?? inferRole(date, topic);
      topic = isTopic(role) ? role : topic;
      return {...date, role, isLabelled: labelledRole !== null};
    });
  });
}

function quoteDate(date: AssignedDate): string {
  const limitLength = LIMIT_AFTER_PATTERN.exec(date.after)?.[0].length ?? 0;
  const label =
    date.role !== 'visit' && date.label?.side === 'before' ? date.label : null;
  return quoteWithLabel({...date, label, end: date.end + limitLength});
}

export function toStatedDate(
  date: AssignedDate,
  parts: DateParts = date.value.parts,
): StatedDate {
  return {
    year: null,
    month: null,
    day: null,
    weekday: null,
    isMonthEnd: false,
    monthOffset: null,
    weekOffset: null,
    dayOffset: null,
    time: null,
    ...parts,
    writtenOn: date.sentence.writtenOn,
    quote: quoteDate(date),
  };
}

export function filterDates(
  dates: AssignedDate[],
  role: DateRole,
): AssignedDate[] {
  return dates.filter(date => date.role === role && !date.isSuperseded);
}

/** Returns the last correction, or else the first calendar date, or else the first date. */
export function selectDate(
  dates: AssignedDate[],
  role: DateRole,
): AssignedDate | null {
  const candidates = filterDates(dates, role);
  return (
    candidates.findLast(date => date.isRevision) ??
    candidates.find(date => isCalendarDay(date.value.parts)) ??
    candidates[0] ??
    null
  );
}

export function readDate(
  dates: AssignedDate[],
  role: DateRole,
): StatedDate | null {
  const date = selectDate(dates, role);
  return date && toStatedDate(date);
}
