import {UNSTATED_DATE_PARTS} from '../../noticeExtractor';
import type {StatedDate} from '../../noticeExtractor';
import {isCalendarDay, isCasualDay} from '../mentions/findDays';
import type {DateParts} from '../mentions/findDays';
import {findLabels, quoteWithLabel} from '../mentions/findLabels';
import type {ParsedSentence} from '../mentions/findMentions';
import {findTimes} from '../mentions/findTimes';
import {findTerms, hasHangul} from '../textSpans';
import {FEE_LABEL_PATTERN} from '../vocabulary/amounts';
import {CAMPAIGN_TYPE_PATTERN} from '../vocabulary/campaigns';
import {
  DATE_LABELS,
  LIMIT_AFTER_PATTERN,
  MIDNIGHT_AFTER_PATTERN,
  NEW_SUBJECT_PATTERN,
  ON_DAY_AFTER_PATTERN,
  ON_DAY_BEFORE_PATTERN,
} from '../vocabulary/dates';
import type {DateLabel} from '../vocabulary/dates';
import {getLabelledRole, isLimit} from './getLabelledRole';
import type {DateRole, LabelledDate} from './getLabelledRole';

export interface AssignedDate extends LabelledDate {
  role: DateRole;
  /** False when the role is inferred from the form of the date alone. */
  isLabelled: boolean;
}

const TRAILING_LABELS: DateLabel[] = [
  'visit',
  'booking',
  'receipt',
  'unrelated',
  'draft',
  'announcement',
];

/** True when a time is part of the date or follows it in the sentence. */
export function hasTime({value, after}: LabelledDate): boolean {
  return Boolean(value.parts.time) || findTimes(after).length > 0;
}

/** Returns the last label before the date, unless another statement starts between them. */
function findDistantLabel({before}: LabelledDate): DateLabel | null {
  const label = findTerms(before, DATE_LABELS).at(-1);
  if (!label || CAMPAIGN_TYPE_PATTERN.test(before)) {
    return null;
  }
  return NEW_SUBJECT_PATTERN.test(before.slice(label.end)) ? null : label.value;
}

function inferRole(date: LabelledDate, topic: DateRole | null): DateRole {
  const {parts, rangeStart} = date.value;
  if (rangeStart !== null) {
    return 'unrelated';
  }
  if (isLimit(date)) {
    return 'deadline';
  }
  const distantLabel = findDistantLabel(date);
  if (
    distantLabel === 'deadline' &&
    !hasHangul(date.before) &&
    !hasTime(date)
  ) {
    return 'deadline';
  }
  if ((date.isRevision || date.isSuperseded) && !hasTime(date)) {
    return date.label?.value === 'content' && topic !== 'publish'
      ? 'deadline'
      : (topic ?? 'visit');
  }
  if (parts.time) {
    return 'visit';
  }
  if (isCasualDay(parts) && !('weekday' in parts)) {
    return hasTime(date) ? 'visit' : 'unrelated';
  }
  if (distantLabel === 'content' && !ON_DAY_AFTER_PATTERN.test(date.after)) {
    return ON_DAY_BEFORE_PATTERN.test(date.before) ? 'publish' : 'deadline';
  }
  if (FEE_LABEL_PATTERN.test(date.before) && date.after.startsWith('에 ')) {
    return 'payment';
  }
  return MIDNIGHT_AFTER_PATTERN.test(date.after) ? 'deadline' : 'visit';
}

/** True for a date with no label and no time, which is a visit only for lack of another role. */
export function isBareDate(date: AssignedDate): boolean {
  return date.role === 'visit' && !date.isLabelled && !hasTime(date);
}

function isTopic(
  meaning: DateLabel,
): meaning is 'visit' | 'deadline' | 'publish' {
  return meaning === 'visit' || meaning === 'deadline' || meaning === 'publish';
}

function assignRole(
  date: LabelledDate,
  previous: AssignedDate | undefined,
  topic: DateRole | null,
): AssignedDate {
  const replacesPrevious =
    previous?.isSuperseded &&
    previous.isLabelled &&
    previous.label?.side !== 'after' &&
    previous.sentence === date.sentence;
  const labelledRole =
    replacesPrevious && date.label?.side !== 'before'
      ? previous.role
      : getLabelledRole(date);
  return {
    ...date,
    role: labelledRole ?? inferRole(date, topic),
    isLabelled: labelledRole !== null,
  };
}

/** An unlabelled correction such as "7/7로 부탁해요" continues the latest topic. */
export function assignDateRoles(sentences: ParsedSentence[]): AssignedDate[] {
  const assignedDates: AssignedDate[] = [];
  let topic: DateRole | null = null;
  for (const {dates, prose} of sentences) {
    if (dates.length === 0) {
      topic =
        findTerms(prose, DATE_LABELS)
          .map(term => term.value)
          .findLast(isTopic) ?? topic;
    }
    for (const date of findLabels(dates, DATE_LABELS, TRAILING_LABELS)) {
      const assignedDate = assignRole(date, assignedDates.at(-1), topic);
      assignedDates.push(assignedDate);
      const {role} = assignedDate;
      topic = isTopic(role) && !isBareDate(assignedDate) ? role : topic;
    }
  }
  return assignedDates;
}

export function isLabelledPostingDate({
  role,
  isLabelled,
}: AssignedDate): boolean {
  return isLabelled && (role === 'publish' || role === 'deadline');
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
    ...UNSTATED_DATE_PARTS,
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
