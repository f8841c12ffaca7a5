import {
  getMonthPart,
  getMonthRange,
  isLocalDate,
  shiftDate,
  shiftMonth,
  toSystemDate,
} from '../../../../lib/Domain/dates';
import type {LocalDate, LocalMonth} from '../../../../lib/Domain/dates';
import type {StatedDate} from '../noticeExtractor';

export interface DateSearch {
  today: LocalDate;
  /** A date with no year is its first occurrence from here; defaults to the day of writing. */
  yearSearchStart?: LocalDate;
  /** The same for a date with no month, and for a weekday with no week. */
  monthSearchStart?: LocalDate;
  /** A written weekday may select no occurrence after this date. */
  weekdaySearchEnd?: LocalDate;
}

function getWeekday(date: LocalDate): number {
  return toSystemDate(date).getDay();
}

function countDaysFromMonday(weekday: number): number {
  return (weekday + 6) % 7;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function buildDate(
  month: LocalMonth,
  {day, isMonthEnd}: StatedDate,
): LocalDate | null {
  if (!isLocalDate(`${month}-01`)) {
    return null;
  }
  const date = isMonthEnd
    ? getMonthRange(month).end
    : `${month}-${padNumber(day ?? 0)}`;
  return isLocalDate(date) ? date : null;
}

/** `months` is the current, next and previous candidate, in order of preference. */
function selectOccurrence(
  stated: StatedDate,
  months: LocalMonth[],
  searchStart: LocalDate,
  weekdaySearchEnd?: LocalDate,
): LocalDate | null {
  const dates = months.flatMap(month => buildDate(month, stated) ?? []);
  const weekdayMatch = dates.find(
    date =>
      getWeekday(date) === stated.weekday && date <= (weekdaySearchEnd ?? date),
  );
  return weekdayMatch ?? dates.find(date => date >= searchStart) ?? null;
}

function resolveCalendarDate(
  stated: StatedDate,
  writtenOn: LocalDate,
  search: DateSearch,
): LocalDate | null {
  const {year, month, monthOffset} = stated;
  const {yearSearchStart = writtenOn, monthSearchStart = writtenOn} = search;
  if (month !== null && year !== null) {
    return buildDate(`${year}-${padNumber(month)}`, stated);
  }
  if (month !== null) {
    const startYear = toSystemDate(yearSearchStart).getFullYear();
    const months = [0, 1, -1].map(
      shift => `${startYear + shift}-${padNumber(month)}`,
    );
    return selectOccurrence(
      stated,
      months,
      yearSearchStart,
      search.weekdaySearchEnd,
    );
  }
  if (monthOffset !== null) {
    return buildDate(shiftMonth(getMonthPart(writtenOn), monthOffset), stated);
  }
  const months = [0, 1, -1].map(shift =>
    shiftMonth(getMonthPart(monthSearchStart), shift),
  );
  return selectOccurrence(stated, months, monthSearchStart);
}

/** Weeks start on Monday. With no `weekOffset`, a weekday is its next occurrence. */
function resolveWeekday(
  weekday: number,
  weekOffset: number | null,
  baseDate: LocalDate,
): LocalDate {
  const dayCount =
    countDaysFromMonday(weekday) - countDaysFromMonday(getWeekday(baseDate));
  return shiftDate(
    baseDate,
    weekOffset === null ? (dayCount + 7) % 7 : dayCount + 7 * weekOffset,
  );
}

function resolveBaseDate(
  stated: StatedDate,
  search: DateSearch,
): LocalDate | null {
  const writtenOn = stated.writtenOn ?? search.today;
  if (stated.day !== null || stated.isMonthEnd) {
    return resolveCalendarDate(stated, writtenOn, search);
  }
  if (stated.weekday !== null) {
    const baseDate =
      stated.weekOffset === null
        ? (search.monthSearchStart ?? writtenOn)
        : writtenOn;
    return resolveWeekday(stated.weekday, stated.weekOffset, baseDate);
  }
  return stated.dayOffset === null ? null : writtenOn;
}

/** Returns `null` when the parts name no existing date, such as 2/30. */
export function resolveDate(
  stated: StatedDate | null,
  search: DateSearch,
): LocalDate | null {
  const baseDate = stated && resolveBaseDate(stated, search);
  if (!baseDate) {
    return null;
  }
  const date = shiftDate(baseDate, stated.dayOffset ?? 0);
  return isLocalDate(date) ? date : null;
}
