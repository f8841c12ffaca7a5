import {getMonthPart, getMonthRange, shiftMonth} from '../dates';
import type {DateRange, LocalDate} from '../dates';
import {getYear, getYearRange} from '../Earnings/years';

export const SHEET_TYPES = ['campaigns', 'progress', 'settlements'] as const;

export const RANGE_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
  'all',
] as const;

export type SheetType = (typeof SHEET_TYPES)[number];
export type RangePreset = (typeof RANGE_PRESETS)[number];
export type ExportRange = DateRange | 'all';

export interface ExportRequest {
  range: ExportRange;
  sheetTypes: readonly SheetType[];
}

export function getPresetRange(
  preset: RangePreset,
  today: LocalDate,
): ExportRange {
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(getMonthPart(today));
    case 'lastMonth':
      return getMonthRange(shiftMonth(getMonthPart(today), -1));
    case 'thisYear':
      return getYearRange(getYear(today));
    case 'lastYear':
      return getYearRange(getYear(today) - 1);
    case 'all':
      return 'all';
  }
}

export function getExportFileName(range: ExportRange): string {
  const rangeName = range === 'all' ? range : `${range.start}_${range.end}`;
  return `magamkok_${rangeName}.xlsx`;
}

export function isRangeValid(range: ExportRange): boolean {
  return range === 'all' || range.start <= range.end;
}
