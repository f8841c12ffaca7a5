import {Timestamp as FirestoreTimestamp} from 'firebase-admin/firestore';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {HOME_URL} from '../../../lib/Domain/appLinks';
import {DAY_MS, getZonedDate, MINUTE_MS} from '../../../lib/Domain/dates';
import type {LocalDate, Timestamp} from '../../../lib/Domain/dates';
import type {Profile} from '../../../lib/Domain/profile';
import {RETENTION_DAYS} from '../../../lib/Domain/records';
import {buildDigestMessage} from '../../../lib/Helpers/digestMessage';
import type {DigestMessage} from '../../../lib/Helpers/digestMessage';
import {getTranslator} from '../../../locales';
import {runAccountTransaction} from '../messaging/accountState';
import type {AccountState} from '../messaging/accountState';
import type {OutgoingMessage} from '../messaging/messageSender';
import {
  getRecordsCollection,
  parseRecordDocument,
} from '../shared/firestoreLayout';
import type {ServerContext} from '../shared/serverContext';
import {closeDigest, getDigestReference} from './digestDocuments';
import type {DailyDigest, FinalSentState} from './digestDocuments';
import {getFollowingSendAt, getSendAt, getSubscriber} from './digestSchedule';
import type {Subscriber} from './digestSchedule';

const DIGEST_RETRY_DELAY_MS = 15 * MINUTE_MS;
export const MAX_DIGEST_ATTEMPT_COUNT = 2;

export interface DigestClaim {
  digest: DailyDigest;
  message: OutgoingMessage;
}

interface ClaimContext {
  firestore: Firestore;
  transaction: Transaction;
  state: AccountState;
  now: Timestamp;
}

/** Reads outside the transaction, so that the digest does not lock the user's records. */
async function loadDigestMessage(
  firestore: Firestore,
  profile: Profile,
  date: LocalDate,
): Promise<DigestMessage | null> {
  const snapshot = await getRecordsCollection(firestore, profile.id)
    .where('isOpen', '==', true)
    .get();
  const records = snapshot.docs.map(document =>
    parseRecordDocument(document.data()),
  );
  const source = {
    campaigns: records
      .filter(record => record.type === 'campaign')
      .map(record => record.data),
    weddingItems: records
      .filter(record => record.type === 'weddingItem')
      .map(record => record.data),
    weddingEnabled: profile.weddingEnabled,
  };
  return buildDigestMessage(source, profile, date);
}

/** Writes nothing and returns `null` when no item is due on `date`. */
async function queueAttempt(
  {firestore, transaction, state, now}: ClaimContext,
  subscriber: Subscriber,
  date: LocalDate,
  attemptCount: number,
): Promise<DigestClaim | null> {
  const content = await loadDigestMessage(firestore, subscriber, date);
  if (content === null) {
    return null;
  }

  const digest: DailyDigest = {
    userId: subscriber.id,
    date,
    lines: content.lines,
    sentState: 'queued',
    providerMessageId: null,
    attemptCount,
    expireAt: FirestoreTimestamp.fromMillis(now + RETENTION_DAYS * DAY_MS),
  };
  transaction.set(getDigestReference(state, date), digest);
  // Scheduling the retry before the send also covers a run that crashes during it.
  transaction.update(state.userReference, {
    lastDigest: {date, sentState: digest.sentState},
    nextDigestAt: now + DIGEST_RETRY_DELAY_MS,
  });

  const {phone, language} = subscriber;
  const button = {
    label: getTranslator(language)('digest.button'),
    url: HOME_URL,
  };
  return {digest, message: {phone, language, text: content.text, button}};
}

async function claimFirstAttempt(
  context: ClaimContext,
): Promise<DigestClaim | null> {
  const {transaction, state, now} = context;
  const {userReference, user, profile} = state;

  function skipUntil(nextDigestAt: Timestamp | null): null {
    transaction.update(userReference, {nextDigestAt});
    return null;
  }

  const subscriber = getSubscriber(profile, user);
  if (subscriber === null) {
    return skipUntil(null);
  }
  const today = getZonedDate(now, subscriber.timezone);
  const sendAt = getSendAt(subscriber, today);
  if (now < sendAt) {
    return skipUntil(sendAt);
  }
  const existing = await transaction.get(getDigestReference(state, today));
  const claim = existing.exists
    ? null
    : await queueAttempt(context, subscriber, today, 1);
  return claim ?? skipUntil(getFollowingSendAt(subscriber, today));
}

/** The retry of a late-evening digest may run shortly after midnight, but no later. */
function canRetry(
  digest: DailyDigest,
  profile: Profile,
  now: Timestamp,
): boolean {
  const oldestDate = getZonedDate(
    now - 2 * DIGEST_RETRY_DELAY_MS,
    profile.timezone,
  );
  return (
    digest.attemptCount < MAX_DIGEST_ATTEMPT_COUNT && digest.date >= oldestDate
  );
}

async function claimRetry(
  context: ClaimContext,
  digest: DailyDigest,
): Promise<DigestClaim | null> {
  const {transaction, state, now} = context;
  const subscriber = getSubscriber(state.profile, state.user);

  function skipRetry(sentState: FinalSentState): null {
    closeDigest(transaction, state, digest, sentState);
    return null;
  }

  if (subscriber === null) {
    return skipRetry('cancelled');
  }
  if (!canRetry(digest, subscriber, now)) {
    return skipRetry('failed');
  }
  const {date, attemptCount} = digest;
  const claim = await queueAttempt(context, subscriber, date, attemptCount + 1);
  return claim ?? skipRetry('cancelled');
}

async function readQueuedDigest({
  transaction,
  state,
}: ClaimContext): Promise<DailyDigest | undefined> {
  const {lastDigest} = state.user;
  return lastDigest?.sentState === 'queued'
    ? (await transaction.get(getDigestReference(state, lastDigest.date))).data()
    : undefined;
}

/**
 * Moves `nextDigestAt` forward in a transaction, so that only one of several
 * overlapping runs receives the claim. Returns `null` when there is nothing to send.
 */
export function claimDigest(
  {firestore, getNow}: ServerContext,
  userId: string,
): Promise<DigestClaim | null> {
  return runAccountTransaction(
    firestore,
    userId,
    async (transaction, state) => {
      const now = getNow();
      const isDue = (state.user.nextDigestAt ?? Infinity) <= now;
      if (!isDue) {
        return null;
      }
      if (state.deletionMarker.exists) {
        transaction.update(state.userReference, {nextDigestAt: null});
        return null;
      }
      const context = {firestore, transaction, state, now};
      const queuedDigest = await readQueuedDigest(context);
      return queuedDigest
        ? claimRetry(context, queuedDigest)
        : claimFirstAttempt(context);
    },
  );
}
