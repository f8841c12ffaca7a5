import type {Reminder} from '../../../../types/gateways';

// The values of Notifee's AuthorizationStatus.
export const NOT_DETERMINED = -1;
export const DENIED = 0;
export const AUTHORIZED = 1;

export function buildReminder(
  id: string,
  fields: Partial<Reminder> = {},
): Reminder {
  return {
    id,
    fireAt: Date.parse('2099-05-12T09:00:00+09:00'),
    title: 'Due tomorrow',
    body: 'Blog review',
    url: `magamkok://campaign/${id}`,
    ...fields,
  };
}

function createNativeModule(settings) {
  const triggers = new Map();
  return {
    ANDROID_API_LEVEL: 34,
    triggers,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn(async () => triggers.clear()),
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => triggers.delete(id)),
    cancelTriggerNotification: async id => triggers.delete(id),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: async (notification, trigger) =>
      triggers.set(notification.id, {notification, trigger}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: async () => settings,
    getTriggerNotifications: async () => [...triggers.values()],
    isChannelBlocked: jest.fn(async () => false),
    openNotificationSettings: jest.fn(async () => {}),
    requestPermission: jest.fn(async () => settings),
  };
}

/** Loads the gateway and Notifee's real JavaScript, with its validation, over a fake native module. */
export function loadNotificationGateway({
  platform = 'android',
  apiLevel = 34,
  authorizationStatus = AUTHORIZED,
  canScheduleExactAlarms = false,
} = {}) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest'),
  );
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const settings = {
    authorizationStatus,
    android: {alarm: Number(canScheduleExactAlarms)},
  };
  const nativeModule = createNativeModule(settings);
  NativeModules.NotifeeApiModule = nativeModule;
  const {
    createNotificationGateway,
  } = require('../../../../lib/Native/Notifications/notificationGateway');

  const eventName = 'app.notifee.notification-event';
  return {
    gateway: createNotificationGateway(),
    Linking,
    nativeModule,
    notifee: require('@notifee/react-native'),
    settings,
    emitForegroundEvent: event => DeviceEventEmitter.emit(eventName, event),
    emitBackgroundEvent(event) {
      const getTask = new Map(registerHeadlessTask.mock.calls).get(eventName);
      return getTask()(event);
    },
  };
}
