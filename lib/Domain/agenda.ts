import {
  AGENDA_TYPES,
  createWeddingAgendaItem,
  listCampaignItems,
} from './agendaItems';
import type {AgendaItem} from './agendaItems';
import type {Campaign} from './campaign';
import {hasDateInRange} from './campaignDates';
import {compareDates, isInRange} from './dates';
import type {DateRange, LocalDate} from './dates';
import {isActive, isFinished} from './status';
import type {WeddingItem} from './weddingItem';

export interface AgendaSource {
  campaigns: readonly Campaign[];
  weddingItems: readonly WeddingItem[];
  weddingEnabled: boolean;
}

export interface Agenda {
  /** Items in the range, finished ones included, in display order. */
  items: AgendaItem[];
  /** Items that are overdue on the first day of the range, oldest first. */
  overdueItems: AgendaItem[];
}

// Sorts after every HH:mm value, so items without a time follow timed ones.
const END_OF_DAY = '24:00';

/** Every event except a visit is a deadline. */
export function isOpenDeadline(item: AgendaItem): boolean {
  return !item.isDone && item.event !== 'visit';
}

export function isOverdue(item: AgendaItem, today: LocalDate): boolean {
  return item.date < today && isOpenDeadline(item);
}

export function compareAgendaItems(
  left: AgendaItem,
  right: AgendaItem,
): number {
  return (
    compareDates(left.date, right.date) ||
    compareDates(left.time ?? END_OF_DAY, right.time ?? END_OF_DAY) ||
    AGENDA_TYPES.indexOf(left.type) - AGENDA_TYPES.indexOf(right.type) ||
    (left.title + left.key < right.title + right.key ? -1 : 1)
  );
}

/** Decides what is due. Home, Calendar, the widget, reminders and the digest all call it. */
export function buildAgenda(source: AgendaSource, range: DateRange): Agenda {
  // A finished campaign is never overdue, so years of history allocate no items.
  const candidates: AgendaItem[] = source.campaigns
    .filter(
      campaign => !isFinished(campaign) || hasDateInRange(campaign, range),
    )
    .filter(isActive)
    .flatMap(listCampaignItems);

  for (const item of source.weddingEnabled ? source.weddingItems : []) {
    if (item.deletedAt === null && item.dueAt !== null) {
      candidates.push(createWeddingAgendaItem(item, item.dueAt));
    }
  }

  return {
    items: candidates
      .filter(item => isInRange(item.date, range))
      .sort(compareAgendaItems),
    overdueItems: candidates
      .filter(item => isOverdue(item, range.start))
      .sort(compareAgendaItems),
  };
}
