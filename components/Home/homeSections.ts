import {AGENDA_TYPES} from '../../lib/Domain/agendaItems';
import type {AgendaItem} from '../../lib/Domain/agendaItems';
import type {Campaign} from '../../lib/Domain/campaign';
import type {HomeSummary} from '../../lib/Domain/homeSummary';
import type {PaymentEntry} from '../../lib/Domain/payments';
import type {Translator} from '../../locales';
import type {ListSection} from '../Common/SectionedList';

export type HomeEntry = {key: string} & (
  | {type: 'groupLabel' | 'message'; text: string}
  | {type: 'agendaItem'; item: AgendaItem; showsDate: boolean}
  | {type: 'unbooked' | 'undated'; campaign: Campaign}
  | ({type: 'payment'} & PaymentEntry)
);

const SECTION_KEYS = [
  'overdue',
  'today',
  'upcoming',
  'unbooked',
  'undated',
  'latePayments',
] as const;

function toAgendaEntries(items: AgendaItem[], showsDate: boolean): HomeEntry[] {
  return items.map(item => ({
    key: item.key,
    type: 'agendaItem',
    item,
    showsDate,
  }));
}

function toGroupedEntries(
  items: AgendaItem[],
  showsDate: boolean,
  t: Translator,
): HomeEntry[] {
  return AGENDA_TYPES.map(type => items.filter(item => item.type === type))
    .filter(group => group.length > 0)
    .flatMap<HomeEntry>(group => [
      {
        key: `label:${group[0].key}`,
        type: 'groupLabel',
        text: t(`agenda.type.${group[0].type}`),
      },
      ...toAgendaEntries(group, showsDate),
    ]);
}

function toCampaignEntries(
  campaigns: Campaign[],
  type: 'unbooked' | 'undated',
): HomeEntry[] {
  return campaigns.map(campaign => ({key: campaign.id, type, campaign}));
}

export function buildHomeSections(
  summary: HomeSummary,
  t: Translator,
): ListSection<HomeEntry>[] {
  const entries: Record<(typeof SECTION_KEYS)[number], HomeEntry[]> = {
    overdue: toGroupedEntries(summary.overdueItems, true, t),
    today:
      summary.todayItems.length > 0
        ? toGroupedEntries(summary.todayItems, false, t)
        : [{key: 'nothingDue', type: 'message', text: t('agenda.nothingDue')}],
    upcoming: toAgendaEntries(summary.upcomingItems, true),
    unbooked: toCampaignEntries(summary.unbookedCampaigns, 'unbooked'),
    undated: toCampaignEntries(summary.undatedCampaigns, 'undated'),
    latePayments: summary.latePayments.map(entry => ({
      key: entry.payment.id,
      type: 'payment',
      ...entry,
    })),
  };
  return SECTION_KEYS.map(key => ({
    key,
    title: t(`home.section.${key}`),
    items: entries[key],
  }));
}
