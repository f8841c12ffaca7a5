import {isCalendarDay, isCasualDay} from '../mentions/findDays';
import {getLabelHeading} from '../mentions/findLabels';
import {
  DATE_EXCLUSION_PATTERN,
  MODIFIER_AFTER_PATTERN,
  QUOTED_COPY_BEFORE_PATTERN,
  UNANCHORED_WEEK_PATTERN,
} from '../vocabulary/dates';
import type {LabelledDate} from './getLabelledRole';

/** True for "월~금", "둘째 주 금요일", the "어제" of a passing remark and a date in quoted copy. */
function namesNoScheduledDay({
  value,
  label,
  clauseBefore,
  after,
}: LabelledDate): boolean {
  const {parts, rangeStart} = value;
  const isWeekdayRange = rangeStart !== null && isCasualDay(parts);
  const isUnanchored =
    (!isCalendarDay(parts) && UNANCHORED_WEEK_PATTERN.test(clauseBefore)) ||
    /매[월달] $/.test(clauseBefore);
  const isPastRemark =
    (parts.dayOffset ?? 0) < 0 &&
    label?.value !== 'receipt' &&
    label?.value !== 'visit';
  const isQuotedCopy = QUOTED_COPY_BEFORE_PATTERN.test(clauseBefore);
  return (
    MODIFIER_AFTER_PATTERN.test(after) ||
    isWeekdayRange ||
    isUnanchored ||
    isPastRemark ||
    isQuotedCopy
  );
}

/** True for the date in "휴가(7/24)", which belongs to the noun before it. */
function isAnnotation({
  clauseBefore,
  after,
  label,
  value,
}: LabelledDate): boolean {
  const hasOwnLabel =
    label?.side === 'before' ||
    (label?.isAdjacent && value.rangeStart === null);
  return (
    /[가-힣]\($/.test(clauseBefore) &&
    /^\.?\)/.test(after) &&
    label !== null &&
    !hasOwnLabel
  );
}

function hasExclusion(date: LabelledDate): boolean {
  const {clauseBefore, clauseAfter} = date;
  const heading = getLabelHeading(date);
  // A remark in parentheses, or about what follows, concerns another day: "3/9 ~ 3/21 (월요일 휴무)".
  const textBefore = clauseBefore.split(')').at(-1);
  const [textAfter] = clauseAfter.split(/[(※*]|(?<!오)후 |뒤 /);
  return DATE_EXCLUSION_PATTERN.test(`${heading} ${textBefore} ${textAfter}`);
}

/** True when `date` schedules nothing, whatever its label. */
export function isIncidentalDate(date: LabelledDate): boolean {
  return namesNoScheduledDay(date) || isAnnotation(date) || hasExclusion(date);
}
