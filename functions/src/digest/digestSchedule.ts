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

export type Subscriber = Profile & {phone: string};

/** Returns `null` unless the user has both consent and a number. */
export function getSubscriber(
  profile: Profile | null,
  {phone}: AccountStatus,
): Subscriber | null {
  return profile?.alimtalkOptIn && phone !== null ? {...profile, phone} : null;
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

/** The value of `nextDigestAt` after a change to the profile or the number. */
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
  const subscriber = getSubscriber(profile, user);
  if (subscriber === null) {
    return null;
  }

  const today = getZonedDate(now, subscriber.timezone);
  const sendAt = getSendAt(subscriber, today);
  const isTodayPending =
    scheduledAt !== null &&
    getZonedDate(scheduledAt, subscriber.timezone) <= today;
  const hasSendMinutePassed = now >= sendAt + MINUTE_MS;
  return isTodayPending || !hasSendMinutePassed
    ? sendAt
    : getFollowingSendAt(subscriber, today);
}
