import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import {v4 as generateUuid} from 'uuid';
import {createServerGateways} from '../../lib/Apis/serverGateways';
import type {Dependencies, Logger} from '../../types/dependencies';
import {createDevCallables} from '../devCallables';
import {createEmulatorClient} from '../emulatorClient';
import {createFakePushGateway} from '../fakePushGateway';
import type {FakePushGateway} from '../fakePushGateway';
import type {DevCallables} from '../functions/devProtocol';
import {createDeviceStore} from './deviceStore';
import type {DeviceStore} from './deviceStore';
import {BrowserDateTimePicker} from './standIns/BrowserDateTimePicker';
import {createDeviceEvents} from './standIns/deviceEvents';
import type {DeviceEvents} from './standIns/deviceEvents';
import {createBrowserFileSharing} from './standIns/fileSharing';
import {createBrowserLifecycle} from './standIns/lifecycle';
import type {BrowserLifecycle} from './standIns/lifecycle';
import {addOfflineFailures, createBrowserNetwork} from './standIns/network';
import {createBrowserNotifications} from './standIns/notifications';

export interface PreviewDevice {
  dependencies: Dependencies;
  devCallables: DevCallables;
  events: DeviceEvents;
  lifecycle: BrowserLifecycle;
  push: FakePushGateway;
  store: DeviceStore;
}

export function createPreviewDevice(): PreviewDevice {
  const store = createDeviceStore();
  const events = createDeviceEvents();
  const lifecycle = createBrowserLifecycle();
  const push = createFakePushGateway();
  const logger: Logger = {logError: console.error};
  const openStorage = createAsyncStorage;
  const client = createEmulatorClient(
    window.location.hostname,
    browserLocalPersistence,
  );
  const serverGateways = createServerGateways(client, {logger, openStorage});

  const dependencies: Dependencies = {
    ...addOfflineFailures(serverGateways, store),
    ...createBrowserFileSharing(),
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText(text) {
        navigator.clipboard
          .writeText(text)
          .catch(error => logger.logError('Clipboard write failed', error));
      },
    },
    clock: {getNow: () => Date.now() + store.getState().clockOffsetMs},
    DateTimePicker: BrowserDateTimePicker,
    deviceLocale: {
      language: navigator.language.startsWith('ko') ? 'ko' : 'en',
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    generateId: () => generateUuid(),
    incomingShares: {subscribe: events.share.subscribe},
    lifecycle,
    links: {
      subscribe: events.link.subscribe,
      async openUrl(url) {
        store.setState({lastOpenedUrl: url});
        window.open(url, '_blank', 'noopener');
      },
    },
    logger,
    network: createBrowserNetwork(store),
    notifications: createBrowserNotifications(store, events.reminder.subscribe),
    openStorage,
    push,
    widget: {
      async publishSnapshot(widgetSnapshot) {
        store.setState({widgetSnapshot});
      },
    },
  };
  const devCallables = createDevCallables(client.functions);
  return {dependencies, devCallables, events, lifecycle, push, store};
}
