import type {DeviceLocale} from '../../types/dependencies';
import {isTimezone} from '../Domain/dates';

const FALLBACK_TIMEZONE = 'Asia/Seoul';

export function getDeviceLocale(): DeviceLocale {
  const {locale, timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const [languageCode] = locale.split('-');
  return {
    language: languageCode === 'ko' ? 'ko' : 'en',
    // Android can report a custom id such as GMT+09:00, which Hermes rejects as input.
    timezone: isTimezone(timeZone) ? timeZone : FALLBACK_TIMEZONE,
  };
}
