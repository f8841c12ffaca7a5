import {createMemoryStorage} from '../../../../dev/memoryStorage';
import {createBlankCampaign} from '../../../../lib/Domain/blankRecords';
import {DAY_MS} from '../../../../lib/Domain/dates';
import {RETENTION_DAYS} from '../../../../lib/Domain/records';
import {ServerError} from '../../../../lib/Domain/serverError';
import {createRecordEditor} from '../../../../lib/Services/Records/recordEditor';
import {openRecordStore} from '../../../../lib/Services/Records/recordStore';
import {createSyncService} from '../../../../lib/Services/Sync/syncService';
import {
  buildPayment,
  buildReviewTarget,
  generateId,
  NOW,
  USER_ID,
} from '../../../support/builders';
import {createMemorySyncServer} from '../../../support/memorySyncServer';

export class CrashError extends Error {}

function createEmitter() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Once `remainingWriteCount` reaches zero no write succeeds, as if the process had been killed. */
function createCrashableStorage() {
  const memory = createMemoryStorage();
  const limitWrites = write => async argument => {
    if (storage.remainingWriteCount <= 0) {
      throw new CrashError('remainingWriteCount is 0');
    }
    storage.remainingWriteCount -= 1;
    await write(argument);
  };
  const storage = {
    ...memory,
    remainingWriteCount: Infinity,
    setMany: limitWrites(memory.setMany),
    removeMany: limitWrites(memory.removeMany),
  };
  return storage;
}

export function deliverRequest({send}) {
  return send();
}

export async function dropRequest() {
  throw new ServerError('unavailable', 'The connection was lost');
}

/** The app's real store, editor and sync service. Every request passes through `device.transport`. */
export async function createDevice({api, getNow, userId = USER_ID}) {
  const createCall = name => request => {
    device.requests.push({name, request});
    return device.transport({name, request, send: () => api[name](request)});
  };
  const device = {
    storage: createCrashableStorage(),
    transport: deliverRequest,
    requests: [],
    errors: [],
    logger: {logError: (_message, error) => device.errors.push(error)},
    network: createEmitter(),
    foreground: createEmitter(),
    pushMessages: createEmitter(),
    registerPush: async () => 'token',
    onAccountDeleted: () => {},
    getRecordState: () => device.records.state.getState(),
    getSyncState: () => device.sync.state.getState(),
    getCampaign: id => device.getRecordState().campaigns.get(id),
    countRequests: name =>
      device.requests.filter(request => request.name === name).length,
    syncNow: () => device.sync.syncNow(),
    async createCampaign(fields = {}) {
      const id = generateId();
      await device.editor.addCampaign({
        ...createBlankCampaign({id, userId, createdAt: getNow()}),
        title: 'Original',
        reviewTargets: [buildReviewTarget({campaignId: id})],
        payments: [buildPayment({campaignId: id})],
        ...fields,
      });
      return id;
    },
    updateCampaign: (id, fields) =>
      device.editor.updateCampaign(id, current => ({...current, ...fields})),
    updateChildren: (id, listName, fields) =>
      device.editor.updateCampaign(id, current => ({
        ...current,
        [listName]: current[listName].map(child => ({...child, ...fields})),
      })),
    deleteCampaign: id => device.updateCampaign(id, {deletedAt: getNow()}),
    /** Bypasses the editor's validation. */
    storeDirtyCampaigns: campaigns =>
      device.records.writeRecords(() => ({
        writes: campaigns.map(data => ({
          record: {type: 'campaign', data},
          isDirty: true,
        })),
      })),
    async restart() {
      await device.sync?.stop();
      const {storage, logger} = device;
      storage.remainingWriteCount = Infinity;
      device.records = await openRecordStore(storage, logger);
      device.editor = createRecordEditor(userId, device.records, {
        clock: {getNow},
        deviceLocale: {language: 'en', timezone: 'Asia/Seoul'},
        generateId,
      });
      device.sync = await createSyncService({
        storage,
        records: device.records,
        dependencies: {
          api: {
            syncPull: createCall('syncPull'),
            syncPush: createCall('syncPush'),
          },
          clock: {getNow},
          lifecycle: {onForeground: device.foreground.subscribe},
          logger,
          network: device.network,
          push: {
            register: () => device.registerPush(),
            onMessage: device.pushMessages.subscribe,
          },
        },
        onAccountDeleted: () => device.onAccountDeleted(),
      });
    },
  };
  await device.restart();
  return device;
}

/** One user's in-memory server, its clock and a factory for that user's devices. */
export function createAccount({onProfileWrite} = {}) {
  let now = NOW;
  const server = createMemorySyncServer({getNow: () => now, onProfileWrite});
  const api = {
    syncPull: request => server.syncPull(USER_ID, request),
    syncPush: request => server.syncPush(USER_ID, request),
  };
  return {
    server,
    addDevice: (clockOffsetMs = 0) =>
      createDevice({api, getNow: () => now + clockOffsetMs}),
    advanceClock(durationMs) {
      now += durationMs;
    },
    purgeAfterRetention() {
      now += RETENTION_DAYS * DAY_MS;
      return server.purgeDeletedRecords();
    },
    listServerRecords: () => server.listRecords(USER_ID),
  };
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.syncNow();
  }
}
