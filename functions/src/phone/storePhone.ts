import {getNextDigestAt} from '../digest/digestSchedule';
import {runAccountTransaction} from '../messaging/accountState';
import {assertAccountNotDeleted} from '../shared/requestGuards';
import type {ServerContext} from '../shared/serverContext';

/** Stores a verified `phone`, or `null`, with the digest schedule that follows from it. */
export function storePhone(
  {firestore, getNow}: ServerContext,
  userId: string,
  phone: string | null,
): Promise<void> {
  return runAccountTransaction(
    firestore,
    userId,
    async (transaction, {deletionMarker, profile, user, userReference}) => {
      assertAccountNotDeleted(deletionMarker);
      const nextDigestAt = getNextDigestAt({...user, phone}, profile, getNow());
      transaction.set(userReference, {phone, nextDigestAt}, {merge: true});
    },
  );
}
