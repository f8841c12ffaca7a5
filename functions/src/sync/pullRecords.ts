import type {
  SyncCursor,
  SyncPullResponse,
} from '../../../lib/Domain/Sync/protocol';
import {parseRecordDocument} from '../shared/firestoreLayout';
import {getPageRecordCount} from './syncRepository';
import type {SyncRepository, SyncUser} from './syncRepository';

function hasMissedDeletion(cursor: SyncCursor, user: SyncUser): boolean {
  // A full pull that began after a purge cannot hold any record of that purge.
  return user.purgedSequence > Math.max(cursor.sequence, cursor.purgedSequence);
}

/** Returns one page of the records that changed after `since`. */
export function pullRecords(
  repository: SyncRepository,
  userId: string,
  since: SyncCursor | null,
): Promise<SyncPullResponse> {
  return repository.readSnapshot<SyncPullResponse>(userId, async snapshot => {
    const {user} = snapshot;
    const {purgedSequence, phone, lastDigest} = user;
    const start = since ?? {sequence: 0, purgedSequence};
    const isServerBehind = start.sequence > user.sequence;
    if (isServerBehind || hasMissedDeletion(start, user)) {
      return {resetRequired: true, isServerBehind};
    }

    const limit = getPageRecordCount(user);
    const documents =
      start.sequence < user.sequence
        ? await snapshot.listRecordsAfter(start.sequence, limit)
        : [];
    const lastSequence = documents.at(-1)?.sequence ?? start.sequence;
    const remainingCount =
      documents.length === limit
        ? await snapshot.countRecordsAfter(lastSequence)
        : 0;

    return {
      resetRequired: false,
      records: documents.map(parseRecordDocument),
      cursor: {
        sequence: remainingCount > 0 ? lastSequence : user.sequence,
        purgedSequence,
      },
      remainingCount,
      retainedDeletedKeys:
        start.purgedSequence < purgedSequence
          ? await snapshot.listDeletedKeys()
          : null,
      account: {phone, lastDigest},
    };
  });
}
