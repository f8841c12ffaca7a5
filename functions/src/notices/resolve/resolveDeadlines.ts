import {
  compareDates,
  isLocalDate,
  shiftDate,
} from '../../../../lib/Domain/dates';
import type {LocalDate} from '../../../../lib/Domain/dates';
import type {DraftReviewTarget} from '../../../../lib/Domain/Notice/noticeDraft';
import type {
  StatedCampaign,
  StatedDeadline,
  StatedOffset,
} from '../noticeExtractor';
import {resolveDate} from './resolveDate';
import type {EventDates} from './resolveEventDates';

interface Deadline {
  date: LocalDate | null;
  offsetDays: number | null;
  quote: string;
}

export interface Deadlines {
  latest: Deadline | null;
  reviewTargets: DraftReviewTarget[];
}

function resolveOffset(
  {base, dayCount, quote}: StatedOffset,
  {visitDate, receivedAt}: EventDates,
): Deadline | null {
  // A saved campaign counts its offset from this date, whatever base the notice names.
  const campaignBaseDate = visitDate ?? receivedAt;
  const baseDate = {
    visit: visitDate,
    receipt: receivedAt,
    unspecified: campaignBaseDate,
  }[base];
  const date = baseDate && shiftDate(baseDate, dayCount);
  const offsetDays = baseDate === campaignBaseDate ? dayCount : null;
  const isUsable = date === null ? offsetDays !== null : isLocalDate(date);
  return isUsable ? {date, offsetDays, quote} : null;
}

function resolveDeadline(
  stated: StatedDeadline,
  events: EventDates,
): Deadline | null {
  const date = resolveDate(stated.date, events.closingSearch);
  // The form rejects a deadline before the visit.
  if (stated.date && date !== null && date >= (events.visitDate ?? date)) {
    return {date, offsetDays: null, quote: stated.date.quote};
  }
  return stated.offset && resolveOffset(stated.offset, events);
}

function compareDeadlines(left: Deadline, right: Deadline): number {
  return (
    compareDates(left.date ?? '', right.date ?? '') ||
    (left.offsetDays ?? 0) - (right.offsetDays ?? 0)
  );
}

/** The campaign takes the latest deadline; a target keeps its own only when it is earlier. */
export function resolveDeadlines(
  campaign: StatedCampaign,
  events: EventDates,
): Deadlines {
  const sharedDeadline = resolveDeadline(campaign.reviewDeadline, events);
  const targetDeadlines = campaign.reviewTargets.map(target => {
    const own = resolveDeadline(target.deadline, events);
    return own === null || (own.date === null && sharedDeadline?.date)
      ? sharedDeadline
      : own;
  });
  const latest =
    targetDeadlines
      .flatMap(deadline => deadline ?? [])
      .sort(compareDeadlines)
      .at(-1) ?? sharedDeadline;

  const reviewTargets = campaign.reviewTargets.map(
    ({platform, otherName}, index) => {
      const own = targetDeadlines[index];
      return own?.date && own.date !== latest?.date
        ? {platform, otherName, deadline: own.date, quote: own.quote}
        : {platform, otherName, deadline: null, quote: null};
    },
  );
  return {latest, reviewTargets};
}
