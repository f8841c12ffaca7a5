import * as holidayPresets from '@hyunbinseo/holidays-kr/all';
import type {LocalDate} from './dates';

const HOLIDAY_NAMES: Partial<Record<LocalDate, readonly string[]>> =
  Object.assign({}, ...Object.values(holidayPresets));

/** The data covers the years that the Korean government has published; later years have none. */
export function getHolidayName(date: LocalDate): string | null {
  return HOLIDAY_NAMES[date]?.join(', ') ?? null;
}
