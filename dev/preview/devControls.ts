import type {Timestamp} from '../../lib/Domain/dates';
import type {NotificationPermission, Unsubscribe} from '../../types/gateways';
import type {WidgetDay} from '../../types/widget';
import type {
  DevRunDigestResponse,
  OutboxMessage,
} from '../functions/devProtocol';
import type {Login} from '../testLogins';
import type {DeviceState} from './deviceStore';
import type {PreviewDevice} from './previewDevice';

/** Acts on the app from outside, for the dev panel and the end-to-end tests. */
export interface DevControls {
  getState(): DeviceState;
  subscribe(listener: () => void): Unsubscribe;
  getNow(): Timestamp;
  /** Sets the device's and the server's clock, which keep running. `null` resets them. */
  setClock(now: Timestamp | null): Promise<void>;
  setOffline(isOffline: boolean): void;
  /** Also emits foreground, as returning from the system settings does. */
  setNotificationPermission(permission: NotificationPermission): void;
  emitForeground(): void;
  shareText(text: string): void;
  openLink(url: string): void;
  pressReminder(url: string): void;
  sendPush(): void;
  /** `null` when the widget shows its fallback message. */
  getWidgetDay(): WidgetDay | null;
  signIn(login: Login): Promise<void>;
  listOutbox(): Promise<OutboxMessage[]>;
  runDigest(): Promise<DevRunDigestResponse>;
  runPurge(): Promise<void>;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}

export function createDevControls({
  dependencies: {auth, clock},
  devCallables,
  events,
  lifecycle,
  push,
  store,
}: PreviewDevice): DevControls {
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getNow: clock.getNow,
    async setClock(now) {
      const offsetMs = now === null ? 0 : now - Date.now();
      await devCallables.devSetClock({offsetMs});
      store.setState({clockOffsetMs: offsetMs});
      lifecycle.emitForeground();
    },
    setOffline(isOffline) {
      store.setState({isOffline});
    },
    setNotificationPermission(notificationPermission) {
      store.setState({notificationPermission});
      lifecycle.emitForeground();
    },
    emitForeground: lifecycle.emitForeground,
    shareText: events.share.emit,
    openLink: events.link.emit,
    pressReminder: events.reminder.emit,
    sendPush: push.emitMessage,
    getWidgetDay() {
      const now = clock.getNow();
      const days = store.getState().widgetSnapshot?.days ?? [];
      return days.find(day => day.startsAt <= now && now < day.endsAt) ?? null;
    },
    signIn: ({email, password}) => auth.signInWithEmail(email, password),
    listOutbox: async () => (await devCallables.devListOutbox()).messages,
    runDigest: devCallables.devRunDigest,
    runPurge: devCallables.devRunPurge,
  };
}
