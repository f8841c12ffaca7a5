import pMap from 'p-map';
import {finishPendingDeletions} from '../account/deleteAccount';
import {RECORDS_COLLECTION_ID} from '../shared/firestoreLayout';
import type {ServerContext} from '../shared/serverContext';
import {createFirestoreSyncRepository} from './firestoreSyncRepository';
import {purgeUserRecords} from './purgeUserRecords';

const CONCURRENT_USER_COUNT = 20;

async function purgeExpiredRecords({
  firestore,
  getNow,
}: ServerContext): Promise<void> {
  const now = getNow();
  const {docs} = await firestore
    .collectionGroup(RECORDS_COLLECTION_ID)
    .where('purgeAt', '<=', now)
    .select()
    .get();
  const userIds = new Set(docs.flatMap(({ref}) => ref.parent.parent?.id ?? []));

  const repository = createFirestoreSyncRepository(firestore);
  await pMap(userIds, userId => purgeUserRecords(repository, userId, now), {
    concurrency: CONCURRENT_USER_COUNT,
    stopOnError: false,
  });
}

/** The daily job. One user's failure is thrown after the other users are processed. */
export async function purgeDeletedRecords(
  context: ServerContext,
): Promise<void> {
  try {
    await finishPendingDeletions(context);
  } finally {
    await purgeExpiredRecords(context);
  }
}
