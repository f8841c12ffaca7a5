import {isPhoneVerified} from '../../../lib/Domain/accountStatus';
import type {AccountStatus} from '../../../lib/Domain/accountStatus';
import {
  getZonedDate,
  MINUTE_MS,
  shiftDate,
  toTimestamp,
} from '../../../lib/Domain/dates';
import type {LocalDate, Timestamp} from '../../../lib/Domain/dates';
import type {Profile} from '../../../lib/Domain/profile';
import type {UserDocument} from '../shared/firestoreLayout';

export type SubscriberProfile = Profile & {phone: string};

export function isSubscribed(
  profile: Profile | null,
  account: AccountStatus,
): profile is SubscriberProfile {
  return (
    profile !== null &&
    profile.alimtalkOptIn &&
    isPhoneVerified(profile, account)
  );
}

export function getSendAt(profile: Profile, date: LocalDate): Timestamp {
  return toTimestamp(date, profile.summaryTime, profile.timezone);
}

export function getFollowingSendAt(
  profile: Profile,
  date: LocalDate,
): Timestamp {
  return getSendAt(profile, shiftDate(date, 1));
}

/** The value of `nextDigestAt` after a change to the profile or the verification. */
export function getNextDigestAt(
  user: UserDocument & AccountStatus,
  profile: Profile | null,
  now: Timestamp,
): Timestamp | null {
  const scheduledAt = user.nextDigestAt ?? null;
  // The retry of a queued digest reads the profile again and schedules the next day.
  if (user.lastDigest?.sentState === 'queued') {
    return scheduledAt;
  }
  if (!isSubscribed(profile, user)) {
    return null;
  }

  const today = getZonedDate(now, profile.timezone);
  const sendAt = getSendAt(profile, today);
  const isTodayPending =
    scheduledAt !== null &&
    getZonedDate(scheduledAt, profile.timezone) <= today;
  const hasSendMinutePassed = now >= sendAt + MINUTE_MS;
  return isTodayPending || !hasSendMinutePassed
    ? sendAt
    : getFollowingSendAt(profile, today);
}
