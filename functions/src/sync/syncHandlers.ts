import type {CallableRequest} from 'firebase-functions/https';
import type {
  SyncPullResponse,
  SyncPushResponse,
} from '../../../lib/Domain/Sync/protocol';
import {parseRequestData, requireUserId} from '../shared/requestGuards';
import type {ServerContext} from '../shared/serverContext';
import {createFirestoreSyncRepository} from './firestoreSyncRepository';
import {pullRecords} from './pullRecords';
import {pushRecords} from './pushRecords';
import type {ProfileWriteListener} from './pushRecords';
import {pullRequestSchema, pushRequestSchema} from './requestSchemas';

type SyncRequest = Pick<CallableRequest<unknown>, 'auth' | 'data'>;

export async function syncPull(
  {firestore}: ServerContext,
  request: SyncRequest,
): Promise<SyncPullResponse> {
  const userId = requireUserId(request);
  const {since} = parseRequestData(pullRequestSchema, request.data);
  return pullRecords(createFirestoreSyncRepository(firestore), userId, since);
}

/** `onProfileWrite` is awaited after every push that contains a valid profile. */
export async function syncPush(
  {firestore, getNow}: ServerContext,
  request: SyncRequest,
  onProfileWrite: ProfileWriteListener,
): Promise<SyncPushResponse> {
  const userId = requireUserId(request);
  const {records} = parseRequestData(pushRequestSchema, request.data);
  const repository = createFirestoreSyncRepository(firestore);
  return pushRecords({repository, getNow, onProfileWrite}, userId, records);
}
