import type {DateRange, LocalDate, LocalMonth} from '../dates';

export function getYear(date: LocalDate | LocalMonth): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(year: number): DateRange {
  return {start: `${year}-01-01`, end: `${year}-12-31`};
}
