import {createHmac, randomInt} from 'node:crypto';
import {Timestamp as FirestoreTimestamp} from 'firebase-admin/firestore';
import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import {DAY_MS, HOUR_MS} from '../../../lib/Domain/dates';
import type {Timestamp} from '../../../lib/Domain/dates';
import {
  MAX_PHONE_CODE_ATTEMPT_COUNT,
  PHONE_CODE_LENGTH,
  PHONE_CODE_RESEND_INTERVAL_MS,
  PHONE_CODE_TTL_MS,
} from '../../../lib/Domain/phoneCode';
import {createRefusal} from '../shared/requestGuards';
import type {ServerContext} from '../shared/serverContext';
import {consumeRateLimits} from './rateLimits';
import type {RateLimit, RateLimitCounter} from './rateLimits';

const NUMBER_RATE_LIMIT: RateLimit = {
  scope: 'phone',
  maxRequestCount: 10,
  windowMs: DAY_MS,
};
const USER_RATE_LIMIT: RateLimit = {...NUMBER_RATE_LIMIT, scope: 'user'};
// Mobile carriers put many subscribers behind one IPv4 address.
const ADDRESS_RATE_LIMIT: RateLimit = {
  scope: 'IP address',
  maxRequestCount: 30,
  windowMs: HOUR_MS,
};

export interface Caller {
  address: string;
  userId: string | null;
}

/** `phoneCodes/{hash}`. */
interface PhoneCodeDocument {
  codeHash: string;
  attemptCount: number;
  resendAt: Timestamp;
  expireAt: FirestoreTimestamp;
}

/** Numbers, addresses and codes are few enough to enumerate, so the hash is keyed. */
function hashValues(hashKey: string, ...values: string[]): string {
  return createHmac('sha256', hashKey).update(values.join('\n')).digest('hex');
}

function getCodeReference(
  firestore: Firestore,
  hashKey: string,
  phone: string,
): DocumentReference<PhoneCodeDocument> {
  return firestore
    .collection('phoneCodes')
    .doc(hashValues(hashKey, phone)) as DocumentReference<PhoneCodeDocument>;
}

function listCounters(
  hashKey: string,
  phone: string,
  {address, userId}: Caller,
): RateLimitCounter[] {
  const createCounter = (
    limit: RateLimit,
    value: string,
  ): RateLimitCounter => ({
    ...limit,
    documentId: hashValues(hashKey, limit.scope, value),
  });
  return [
    createCounter(NUMBER_RATE_LIMIT, phone),
    createCounter(ADDRESS_RATE_LIMIT, address),
    ...(userId === null ? [] : [createCounter(USER_RATE_LIMIT, userId)]),
  ];
}

export function generatePhoneCode(): string {
  return String(randomInt(10 ** PHONE_CODE_LENGTH)).padStart(
    PHONE_CODE_LENGTH,
    '0',
  );
}

/** Returns a new code, which replaces any earlier code for `phone`. */
export async function issuePhoneCode(
  context: ServerContext,
  hashKey: string,
  phone: string,
  caller: Caller,
): Promise<string> {
  const code = generatePhoneCode();
  const reference = getCodeReference(context.firestore, hashKey, phone);
  const counters = listCounters(hashKey, phone, caller);

  await context.firestore.runTransaction(async transaction => {
    const previous = (await transaction.get(reference)).data();
    const now = context.getNow();
    if (previous && now < previous.resendAt) {
      throw createRefusal(
        'resource-exhausted',
        'rateLimited',
        `Requests for one phone must be at least ${PHONE_CODE_RESEND_INTERVAL_MS} ms apart`,
      );
    }
    await consumeRateLimits(context, transaction, counters);
    transaction.set(reference, {
      codeHash: hashValues(hashKey, phone, code),
      attemptCount: 0,
      resendAt: now + PHONE_CODE_RESEND_INTERVAL_MS,
      expireAt: FirestoreTimestamp.fromMillis(now + PHONE_CODE_TTL_MS),
    });
  });
  return code;
}

/** Ends the resend interval. The code stays valid, since a send that timed out may still arrive. */
export async function allowImmediateResend(
  {firestore}: ServerContext,
  hashKey: string,
  phone: string,
): Promise<void> {
  await getCodeReference(firestore, hashKey, phone).update({resendAt: 0});
}

/** Deletes the stored code when `code` matches it; otherwise counts the attempt and refuses. */
export async function consumePhoneCode(
  {firestore, getNow}: ServerContext,
  hashKey: string,
  phone: string,
  code: string,
): Promise<void> {
  const reference = getCodeReference(firestore, hashKey, phone);

  const isCorrect = await firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expireAt.toMillis() <= getNow()) {
      throw createRefusal(
        'failed-precondition',
        'codeExpired',
        'phone has no unexpired, unused code',
      );
    }
    if (stored.attemptCount >= MAX_PHONE_CODE_ATTEMPT_COUNT) {
      throw createRefusal(
        'resource-exhausted',
        'tooManyAttempts',
        `A code allows at most ${MAX_PHONE_CODE_ATTEMPT_COUNT} attempts`,
      );
    }
    // The caller cannot compute either hash, so the comparison's timing reveals nothing.
    if (stored.codeHash !== hashValues(hashKey, phone, code)) {
      transaction.update(reference, {attemptCount: stored.attemptCount + 1});
      return false;
    }
    transaction.delete(reference);
    return true;
  });

  // Throwing inside the transaction would roll back attemptCount.
  if (!isCorrect) {
    throw createRefusal('invalid-argument', 'wrongCode', 'code does not match');
  }
}
