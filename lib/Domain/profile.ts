import {type} from 'arktype';
import {
  dateSchema,
  idSchema,
  nameSchema,
  timeSchema,
  timestampSchema,
  timezoneSchema,
} from './fieldSchemas';
import {MAX_REMINDER_LEAD_DAYS} from './limits';

export const LANGUAGES = ['ko', 'en'] as const;

export const profileSchema = type({
  '+': 'reject',
  /** The Firebase uid. */
  id: idSchema,
  displayName: nameSchema,
  alimtalkOptIn: 'boolean',
  alimtalkConsentedAt: timestampSchema.or('null'),
  summaryTime: timeSchema,
  timezone: timezoneSchema,
  language: type.enumerated(...LANGUAGES),
  reminderLeadDays: type('number.integer >= 0').atMost(MAX_REMINDER_LEAD_DAYS),
  weddingEnabled: 'boolean',
  weddingDate: dateSchema.or('null'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Profile = typeof profileSchema.infer;
export type Language = Profile['language'];
