import type {LocalTime} from '../../../../../lib/Domain/dates';
import {maskSpans, mergeAdjacentTokens, removeOverlaps} from '../textSpans';
import type {Token} from '../textSpans';
import {REVISION_PATTERN} from '../vocabulary/dates';
import {findDays} from './findDays';
import type {DateParts} from './findDays';
import {findTimes} from './findTimes';

export interface DateValue {
  /** The date, or the end of a range. */
  parts: DateParts;
  rangeStart: DateParts | null;
}

interface DatesAndTimes {
  dates: Token<DateValue>[];
  /** The times that stand apart from any date. */
  times: Token<LocalTime>[];
}

const TIME_GAP_PATTERN =
  /^[).,]? ?(?:[에은는@(/-]|at|from|around|점심|저녁|런치|디너)? ?$/i;
const RANGE_GAP_PATTERN = /^[).]? ?(?:[~-]|부터|through|until) ?(?:내년 |')?$/i;
// These also join an old date to its replacement: "10월 22일에서 10월 29일로 변경".
const AMBIGUOUS_RANGE_GAP_PATTERN = /^\)? ?(?:에서|to) ?$/i;

function isTimeOnly(parts: DateParts): boolean {
  return Object.keys(parts).every(key => key === 'time');
}

function mergeDayAndTime(
  left: DateParts,
  gap: string,
  right: DateParts,
): DateParts | null {
  const isDayThenTime =
    !left.time && isTimeOnly(right) && TIME_GAP_PATTERN.test(gap);
  const isTimeThenDay =
    isTimeOnly(left) && !right.time && /^ (?:on )?$/.test(gap);
  if (isDayThenTime || isTimeThenDay) {
    return {...left, ...right};
  }
  const isTimeRange =
    left.time && isTimeOnly(right) && RANGE_GAP_PATTERN.test(gap);
  return isTimeRange ? left : null;
}

/** In "11월 12일부터 14일까지" the month is written once for both ends. */
function buildRange(start: DateParts, end: DateParts): DateValue {
  if (!start.month || !start.day || !end.day || end.month) {
    return {rangeStart: start, parts: end};
  }
  const month = end.day >= start.day ? start.month : (start.month % 12) + 1;
  return {rangeStart: start, parts: {...end, month}};
}

export function findDatesAndTimes(text: string): DatesAndTimes {
  const days = findDays(text);
  const times = findTimes(maskSpans(text, days)).map(token => ({
    ...token,
    value: {time: token.value},
  }));
  const tokens = mergeAdjacentTokens<DateParts>(
    text,
    removeOverlaps([...days, ...times]),
    mergeDayAndTime,
  );

  const isRevision = REVISION_PATTERN.test(text);
  const hasBetween = /\bbetween\b/i.test(text);
  function mergeRange(
    left: DateValue,
    gap: string,
    right: DateValue,
  ): DateValue | null {
    const isRange =
      RANGE_GAP_PATTERN.test(gap) ||
      (!isRevision && AMBIGUOUS_RANGE_GAP_PATTERN.test(gap)) ||
      (hasBetween && gap === ' and ');
    return isRange && left.rangeStart === null
      ? buildRange(left.parts, right.parts)
      : null;
  }

  const singleDates = tokens
    .filter(({value}) => !isTimeOnly(value))
    .map(token => ({...token, value: {parts: token.value, rangeStart: null}}));
  return {
    dates: mergeAdjacentTokens<DateValue>(text, singleDates, mergeRange),
    times: tokens.flatMap(({value, ...span}) =>
      isTimeOnly(value) && value.time ? {...span, value: value.time} : [],
    ),
  };
}
