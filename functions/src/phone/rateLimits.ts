import {Timestamp as FirestoreTimestamp} from 'firebase-admin/firestore';
import type {Transaction} from 'firebase-admin/firestore';
import {createRefusal} from '../shared/requestGuards';
import type {ServerContext} from '../shared/serverContext';

export interface RateLimit {
  /** What the limit counts by; named in the refusal. */
  scope: string;
  maxRequestCount: number;
  windowMs: number;
}

export interface RateLimitCounter extends RateLimit {
  documentId: string;
}

/** `rateLimits/{hash}`: a fixed window that starts with its first request. */
interface RateLimitDocument {
  requestCount: number;
  expireAt: FirestoreTimestamp;
}

/** Increments every counter, or refuses when one is at its limit. */
export async function consumeRateLimits(
  {firestore, getNow}: ServerContext,
  transaction: Transaction,
  counters: RateLimitCounter[],
): Promise<void> {
  const now = getNow();
  const collection = firestore.collection('rateLimits');
  const snapshots = await transaction.getAll(
    ...counters.map(({documentId}) => collection.doc(documentId)),
  );

  counters.forEach(({scope, maxRequestCount, windowMs}, index) => {
    const stored = snapshots[index].data() as RateLimitDocument | undefined;
    const {requestCount, expireAt} =
      stored && stored.expireAt.toMillis() > now
        ? stored
        : {
            requestCount: 0,
            expireAt: FirestoreTimestamp.fromMillis(now + windowMs),
          };
    if (requestCount >= maxRequestCount) {
      throw createRefusal(
        'resource-exhausted',
        'rateLimited',
        `Requests per ${scope} must be at most ${maxRequestCount} in ${windowMs} ms`,
      );
    }
    transaction.set(snapshots[index].ref, {
      requestCount: requestCount + 1,
      expireAt,
    });
  });
}
