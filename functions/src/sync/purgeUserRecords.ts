import type {Timestamp} from '../../../lib/Domain/dates';
import {getPageRecordCount} from './syncRepository';
import type {SyncRepository, SyncTransaction} from './syncRepository';

async function purgePage(
  transaction: SyncTransaction,
  now: Timestamp,
): Promise<{hasMore: boolean}> {
  const {user} = transaction;
  const limit = getPageRecordCount(user);
  const expiredRecords = await transaction.listExpiredRecords(now, limit);
  if (expiredRecords.length > 0) {
    expiredRecords.forEach(({key}) => transaction.deleteRecord(key));
    transaction.updateUser({
      purgedSequence: Math.max(
        user.purgedSequence,
        ...expiredRecords.map(({sequence}) => sequence),
      ),
      recordCount: user.recordCount - expiredRecords.length,
    });
  }
  return {hasMore: expiredRecords.length === limit};
}

/** Removes the user's soft-deleted records whose `purgeAt` is at or before `now`. */
export async function purgeUserRecords(
  repository: SyncRepository,
  userId: string,
  now: Timestamp,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const result = await repository.runTransaction(userId, transaction =>
      purgePage(transaction, now),
    );
    hasMore = result.hasMore;
  }
}
