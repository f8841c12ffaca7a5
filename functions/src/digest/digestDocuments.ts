import type {
  DocumentReference,
  Timestamp as FirestoreTimestamp,
  Transaction,
} from 'firebase-admin/firestore';
import type {DigestResult} from '../../../lib/Domain/accountStatus';
import type {LocalDate} from '../../../lib/Domain/dates';
import type {AccountState} from '../messaging/accountState';
import type {SendReceipt} from '../messaging/messageSender';
import {getFollowingSendAt, isSubscribed} from './digestSchedule';

/** `users/{uid}/digests/{date}`. */
export interface DailyDigest extends DigestResult {
  userId: string;
  lines: string[];
  providerMessageId: string | null;
  attemptCount: number;
  expireAt: FirestoreTimestamp;
}

export function getDigestReference(
  {userReference}: AccountState,
  date: LocalDate,
): DocumentReference<DailyDigest> {
  return userReference
    .collection('digests')
    .doc(date) as DocumentReference<DailyDigest>;
}

/** Marks `digest` sent, or failed when `receipt` is `null`, and schedules the next day. */
export function closeDigest(
  transaction: Transaction,
  state: AccountState,
  digest: DailyDigest,
  receipt: SendReceipt | null,
): void {
  const {userReference, user, profile} = state;
  const {date} = digest;
  const sentState = receipt ? 'sent' : 'failed';
  transaction.set(getDigestReference(state, date), {
    ...digest,
    ...receipt,
    sentState,
  });
  transaction.update(userReference, {
    lastDigest: {date, sentState},
    nextDigestAt: isSubscribed(profile, user)
      ? getFollowingSendAt(profile, date)
      : null,
  });
}
