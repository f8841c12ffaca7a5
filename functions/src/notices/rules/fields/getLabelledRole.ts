import type {DateValue} from '../mentions/findDates';
import {isCasualDay} from '../mentions/findDays';
import type {LabelledMention} from '../mentions/findLabels';
import {findTerms, joinPatterns} from '../textSpans';
import {FEE_LABEL_PATTERN} from '../vocabulary/amounts';
import {DELIVERY_PATTERN, EXPERIENCE_PATTERN} from '../vocabulary/campaigns';
import {
  CHOICE_OF_DAY_PATTERN,
  DATE_LABELS,
  DESCRIPTIVE_CONTENT_AFTER_PATTERN,
  ESTIMATE_PATTERN,
  LIMIT_AFTER_PATTERN,
  LIMIT_BEFORE_PATTERN,
  ON_DAY_AFTER_PATTERN,
  ON_DAY_BEFORE_PATTERN,
  POST_TOPIC_PATTERN,
  REPORTED_SPEECH_PATTERN,
  STAY_PATTERN,
  SUBJECT_GAP_PATTERN,
} from '../vocabulary/dates';
import type {DateLabel} from '../vocabulary/dates';
import {isIncidentalDate} from './isIncidentalDate';

export type DateRole = Exclude<DateLabel, 'content' | 'booking'>;

export type LabelledDate = LabelledMention<DateValue, DateLabel>;

const POSTING_LABEL_PATTERN = joinPatterns(
  DATE_LABELS.content,
  DATE_LABELS.publish,
);

/** Words that lead to the next date belong to that date. */
export function getClause({
  clauseBefore,
  clauseAfter,
  hasNextInClause,
}: LabelledDate): string {
  return hasNextInClause ? clauseBefore : `${clauseBefore} ${clauseAfter}`;
}

/** True for "5/19까지", "~5/19", "by May 19" and the end of a range. */
export function isLimit({before, after, value}: LabelledDate): boolean {
  return (
    value.rangeStart !== null ||
    Boolean(value.parts.isMonthEnd) ||
    LIMIT_BEFORE_PATTERN.test(before) ||
    LIMIT_AFTER_PATTERN.test(after)
  );
}

function getLabelAfter({clauseAfter}: LabelledDate): DateLabel | undefined {
  return findTerms(clauseAfter, DATE_LABELS)[0]?.value;
}

export function isStatedAsDeadline(date: LabelledDate): boolean {
  return (
    isLimit(date) ||
    DATE_LABELS.deadline.test(`${date.sentence.heading} ${getClause(date)}`) ||
    /기간/.test(date.clauseBefore)
  );
}

/** True for "5/19에", "5/19 당일" and "on May 19". */
function isFixedDay({before, after}: LabelledDate): boolean {
  return ON_DAY_BEFORE_PATTERN.test(before) || ON_DAY_AFTER_PATTERN.test(after);
}

function isPublishDay(date: LabelledDate): boolean {
  const {label, value} = date;
  const isOnDay =
    label?.isAdjacent && !isCasualDay(value.parts) && isFixedDay(date);
  return (
    label?.value === 'publish' ||
    DATE_LABELS.publish.test(getClause(date)) ||
    Boolean(isOnDay && !value.parts.time)
  );
}

function getPostingRole(date: LabelledDate): DateRole | null {
  const {label, value, clauseAfter} = date;
  if (
    DATE_LABELS.publish.test(clauseAfter) &&
    /^ ?당일/.test(clauseAfter) &&
    !clauseAfter.includes('까지')
  ) {
    return 'publish';
  }
  if (isStatedAsDeadline(date)) {
    return 'deadline';
  }
  if (
    label?.side === 'before' &&
    !date.hasNextInClause &&
    getLabelAfter(date) === 'visit'
  ) {
    return 'visit';
  }
  if (isPublishDay(date)) {
    return 'publish';
  }
  const isBareDay =
    !value.parts.time &&
    !isCasualDay(value.parts) &&
    !DESCRIPTIVE_CONTENT_AFTER_PATTERN.test(clauseAfter);
  return label?.isAdjacent && (label.side !== 'after' || isBareDay)
    ? 'deadline'
    : null;
}

