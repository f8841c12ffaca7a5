import {isDeepStrictEqual} from 'node:util';
import {
  getDatePart,
  joinDateTime,
  shiftDate,
} from '../../../../lib/Domain/dates';
import type {LocalDate} from '../../../../lib/Domain/dates';
import type {
  DraftFee,
  DraftValues,
  NoticeDraft,
  QuotedField,
} from '../../../../lib/Domain/Notice/noticeDraft';
import type {StatedCampaign, StatedFee} from '../noticeExtractor';
import {dropUnsupportedValues} from './dropUnsupportedValues';
import {resolveDate} from './resolveDate';
import type {DateSearch} from './resolveDate';
import {resolveDeadlines} from './resolveDeadlines';
import {
  includeRecentPast,
  MAX_CERTAIN_LEAD_DAYS,
  resolveEventDates,
} from './resolveEventDates';

function resolveFee(fee: StatedFee, search: DateSearch): DraftFee {
  const expectedAt = resolveDate(fee.expectedAt, search);
  return {
    ...fee,
    expectedAt,
    expectedAtQuote: expectedAt && fee.expectedAt ? fee.expectedAt.quote : null,
  };
}

function omitEmptyQuotes(
  quotes: Record<QuotedField, string | null | undefined>,
): DraftValues['quotes'] {
  return Object.fromEntries(
    Object.entries(quotes).filter(([, quote]) => quote),
  );
}

function resolveValues(
  campaign: StatedCampaign,
  search: DateSearch,
): DraftValues {
  const events = resolveEventDates(campaign, search);
  const {visitDate, closingSearch, ...dates} = events;
  const {latest, reviewTargets} = resolveDeadlines(campaign, events);
  return {
    title: campaign.title,
    kind: campaign.kind,
    visitAt:
      visitDate && joinDateTime(visitDate, campaign.visitAt?.time ?? null),
    ...dates,
    reviewDeadline: latest?.date ?? null,
    deadlineOffsetDays: latest?.offsetDays ?? null,
    platforms: [...new Set(reviewTargets.map(target => target.platform))],
    reviewTargets,
    fees: campaign.fees.map(fee => resolveFee(fee, closingSearch)),
    benefitValueKrw: campaign.benefitValue?.amountKrw ?? null,
    siteName: campaign.siteName,
    sourceUrl: campaign.sourceUrl,
    address: campaign.address,
    contactPhone: campaign.contactPhone,
    keywords: campaign.keywords,
    quotes: omitEmptyQuotes({
      visitAt: visitDate && campaign.visitAt?.quote,
      visitWindow: dates.visitWindowEnd && campaign.visitWindowEnd?.quote,
      receivedAt: dates.receivedAt && campaign.receivedAt?.quote,
      draftDeadline: dates.draftDeadline && campaign.draftDeadline?.quote,
      publishAt: dates.publishAt && campaign.publishAt?.quote,
      reviewDeadline: latest?.quote,
      benefitValueKrw: campaign.benefitValue?.quote,
    }),
  };
}

function hasDateAfter(values: DraftValues, limit: LocalDate): boolean {
  return [
    values.visitAt,
    values.visitWindowEnd,
    values.draftDeadline,
    values.publishAt,
    values.reviewDeadline,
  ].some(date => date !== null && getDatePart(date) > limit);
}

/** Turns what `text` says about one campaign into a draft with calendar dates. */
export function resolveDraft(
  stated: StatedCampaign,
  text: string,
  today: LocalDate,
): NoticeDraft {
  const campaign = dropUnsupportedValues(stated, text);
  const values = resolveValues(campaign, {today});
  const certainUntil = shiftDate(today, MAX_CERTAIN_LEAD_DAYS);
  if (!hasDateAfter(values, certainUntil)) {
    return {...values, previousYearValues: null};
  }
  const pastValues = resolveValues(
    campaign,
    includeRecentPast({today, weekdaySearchEnd: certainUntil}, today),
  );
  // A written year resolves to the same date in both searches.
  return {
    ...values,
    previousYearValues: isDeepStrictEqual(values, pastValues)
      ? null
      : pastValues,
  };
}
