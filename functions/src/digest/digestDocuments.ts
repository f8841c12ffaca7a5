import type {
  DocumentReference,
  Timestamp as FirestoreTimestamp,
  Transaction,
} from 'firebase-admin/firestore';
import type {
  DigestResult,
  DigestSentState,
} from '../../../lib/Domain/accountStatus';
import type {LocalDate} from '../../../lib/Domain/dates';
import type {AccountState} from '../messaging/accountState';
import {getFollowingSendAt, getSubscriber} from './digestSchedule';

export type FinalSentState = Exclude<DigestSentState, 'queued'>;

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

/** Stores `digest` with its final `sentState` and schedules the next day. */
export function closeDigest(
  transaction: Transaction,
  state: AccountState,
  digest: DailyDigest,
  sentState: FinalSentState,
): void {
  const {date} = digest;
  const subscriber = getSubscriber(state.profile, state.user);
  transaction.set(getDigestReference(state, date), {...digest, sentState});
  transaction.update(state.userReference, {
    lastDigest: {date, sentState},
    nextDigestAt: subscriber ? getFollowingSendAt(subscriber, date) : null,
  });
}