/** In "리뷰는 방문하고 5/20까지" the visit is a step towards the post, and the date limits the post. */
function limitsPosting(date: LabelledDate): boolean {
  const {label, sentence, start, clauseBefore} = date;
  const labelGap = sentence.text.slice(label?.end, start);
  const isLabelTheSubject =
    label?.side !== 'after' &&
    SUBJECT_GAP_PATTERN.test(labelGap) &&
    !/고 $/.test(clauseBefore);
  const clause = getClause(date).replace(/\S* ?체험단/g, '');
  return (
    isLimit(date) && !isLabelTheSubject && POSTING_LABEL_PATTERN.test(clause)
  );
}

function getVisitRole(date: LabelledDate): DateRole {
  const {parts, rangeStart} = date.value;
  const label = date.label?.value;
  if (!isLimit(date)) {
    return label === 'window' && (!parts.time || isCasualDay(parts))
      ? 'unrelated'
      : 'visit';
  }
  if (label !== 'window' && limitsPosting(date)) {
    return 'deadline';
  }

  // "2시까지 와주세요" is an appointment.
  const isAppointment = rangeStart === null && Boolean(parts.time);
  if (
    label !== 'window' &&
    isAppointment &&
    DATE_LABELS.visit.test(getClause(date))
  ) {
    return 'visit';
  }
  return label === 'booking' ? 'unrelated' : 'window';
}

/** An unrelated word that only shares the clause leaves the role open. */
function getUnrelatedRole(date: LabelledDate): DateRole | null {
  const clause = getClause(date);
  if (FEE_LABEL_PATTERN.test(date.clauseBefore)) {
    return 'payment';
  }
  if (getLabelAfter(date) === 'receipt' && !date.hasNextInClause) {
    return getReceiptRole(date);
  }
  if (!isLimit(date)) {
    return date.value.parts.time &&
      (DATE_LABELS.visit.test(clause + date.after) ||
        EXPERIENCE_PATTERN.test(clause)) &&
      !DELIVERY_PATTERN.test(clause)
      ? 'visit'
      : 'unrelated';
  }
  if (POST_TOPIC_PATTERN.test(date.clauseBefore)) {
    return 'deadline';
  }
  const isPostingClause =
    POSTING_LABEL_PATTERN.test(date.clauseAfter) &&
    !date.hasNextInClause &&
    !REPORTED_SPEECH_PATTERN.test(date.clauseAfter);
  return isPostingClause && !date.label?.isAdjacent ? null : 'unrelated';
}

function getReceiptRole(date: LabelledDate): DateRole {
  // With a time, "도착" and "arrive" are about the reader, unless a parcel is named.
  if (date.value.parts.time && !DELIVERY_PATTERN.test(date.sentence.text)) {
    return 'visit';
  }
  if (limitsPosting(date)) {
    return 'deadline';
  }
  return isLimit(date) || ESTIMATE_PATTERN.test(getClause(date))
    ? 'unrelated'
    : 'receipt';
}

/** True for "5/31까지 행사한다고 적어주세요", where the date is part of what to write. */
function isReportedLimit(date: LabelledDate): boolean {
  const {label, clauseAfter} = date;
  const hasDistantLabel =
    label?.side === 'after' && !label.isAdjacent && label.value !== 'unrelated';
  return (
    hasDistantLabel &&
    isLimit(date) &&
    REPORTED_SPEECH_PATTERN.test(clauseAfter)
  );
}

/** True for "7/27~7/28 1박", and false for "7/1~7/31 중 1박". */
function isStay({value, label, before, clauseAfter}: LabelledDate): boolean {
  const context = before + clauseAfter;
  return (
    value.rangeStart !== null &&
    label?.value !== 'window' &&
    STAY_PATTERN.test(context) &&
    !CHOICE_OF_DAY_PATTERN.test(context)
  );
}

/** Returns `null` when the words around the date do not decide its role. */
export function getLabelledRole(date: LabelledDate): DateRole | null {
  if (isIncidentalDate(date)) {
    return 'unrelated';
  }
  if (isReportedLimit(date)) {
    return null;
  }
  if (isStay(date)) {
    return 'visit';
  }
  switch (date.label?.value) {
    case 'content':
    case 'publish':
      return getPostingRole(date);
    case 'visit':
    case 'booking':
    case 'window':
      return getVisitRole(date);
    case 'receipt':
      return getReceiptRole(date);
    case 'unrelated':
      return getUnrelatedRole(date);
    default:
      return date.label?.value ?? null;
  }
}
