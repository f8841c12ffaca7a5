import {inMemoryPersistence} from 'firebase/auth';
import {createServerGateways} from '../lib/Apis/serverGateways';
import type {Campaign} from '../lib/Domain/campaign';
import type {Profile} from '../lib/Domain/profile';
import type {SyncRecord} from '../lib/Domain/records';
import type {WeddingItem} from '../lib/Domain/weddingItem';
import type {ServerApi} from '../types/server';
import {createEmulatorClient, LOOPBACK_HOST} from './emulatorClient';
import type {Login} from './testLogins';

const PUSH_BATCH_SIZE = 100;

/** The user id in each record is replaced with the new account's. */
export interface AccountData {
  profile?: Profile | null;
  campaigns?: Campaign[];
  weddingItems?: WeddingItem[];
}

export interface SeededAccount extends Login {
  userId: string;
  /** Signed in to the account. */
  api: ServerApi;
}

function createRecords(
  {profile, campaigns = [], weddingItems = []}: AccountData,
  userId: string,
): SyncRecord[] {
  const records: SyncRecord[] = [];
  if (profile) {
    records.push({type: 'profile', data: {...profile, id: userId}});
  }
  for (const campaign of campaigns) {
    records.push({type: 'campaign', data: {...campaign, userId}});
  }
  for (const weddingItem of weddingItems) {
    records.push({type: 'weddingItem', data: {...weddingItem, userId}});
  }
  return records;
}

/** Signs up on the emulators and uploads `data` through `syncPush`. */
export async function seedAccount(
  {email, password}: Login,
  data: AccountData,
): Promise<SeededAccount> {
  const client = createEmulatorClient(
    LOOPBACK_HOST,
    inMemoryPersistence,
    `seed-${email}`,
  );
  const {api, auth} = createServerGateways(client);
  await auth.signUpWithEmail(email, password);
  const userId = client.auth.currentUser?.uid;
  if (!userId) {
    throw new Error(`auth.currentUser is null after signing up ${email}`);
  }

  const records = createRecords(data, userId);
  for (let start = 0; start < records.length; start += PUSH_BATCH_SIZE) {
    const {rejections} = await api.syncPush({
      records: records.slice(start, start + PUSH_BATCH_SIZE),
    });
    if (rejections.length > 0) {
      throw new Error(`syncPush rejected ${JSON.stringify(rejections)}`);
    }
  }
  return {email, password, userId, api};
}
