import type {ComponentType} from 'react';
import type {Timestamp} from '../lib/Domain/dates';
import type {Language} from '../lib/Domain/profile';
import type {
  ClipboardGateway,
  DateTimePickerProps,
  FileGateway,
  IncomingShareGateway,
  KeyValueStorage,
  LifecycleGateway,
  LinkGateway,
  NetworkGateway,
  NotificationGateway,
  PushGateway,
  ShareSheetGateway,
} from './gateways';
import type {AuthGateway, ServerApi} from './server';
import type {WidgetGateway} from './widget';

export interface Clock {
  getNow(): Timestamp;
}

export interface DeviceLocale {
  language: Language;
  timezone: string;
}

export interface Logger {
  logError(message: string, error: unknown): void;
}

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface Dependencies {
  api: ServerApi;
  auth: AuthGateway;
  clipboard: ClipboardGateway;
  clock: Clock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceLocale: DeviceLocale;
  files: FileGateway;
  generateId(): string;
  incomingShares: IncomingShareGateway;
  lifecycle: LifecycleGateway;
  links: LinkGateway;
  logger: Logger;
  network: NetworkGateway;
  notifications: NotificationGateway;
  openStorage(databaseName: string): KeyValueStorage;
  push: PushGateway | null;
  shareSheet: ShareSheetGateway;
  widget: WidgetGateway;
}
