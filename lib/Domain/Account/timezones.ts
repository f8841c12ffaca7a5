import {isTimezone} from '../dates';

// Hermes has no Intl.supportedValuesOf. Seoul is first; the rest go from east to west.
export const COMMON_TIMEZONES = [
  'Asia/Seoul',
  'Pacific/Auckland',
  'Australia/Sydney',
  'Pacific/Guam',
  'Asia/Tokyo',
  'Asia/Shanghai',
  'Asia/Singapore',
  'Asia/Bangkok',
  'Asia/Kolkata',
  'Indian/Maldives',
  'Asia/Dubai',
  'Europe/Istanbul',
  'Europe/Athens',
  'Europe/Paris',
  'Europe/London',
  'America/Sao_Paulo',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'Pacific/Honolulu',
] as const;

type CommonTimezone = (typeof COMMON_TIMEZONES)[number];

export function isCommonTimezone(timezone: string): timezone is CommonTimezone {
  return COMMON_TIMEZONES.some(commonTimezone => commonTimezone === timezone);
}

/** Lists the two given zones, then the common ones, without any that this device rejects. */
export function listTimezones(
  currentTimezone: string,
  deviceTimezone: string,
): string[] {
  return Array.from(
    new Set([currentTimezone, deviceTimezone, ...COMMON_TIMEZONES]),
  ).filter(isTimezone);
}
