import {FirebaseAuthError} from 'firebase-admin/auth';
import type {Auth} from 'firebase-admin/auth';
import {Timestamp} from 'firebase-admin/firestore';
import type {CallableRequest} from 'firebase-functions/https';
import pMap from 'p-map';
import {HOUR_MS} from '../../../lib/Domain/dates';
import {
  getDeletionMarkerReference,
  getDeletionMarkersCollection,
  getUserReference,
} from '../shared/firestoreLayout';
import {requireUserId} from '../shared/requestGuards';
import type {ServerContext} from '../shared/serverContext';

// An ID token is valid for one hour; the second hour is a safety margin.
const MARKER_LIFETIME_MS = 2 * HOUR_MS;

async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError &&
      error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) {
      throw error;
    }
  }
}

/** Every step is idempotent. The marker gets its expiry only after the others succeed. */
async function finishDeletion(
  {auth, firestore, getNow}: ServerContext,
  userId: string,
): Promise<void> {
  await firestore.recursiveDelete(getUserReference(firestore, userId));
  await deleteAuthUser(auth, userId);
  await getDeletionMarkerReference(firestore, userId).set({
    isPending: false,
    expireAt: Timestamp.fromMillis(getNow() + MARKER_LIFETIME_MS),
  });
}

/** Accepts a caller that already has a deletion marker, so that a failed call can be repeated. */
export async function deleteAccount(
  context: ServerContext,
  request: Pick<CallableRequest, 'auth'>,
): Promise<void> {
  const userId = requireUserId(request);
  await getDeletionMarkerReference(context.firestore, userId).set({
    isPending: true,
  });
  await finishDeletion(context, userId);
}

/** Completes the deletions that failed partway and that their callers did not repeat. */
export async function finishPendingDeletions(
  context: ServerContext,
): Promise<void> {
  const {docs} = await getDeletionMarkersCollection(context.firestore)
    .where('isPending', '==', true)
    .get();
  await pMap(docs, marker => finishDeletion(context, marker.id), {
    concurrency: 1,
    stopOnError: false,
  });
}
