import {compareAgendaItems, isOpenDeadline} from './agenda';
import {listCampaignItems} from './agendaItems';
import type {CampaignAgendaItem} from './agendaItems';
import type {Campaign, CampaignStatus, ReviewPlatform} from './campaign';
import {compareDates, MAX_DATE} from './dates';
import type {LocalDate} from './dates';
import {toSearchKey} from './Input/text';
import {isOpen} from './status';

export interface CampaignFilter {
  query: string;
  /** `open` matches every status before posted. */
  status: CampaignStatus | 'open' | null;
  platform: ReviewPlatform | null;
  siteName: string | null;
}

export const EMPTY_CAMPAIGN_FILTER: CampaignFilter = {
  query: '',
  status: null,
  platform: null,
  siteName: null,
};

// Records are immutable, so a cached key stays valid for the life of its campaign object.
const searchKeyCache = new WeakMap<Campaign, string>();

function getSearchKey(campaign: Campaign): string {
  let searchKey = searchKeyCache.get(campaign);
  if (searchKey === undefined) {
    const {title, brand, siteName, notes} = campaign;
    searchKey = toSearchKey([title, brand, siteName, notes].join('\0'));
    searchKeyCache.set(campaign, searchKey);
  }
  return searchKey;
}

/** Returns the campaign's earliest overdue or upcoming item. */
export function findNextItem(
  campaign: Campaign,
  today: LocalDate,
): CampaignAgendaItem | null {
  if (!isOpen(campaign)) {
    return null;
  }
  const [nextItem] = listCampaignItems(campaign)
    .filter(
      item => isOpenDeadline(item) || (!item.isDone && item.date >= today),
    )
    .sort(compareAgendaItems);
  return nextItem ?? null;
}

/** Lists open campaigns by their next date, then the others newest first. Deleted ones are left out. */
export function sortCampaigns(
  campaigns: readonly Campaign[],
  today: LocalDate,
): Campaign[] {
  const openEntries: {campaign: Campaign; nextDate: LocalDate}[] = [];
  const closedCampaigns: Campaign[] = [];
  for (const campaign of campaigns) {
    if (isOpen(campaign)) {
      const nextDate = findNextItem(campaign, today)?.date ?? MAX_DATE;
      openEntries.push({campaign, nextDate});
    } else if (campaign.deletedAt === null) {
      closedCampaigns.push(campaign);
    }
  }
  return openEntries
    .sort((left, right) => compareDates(left.nextDate, right.nextDate))
    .map(entry => entry.campaign)
    .concat(
      closedCampaigns.sort((left, right) => right.createdAt - left.createdAt),
    );
}

function hasStatus(
  campaign: Campaign,
  status: CampaignStatus | 'open',
): boolean {
  return status === 'open' ? isOpen(campaign) : campaign.status === status;
}

export function filterCampaigns(
  campaigns: readonly Campaign[],
  {query, status, platform, siteName}: CampaignFilter,
): Campaign[] {
  const queryKey = toSearchKey(query);
  return campaigns.filter(
    campaign =>
      (status === null || hasStatus(campaign, status)) &&
      (siteName === null || campaign.siteName === siteName) &&
      (platform === null ||
        campaign.reviewTargets.some(target => target.platform === platform)) &&
      (queryKey === '' || getSearchKey(campaign).includes(queryKey)),
  );
}

/** Lists the campaign sites in use, most frequent first. */
export function listSiteNames(campaigns: readonly Campaign[]): string[] {
  const counts = new Map<string, number>();
  for (const {siteName, deletedAt} of campaigns) {
    if (siteName !== null && deletedAt === null) {
      counts.set(siteName, (counts.get(siteName) ?? 0) + 1);
    }
  }
  return Array.from(counts)
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([siteName]) => siteName);
}
