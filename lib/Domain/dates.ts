import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isExists} from 'date-fns/isExists';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import {lightFormat} from 'date-fns/lightFormat';

/** `YYYY-MM-DD`. Lexicographic order is chronological order. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type LocalMonth = string;
/** `HH:mm`. */
export type LocalTime = string;
/** `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`, as wall-clock time in the user's timezone. */
export type LocalDateTime = string;
/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Both bounds are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export const MIN_DATE: LocalDate = '2000-01-01';
export const MAX_DATE: LocalDate = '2099-12-31';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_PATTERN = /^20\d\d-\d\d-\d\d$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

function splitDate(
  date: LocalDate,
): [year: number, monthIndex: number, day: number] {
  const [year, month, day] = date.split('-').map(Number);
  return [year, month - 1, day];
}

function splitTime(time: LocalTime): [hour: number, minute: number] {
  const [hour, minute] = time.split(':').map(Number);
  return [hour, minute];
}

export function isLocalDate(value: string): boolean {
  return DATE_PATTERN.test(value) && isExists(...splitDate(value));
}

export function isLocalTime(value: string): boolean {
  return TIME_PATTERN.test(value);
}

export function isLocalDateTime(value: string): boolean {
  const time = getTimePart(value);
  return (
    isLocalDate(getDatePart(value)) &&
    (time === null || (value[10] === 'T' && isLocalTime(time)))
  );
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime | null {
  return dateTime.length > 10 ? dateTime.slice(11) : null;
}

export function getMonthPart(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function joinDateTime(
  date: LocalDate,
  time: LocalTime | null,
): LocalDateTime {
  return time === null ? date : `${date}T${time}`;
}

/** Returns a `Date` whose local fields equal the arguments, for date-fns and pickers. */
export function toSystemDate(date: LocalDate, time: LocalTime = '12:00'): Date {
  return new Date(...splitDate(date), ...splitTime(time));
}

export function toLocalDate(systemDate: Date): LocalDate {
  return lightFormat(systemDate, 'yyyy-MM-dd');
}

export function toLocalTime(systemDate: Date): LocalTime {
  return lightFormat(systemDate, 'HH:mm');
}

export function getZonedDate(instant: Timestamp, timezone: string): LocalDate {
  return toLocalDate(new TZDate(instant, timezone));
}

export function getZonedTime(instant: Timestamp, timezone: string): LocalTime {
  return toLocalTime(new TZDate(instant, timezone));
}

export function toTimestamp(
  date: LocalDate,
  time: LocalTime,
  timezone: string,
): Timestamp {
  return new TZDate(...splitDate(date), ...splitTime(time), timezone).getTime();
}

export function isTimezone(value: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', {timeZone: value});
    return true;
  } catch {
    return false;
  }
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toSystemDate(date), dayCount));
}

export function shiftMonth(month: LocalMonth, monthCount: number): LocalMonth {
  const firstDay = toSystemDate(`${month}-01`);
  return getMonthPart(toLocalDate(addMonths(firstDay, monthCount)));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(toSystemDate(end), toSystemDate(start));
}

export function getMonthRange(month: LocalMonth): DateRange {
  const start = `${month}-01`;
  return {start, end: toLocalDate(lastDayOfMonth(toSystemDate(start)))};
}

export function isInRange(date: LocalDate | null, range: DateRange): boolean {
  return date !== null && date >= range.start && date <= range.end;
}

/** Orders date and time strings ascending; `localeCompare` is far slower on Hermes. */
export function compareDates(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
