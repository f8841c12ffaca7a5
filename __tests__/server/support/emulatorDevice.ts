import {createDevice} from '../../lib/Services/Sync/testDevice';

/** The app's store and sync service, connected to the callables as `client`. */
export function createEmulatorDevice(client, clockOffsetMs = 0) {
  return createDevice({
    api: {
      syncPull: request => client.callFunction('syncPull', request),
      syncPush: request => client.callFunction('syncPush', request),
    },
    getNow: () => Date.now() + clockOffsetMs,
    userId: client.userId,
  });
}
