import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {NotificationPermission, Reminder} from '../../types/gateways';
import type {WidgetSnapshot} from '../../types/widget';

/** The state that a phone's operating system holds. It survives a page reload. */
export interface DeviceState {
  clockOffsetMs: number;
  isOffline: boolean;
  notificationPermission: NotificationPermission;
  reminders: Reminder[];
  widgetSnapshot: WidgetSnapshot | null;
  /** The last URL that the app asked another app to open. */
  lastOpenedUrl: string | null;
}

export type DeviceStore = StoreApi<DeviceState>;

export const DEVICE_STORAGE_KEY = 'preview-device';

const INITIAL_STATE: DeviceState = {
  clockOffsetMs: 0,
  isOffline: false,
  notificationPermission: 'undetermined',
  reminders: [],
  widgetSnapshot: null,
  lastOpenedUrl: null,
};

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>()(
    persist(() => INITIAL_STATE, {name: DEVICE_STORAGE_KEY}),
  );
}
