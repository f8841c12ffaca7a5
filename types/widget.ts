import type {AgendaType} from '../lib/Domain/agendaItems';
import type {LocalDate, Timestamp} from '../lib/Domain/dates';

export interface WidgetItem {
  title: string;
  subtitle: string;
  type: AgendaType;
  url: string;
}

export interface WidgetDay {
  date: LocalDate;
  /** The day covers `startsAt <= now < endsAt`, so native code needs no timezone. */
  startsAt: Timestamp;
  endsAt: Timestamp;
  heading: string;
  /** At most four. */
  items: WidgetItem[];
  overdueLabel: string | null;
  remainderLabel: string | null;
  /** Set when `items` is empty. */
  emptyMessage: string | null;
}

/** Fully localised: a widget only picks the current day and draws it. */
export interface WidgetSnapshot {
  days: WidgetDay[];
  /** Shown when no day covers the current time: signed out, or past the last day. */
  fallbackMessage: string;
  /** Opened by a tap outside an item. */
  url: string;
}

export interface WidgetGateway {
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
