import {type} from 'arktype';
import {isLocalDate, isLocalDateTime, isLocalTime, isTimezone} from './dates';
import {
  MAX_AMOUNT_KRW,
  MAX_LINE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from './limits';

// The largest value that a JavaScript Date can hold.
const MAX_TIMESTAMP = 8.64e15;

/** A UUID or a Firebase uid; safe as a storage key and as a Firestore document id. */
export const idSchema = type(/^[A-Za-z0-9-]{1,128}$/);

export const timestampSchema = type('number.integer >= 0').atMost(
  MAX_TIMESTAMP,
);

export const dateSchema = type('string').narrow(
  (value, context) =>
    isLocalDate(value) || context.mustBe('a YYYY-MM-DD date in 2000–2099'),
);

export const timeSchema = type('string').narrow(
  (value, context) => isLocalTime(value) || context.mustBe('an HH:mm time'),
);

export const dateTimeSchema = type('string').narrow(
  (value, context) =>
    isLocalDateTime(value) || context.mustBe('YYYY-MM-DD or YYYY-MM-DDTHH:mm'),
);

export const titleSchema = type('string > 0').atMostLength(MAX_TITLE_LENGTH);
export const nameSchema = type('string > 0').atMostLength(MAX_NAME_LENGTH);
export const lineSchema = type('string > 0').atMostLength(MAX_LINE_LENGTH);
export const notesSchema = type('string').atMostLength(MAX_NOTES_LENGTH);

export const timezoneSchema = nameSchema.narrow(
  (value, context) => isTimezone(value) || context.mustBe('an IANA timezone'),
);

export const webUrlSchema =
  type(/^https?:\/\/\S+$/).atMostLength(MAX_URL_LENGTH);

export const amountSchema = type('number.integer >= 0').atMost(MAX_AMOUNT_KRW);
