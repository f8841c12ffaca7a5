import {createHash} from 'node:crypto';
import {DAY_MS} from '../../../lib/Domain/dates';
import type {Timestamp} from '../../../lib/Domain/dates';
import type {Profile} from '../../../lib/Domain/profile';
import type {PhoneVerification} from '../messaging/accountState';

export const VERIFICATION_GRACE_PERIOD_MS = DAY_MS;

/** The fields that changing or removing the number also changes. */
const PHONE_EDIT_FIELDS: string[] = [
  'phone',
  'alimtalkOptIn',
  'alimtalkConsentedAt',
  'updatedAt',
] satisfies (keyof Profile)[];

/**
 * - `pendingSync`: the profile with the verified number has not arrived yet.
 * - `staleOverwrite`: a device that never had the number edited another setting.
 * - `userChange`: the user changed or removed the number.
 */
export type PhoneMismatch = 'pendingSync' | 'staleOverwrite' | 'userChange';

export function hashSettings(profile: Profile): string {
  const fieldNames = Object.keys(profile)
    .filter(name => !PHONE_EDIT_FIELDS.includes(name))
    .sort();
  return createHash('sha256')
    .update(JSON.stringify(profile, fieldNames))
    .digest('hex');
}

/** Decides why `profile.phone` differs from the verified number. */
export function classifyPhoneMismatch(
  profile: Profile,
  verification: PhoneVerification | null | undefined,
  now: Timestamp,
): PhoneMismatch {
  if (
    !verification ||
    now >= verification.verifiedAt + VERIFICATION_GRACE_PERIOD_MS
  ) {
    return 'userChange';
  }
  if (verification.settingsHash === null) {
    return 'pendingSync';
  }
  const isStale =
    profile.phone === verification.previousPhone &&
    hashSettings(profile) !== verification.settingsHash;
  return isStale ? 'staleOverwrite' : 'userChange';
}
