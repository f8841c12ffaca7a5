import {lightFormat} from 'date-fns/lightFormat';
import type {Timestamp} from '../../../lib/Domain/dates';

/** In the browser's timezone. Also a valid value for a `datetime-local` input. */
export function formatTimestamp(timestamp: Timestamp): string {
  return lightFormat(timestamp, 'yyyy-MM-dd HH:mm');
}
