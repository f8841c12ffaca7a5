import {runAccountTransaction} from '../messaging/accountState';
import type {ServerContext} from '../shared/serverContext';
import {getNextDigestAt} from './digestSchedule';

/** Updates `nextDigestAt` from the stored profile. Idempotent. */
export function rescheduleDigest(
  {firestore, getNow}: ServerContext,
  userId: string,
): Promise<void> {
  return runAccountTransaction(
    firestore,
    userId,
    async (transaction, {deletionMarker, profile, user, userReference}) => {
      if (!deletionMarker.exists) {
        const nextDigestAt = getNextDigestAt(user, profile, getNow());
        transaction.set(userReference, {nextDigestAt}, {merge: true});
      }
    },
  );
}
