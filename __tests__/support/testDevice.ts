import {createMemoryStorage} from '../../dev/memoryStorage';
import {loadRecords} from '../../lib/Services/Records/recordStorage';
import {openUserStorage} from '../../lib/Services/Session/deviceData';
import {buildProfile, generateId, NOW, USER_ID} from './builders';
import {createFakeBackend} from './fakeBackend';
import {FakeDateTimePicker} from './FakeDateTimePicker';
import {createFakeServerGateways} from './fakeServerGateways';

export const EMAIL = 'reviewer@example.com';
export const PASSWORD = 'correct-password';

const SEED_BATCH_SIZE = 200;

/** Holds events until a listener subscribes, as a cold start does. */
function createEventSource() {
  const listeners = new Set();
  const heldEvents = [];
  return {
    subscribe(listener) {
      listeners.add(listener);
      heldEvents.splice(0).forEach(event => listener(event));
      return () => listeners.delete(listener);
    },
    emit(event) {
      if (listeners.size === 0) {
        heldEvents.push(event);
      }
      listeners.forEach(listener => listener(event));
    },
  };
}

/** A phone in memory: `dependencies` for the app, and plain fields for what the app did to it. */
export function createTestDevice({language = 'en', backend = null} = {}) {
  const storages = new Map();
  const foregrounds = createEventSource();
  const links = createEventSource();
  const networkChanges = createEventSource();
  const reminderPresses = createEventSource();
  const shares = createEventSource();
  const clock = {getNow: () => device.now};

  const device = {
    backend: backend ?? createFakeBackend(clock),
    now: NOW,
    isOnline: true,
    notificationPermission: 'granted',
    /** What the user answers when the app asks for permission. */
    permissionAnswer: 'granted',
    systemSettingsOpenCount: 0,
    reminders: [],
    widgetSnapshot: null,
    clipboardText: '',
    openedUrls: [],
    /** Base64 content by path. */
    exportFiles: new Map(),
    sharedFilePaths: [],
    loggedErrors: [],
    enterForeground: foregrounds.emit,
    openLink: links.emit,
    pressReminder: reminderPresses.emit,
    shareText: shares.emit,
    setOnline(isOnline) {
      device.isOnline = isOnline;
      networkChanges.emit(isOnline);
    },
    getUserStorage: (userId = USER_ID) =>
      openUserStorage(device.dependencies, userId),
    /** Reads what a restart would find. `type` is campaign, weddingItem or profile. */
    async readStoredRecords(type, userId = USER_ID) {
      const stored = await loadRecords(device.getUserStorage(userId), () => {});
      return stored
        .filter(({record}) => record.type === type)
        .map(({record}) => record.data);
    },
  };

  device.dependencies = {
    ...createFakeServerGateways(device.backend, () => device.isOnline),
    clipboard: {
      readText: async () => device.clipboardText,
      writeText: text => (device.clipboardText = text),
    },
    clock,
    DateTimePicker: FakeDateTimePicker,
    deviceLocale: {language, timezone: 'Asia/Seoul'},
    files: {
      async writeExportFile(fileName, base64Content) {
        device.exportFiles.set(`/cache/${fileName}`, base64Content);
        return `/cache/${fileName}`;
      },
      removeExportFiles: async () => device.exportFiles.clear(),
    },
    generateId,
    incomingShares: shares,
    lifecycle: {onForeground: foregrounds.subscribe},
    links: {...links, openUrl: async url => device.openedUrls.push(url)},
    logger: {
      logError: (message, error) => device.loggedErrors.push({message, error}),
    },
    network: {
      subscribe(listener) {
        const unsubscribe = networkChanges.subscribe(listener);
        listener(device.isOnline);
        return unsubscribe;
      },
    },
    notifications: {
      getPermission: async () => device.notificationPermission,
      requestPermission: async () =>
        (device.notificationPermission = device.permissionAnswer),
      openSystemSettings: async () => (device.systemSettingsOpenCount += 1),
      replaceReminders: async reminders => (device.reminders = reminders),
      clearReminders: async () => (device.reminders = []),
      onReminderPress: reminderPresses.subscribe,
    },
    openStorage(databaseName) {
      if (!storages.has(databaseName)) {
        storages.set(databaseName, createMemoryStorage());
      }
      return storages.get(databaseName);
    },
    push: null,
    shareSheet: {shareFile: async path => device.sharedFilePaths.push(path)},
    widget: {
      publishSnapshot: async snapshot => (device.widgetSnapshot = snapshot),
    },
  };
  return device;
}

/** Creates the account of USER_ID with the given records on the server, and signs `device` in. */
export async function seedAccount(
  device,
  {profile = {}, campaigns = [], weddingItems = []} = {},
) {
  const {backend, dependencies} = device;
  const records = [
    {type: 'profile', data: buildProfile(profile)},
    ...campaigns.map(data => ({type: 'campaign', data})),
    ...weddingItems.map(data => ({type: 'weddingItem', data})),
  ];
  backend.addAccount({id: USER_ID, email: EMAIL, password: PASSWORD});
  while (records.length > 0) {
    const {rejections} = await backend.syncServer.syncPush(USER_ID, {
      records: records.splice(0, SEED_BATCH_SIZE),
    });
    if (rejections.length > 0) {
      throw new Error(`A seed record is invalid: ${rejections[0].reason}`);
    }
  }
  await dependencies.auth.signInWithEmail(EMAIL, PASSWORD);
}
