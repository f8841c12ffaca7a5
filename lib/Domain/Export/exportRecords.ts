import {getAgendaType} from '../agendaItems';
import type {Campaign, ReviewTarget} from '../campaign';
import {hasDateInRange} from '../campaignDates';
import {
  compareDates,
  getZonedDate,
  isInRange,
  MAX_DATE,
  MIN_DATE,
} from '../dates';
import type {DateRange, LocalDate} from '../dates';
import {getActivityDate} from '../Earnings/benefitTotals';
import {isPaymentCounted} from '../payments';
import type {PaymentEntry} from '../payments';
import type {ExportRange} from './exportRequest';

export interface ProgressEntry {
  campaign: Campaign;
  /** `null` for a sponsorship with no review target. */
  target: ReviewTarget | null;
}

/** The rows of each sheet, oldest first and undated ones last. */
export interface ExportRecords {
  campaigns: Campaign[];
  progress: ProgressEntry[];
  settlements: PaymentEntry[];
}

const ALL_DATES: DateRange = {start: MIN_DATE, end: MAX_DATE};

function isCampaignInRange(
  campaign: Campaign,
  range: DateRange,
  timezone: string,
): boolean {
  return hasDateInRange(campaign, ALL_DATES)
    ? hasDateInRange(campaign, range)
    : isInRange(getZonedDate(campaign.createdAt, timezone), range);
}

function listProgressEntries(campaign: Campaign): ProgressEntry[] {
  return campaign.reviewTargets.length === 0
    ? [{campaign, target: null}]
    : campaign.reviewTargets.map(target => ({campaign, target}));
}

function listCountedPayments(campaign: Campaign): PaymentEntry[] {
  return campaign.payments
    .filter(payment => isPaymentCounted(campaign, payment))
    .map(payment => ({campaign, payment}));
}

function sortByDate<Item>(
  items: Item[],
  getDate: (item: Item) => LocalDate | null,
): Item[] {
  return items
    .map(item => ({item, date: getDate(item) ?? MAX_DATE}))
    .sort((left, right) => compareDates(left.date, right.date))
    .map(entry => entry.item);
}

/** `timezone` converts the `createdAt` of a campaign with no date. */
export function selectExportRecords(
  allCampaigns: readonly Campaign[],
  range: ExportRange,
  timezone: string,
): ExportRecords {
  let campaigns = allCampaigns.filter(campaign => campaign.deletedAt === null);
  let settlements = campaigns.flatMap(listCountedPayments);
  if (range !== 'all') {
    campaigns = campaigns.filter(campaign =>
      isCampaignInRange(campaign, range, timezone),
    );
    const campaignsInRange = new Set(campaigns);
    settlements = settlements.filter(
      ({campaign, payment}) =>
        campaignsInRange.has(campaign) ||
        isInRange(payment.expectedAt, range) ||
        isInRange(payment.settledAt, range),
    );
  }

  const sortedCampaigns = sortByDate(campaigns, getActivityDate);
  return {
    campaigns: sortedCampaigns,
    progress: sortedCampaigns
      .filter(campaign => getAgendaType(campaign.kind) === 'sponsorship')
      .flatMap(listProgressEntries),
    settlements: sortByDate(
      settlements,
      ({payment}) => payment.expectedAt ?? payment.settledAt,
    ),
  };
}
