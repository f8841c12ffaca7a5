import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';
import type {Translator} from '../../locales';
import {isCommonTimezone} from '../Domain/Account/timezones';
import type {Timestamp} from '../Domain/dates';

/** Returns a label such as `Seoul (GMT+9)`, with the UTC offset that applies at `now`. */
export function getTimezoneLabel(
  timezone: string,
  now: Timestamp,
  t: Translator,
): string {
  const name = isCommonTimezone(timezone)
    ? t(`settings.timezone.city.${timezone}`)
    : timezone.replace(/_/g, ' ');
  return `${name} (${format(new TZDate(now, timezone), 'O')})`;
}
