import type {Campaign, CampaignKind, ReviewTarget} from './campaign';
import {getTargetDeadline} from './campaignDates';
import {getDatePart, getTimePart} from './dates';
import type {LocalDate, LocalTime} from './dates';
import {isFinished, isTargetPosted, needsVisitBooking} from './status';
import type {WeddingItem} from './weddingItem';

export const AGENDA_TYPES = ['campaign', 'sponsorship', 'wedding'] as const;
export type AgendaType = (typeof AGENDA_TYPES)[number];

export type CampaignEvent =
  'visit' | 'visitWindowEnd' | 'draftDeadline' | 'publish' | 'reviewDeadline';

interface AgendaItemBase {
  /** Unique within an agenda. */
  key: string;
  type: AgendaType;
  title: string;
  date: LocalDate;
  time: LocalTime | null;
  isDone: boolean;
}

export interface CampaignAgendaItem extends AgendaItemBase {
  event: CampaignEvent;
  campaign: Campaign;
  /** The targets due on `date`; empty unless `event` is `reviewDeadline`. */
  reviewTargets: ReviewTarget[];
}

export interface WeddingAgendaItem extends AgendaItemBase {
  event: 'weddingDue';
  weddingItem: WeddingItem;
}

export type AgendaItem = CampaignAgendaItem | WeddingAgendaItem;

export function getAgendaType(kind: CampaignKind): AgendaType {
  return kind === 'experience' ? 'campaign' : 'sponsorship';
}

function createCampaignItem(
  campaign: Campaign,
  event: CampaignEvent,
  date: LocalDate,
  isDone: boolean,
): CampaignAgendaItem {
  return {
    key: `${campaign.id}:${event}:${date}`,
    type: getAgendaType(campaign.kind),
    title: campaign.title,
    date,
    time: null,
    isDone,
    event,
    campaign,
    reviewTargets: [],
  };
}

function listReviewItems(campaign: Campaign): CampaignAgendaItem[] {
  const {reviewDeadline} = campaign;
  if (campaign.reviewTargets.length === 0 && reviewDeadline !== null) {
    const isDone = isFinished(campaign);
    return [
      createCampaignItem(campaign, 'reviewDeadline', reviewDeadline, isDone),
    ];
  }

  const targetsByDate = new Map<LocalDate, ReviewTarget[]>();
  for (const target of campaign.reviewTargets) {
    const date = getTargetDeadline(campaign, target);
    if (date !== null) {
      targetsByDate.set(date, [...(targetsByDate.get(date) ?? []), target]);
    }
  }
  return Array.from(targetsByDate, ([date, reviewTargets]) => {
    const isDone = reviewTargets.every(isTargetPosted);
    const item = createCampaignItem(campaign, 'reviewDeadline', date, isDone);
    return {...item, reviewTargets};
  });
}

/** Lists every dated event of one campaign, unsorted. */
export function listCampaignItems(campaign: Campaign): CampaignAgendaItem[] {
  const {visitAt, visitWindowEnd, draftDeadline, publishAt} = campaign;
  const items: CampaignAgendaItem[] = [];

  if (visitAt !== null) {
    const isDone = campaign.status !== 'scheduled';
    const date = getDatePart(visitAt);
    const item = createCampaignItem(campaign, 'visit', date, isDone);
    items.push({...item, time: getTimePart(visitAt)});
  }
  if (visitWindowEnd !== null && needsVisitBooking(campaign)) {
    items.push(
      createCampaignItem(campaign, 'visitWindowEnd', visitWindowEnd, false),
    );
  }
  if (draftDeadline !== null) {
    const isDone = campaign.draftSubmittedAt !== null || isFinished(campaign);
    items.push(
      createCampaignItem(campaign, 'draftDeadline', draftDeadline, isDone),
    );
  }
  if (publishAt !== null) {
    const isDone = isFinished(campaign);
    items.push(createCampaignItem(campaign, 'publish', publishAt, isDone));
  }
  return [...items, ...listReviewItems(campaign)];
}

export function createWeddingAgendaItem(
  weddingItem: WeddingItem,
  date: LocalDate,
): WeddingAgendaItem {
  return {
    key: `${weddingItem.id}:weddingDue:${date}`,
    type: 'wedding',
    title: weddingItem.title,
    date,
    time: null,
    isDone: weddingItem.done,
    event: 'weddingDue',
    weddingItem,
  };
}
