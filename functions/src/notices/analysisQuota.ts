import type {DocumentReference} from 'firebase-admin/firestore';
import {getZonedDate} from '../../../lib/Domain/dates';
import type {LocalDate} from '../../../lib/Domain/dates';
import {MAX_DAILY_ANALYSIS_COUNT} from '../../../lib/Domain/limits';
import {
  getDeletionMarkerReference,
  getUserReference,
} from '../shared/firestoreLayout';
import {assertAccountNotDeleted, createRefusal} from '../shared/requestGuards';
import type {ServerContext} from '../shared/serverContext';

// A fixed zone, because a caller could reset the count by sending another timezone.
const QUOTA_TIMEZONE = 'Asia/Seoul';

/** `users/{uid}/quotas/analysis`. */
interface QuotaDocument {
  date: LocalDate;
  count: number;
}

/** Counts one analysis. Rejects when the account is deleted or today's quota is used up. */
export async function consumeAnalysisQuota(
  {firestore, getNow}: ServerContext,
  userId: string,
): Promise<void> {
  const date = getZonedDate(getNow(), QUOTA_TIMEZONE);
  const quotaReference = getUserReference(firestore, userId)
    .collection('quotas')
    .doc('analysis') as DocumentReference<QuotaDocument>;

  await firestore.runTransaction(async transaction => {
    assertAccountNotDeleted(
      await transaction.get(getDeletionMarkerReference(firestore, userId)),
    );
    const quota = (await transaction.get(quotaReference)).data();
    const count = quota?.date === date ? quota.count : 0;
    if (count >= MAX_DAILY_ANALYSIS_COUNT) {
      throw createRefusal(
        'resource-exhausted',
        'quotaExceeded',
        `The limit of ${MAX_DAILY_ANALYSIS_COUNT} analyses is reached for ${date}`,
      );
    }
    transaction.set(quotaReference, {date, count: count + 1});
  });
}
