import type {Timestamp} from '../lib/Domain/dates';
import type {Language} from '../lib/Domain/profile';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface NetworkGateway {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LifecycleGateway {
  onForeground(listener: () => void): Unsubscribe;
}

export interface LinkGateway {
  /** Delivers the URL that launched the app, once, then every later URL. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  id: string;
  fireAt: Timestamp;
  title: string;
  body: string;
  /** The `magamkok://` link that a tap opens. */
  url: string;
}

export interface NotificationGateway {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Makes `reminders` the only pending notifications. `channelName` is shown by Android. */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  /** Removes pending and displayed notifications. */
  clearReminders(): Promise<void>;
  /** Delivers the URL of the reminder that launched the app, once, then of every later tap. */
  onReminderPress(listener: (url: string) => void): Unsubscribe;
}

export interface IncomingShareGateway {
  /** Delivers each shared text or link exactly once, including one that launched the app. */
  subscribe(listener: (text: string) => void): Unsubscribe;
}

export interface FileGateway {
  /** Writes into the export directory in the cache and returns the file's path. */
  writeExportFile(fileName: string, base64Content: string): Promise<string>;
  removeExportFiles(): Promise<void>;
}

export interface ShareSheetGateway {
  /** Also resolves when the user closes the sheet without sharing. */
  shareFile(filePath: string, mimeType: string): Promise<void>;
}

export interface ClipboardGateway {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface PushGateway {
  register(): Promise<string>;
  onMessage(listener: () => void): Unsubscribe;
}

/** The picker is open while it is mounted, and calls one of the two callbacks once. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  initialValue: string;
  language: Language;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
