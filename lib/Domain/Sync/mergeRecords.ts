import type {SyncRecord} from '../records';
import {mergeCampaigns, selectLatest} from './mergeCampaigns';

/** Merges two copies that have the same record key. */
export function mergeRecords(
  serverCopy: SyncRecord,
  clientCopy: SyncRecord,
): SyncRecord {
  if (serverCopy.type === 'campaign' && clientCopy.type === 'campaign') {
    const data = mergeCampaigns(serverCopy.data, clientCopy.data);
    return {type: 'campaign', data};
  }
  const latestData = selectLatest(serverCopy.data, clientCopy.data);
  return latestData === serverCopy.data ? serverCopy : clientCopy;
}
