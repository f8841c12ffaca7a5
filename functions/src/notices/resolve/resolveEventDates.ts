import {shiftDate} from '../../../../lib/Domain/dates';
import type {LocalDate} from '../../../../lib/Domain/dates';
import {listStatedDeadlines} from '../noticeExtractor';
import type {StatedCampaign, StatedDate} from '../noticeExtractor';
import {resolveDate} from './resolveDate';
import type {DateSearch} from './resolveDate';

/** An inferred date further ahead than this may as well be in the recent past. */
export const MAX_CERTAIN_LEAD_DAYS = 300;
export const RECENT_PAST_DAYS = 365 - MAX_CERTAIN_LEAD_DAYS;
const SHORTEST_MONTH_DAYS = 28;
/** A receipt day without a month may lie this far in the past. */
const RECEIPT_LOOKBACK_DAYS = SHORTEST_MONTH_DAYS / 2;

export interface EventDates {
  visitDate: LocalDate | null;
  visitWindowStart: LocalDate | null;
  visitWindowEnd: LocalDate | null;
  receivedAt: LocalDate | null;
  draftDeadline: LocalDate | null;
  publishAt: LocalDate | null;
  /** Resolves deadlines and payment dates into the same year as the dates above. */
  closingSearch: DateSearch;
}

/** The nearest closing date fixes the year for the whole campaign. */
function findAnchorDate(
  campaign: StatedCampaign,
  search: DateSearch,
): LocalDate | null {
  const closingDates = [
    ...listStatedDeadlines(campaign).map(({date}) => date),
    campaign.publishAt,
    campaign.visitWindowEnd,
  ].flatMap(stated => resolveDate(stated, search) ?? []);
  return closingDates.sort()[0] ?? null;
}

/** Resolves a date that precedes `end`, even when that puts it before today. */
function resolveDateBefore(
  stated: StatedDate | null,
  end: LocalDate | null,
  search: DateSearch,
): LocalDate | null {
  const nextDate = resolveDate(stated, search);
  if (
    end === null ||
    (stated?.month === null && nextDate !== null && nextDate <= end)
  ) {
    return nextDate;
  }
  return resolveDate(stated, {
    ...search,
    yearSearchStart: shiftDate(end, -MAX_CERTAIN_LEAD_DAYS),
    monthSearchStart: shiftDate(end, 1 - SHORTEST_MONTH_DAYS),
  });
}

export function includeRecentPast(
  search: DateSearch,
  date: LocalDate,
): DateSearch {
  return {...search, yearSearchStart: shiftDate(date, -RECENT_PAST_DAYS)};
}

/** A past visit stays in this year until the deadline that counts from it has passed. */
function includeOpenOffset(
  search: DateSearch,
  campaign: StatedCampaign,
): DateSearch {
  const dayCount = Math.max(
    ...listStatedDeadlines(campaign).map(({offset}) => offset?.dayCount ?? 0),
  );
  const start =
    search.yearSearchStart ??
    shiftDate(campaign.visitAt?.writtenOn ?? search.today, -dayCount);
  return {...search, yearSearchStart: start};
}

export function resolveEventDates(
  campaign: StatedCampaign,
  search: DateSearch,
): EventDates {
  // In "10월 28일 방문, 후기는 5일까지" the deadline's month follows from the visit.
  const isVisitDayOnly =
    campaign.visitAt?.month === null && campaign.visitAt.day !== null;
  const visitSearch = isVisitDayOnly
    ? search
    : includeRecentPast(search, search.today);
  const afterVisitSearch = {
    ...search,
    monthSearchStart: resolveDate(campaign.visitAt, visitSearch) ?? undefined,
  };
  const anchorDate = findAnchorDate(campaign, afterVisitSearch);
  const closingSearch =
    anchorDate === null
      ? afterVisitSearch
      : includeRecentPast(afterVisitSearch, anchorDate);

  const visitWindowEnd = resolveDate(campaign.visitWindowEnd, closingSearch);
  const windowStart = resolveDateBefore(
    campaign.visitWindowStart,
    visitWindowEnd,
    search,
  );
  const isWindowReversed =
    windowStart !== null &&
    visitWindowEnd !== null &&
    windowStart > visitWindowEnd;

  return {
    visitDate: resolveDateBefore(
      campaign.visitAt,
      anchorDate,
      includeOpenOffset(search, campaign),
    ),
    visitWindowStart: isWindowReversed ? null : windowStart,
    visitWindowEnd,
    // A notice usually reports a receipt that has already happened.
    receivedAt: resolveDateBefore(campaign.receivedAt, anchorDate, {
      ...includeRecentPast(search, search.today),
      monthSearchStart: shiftDate(
        campaign.receivedAt?.writtenOn ?? search.today,
        -RECEIPT_LOOKBACK_DAYS,
      ),
    }),
    draftDeadline: resolveDateBefore(
      campaign.draftDeadline,
      anchorDate,
      search,
    ),
    publishAt: resolveDate(campaign.publishAt, closingSearch),
    closingSearch,
  };
}
