import {isLocalDate, isLocalTime} from '../../../../lib/Domain/dates';
import {
  amountSchema,
  lineSchema,
  nameSchema,
} from '../../../../lib/Domain/fieldSchemas';
import {toSearchKey} from '../../../../lib/Domain/Input/text';
import {parseWebUrl} from '../../../../lib/Domain/Input/webUrl';
import {
  MAX_DEADLINE_OFFSET_DAYS,
  MAX_EDITABLE_CHILD_COUNT,
  MAX_KEYWORD_COUNT,
  MAX_TITLE_LENGTH,
} from '../../../../lib/Domain/limits';
import type {
  StatedAmount,
  StatedCampaign,
  StatedDate,
  StatedDeadline,
} from '../noticeExtractor';

function isQuoted(quote: string, textKey: string): boolean {
  const quoteKey = toSearchKey(quote);
  return quoteKey !== '' && textKey.includes(quoteKey);
}

/** Catches a real phrase that is offered as evidence for another day. */
function isDayQuoted({day, isMonthEnd, dayOffset, quote}: StatedDate): boolean {
  const numbers = quote.match(/\d{1,2}/g)?.map(Number) ?? [];
  // With a dayOffset the quote is the period, and the day is written elsewhere.
  return (
    day === null || isMonthEnd || Boolean(dayOffset) || numbers.includes(day)
  );
}

/** A timestamp shows its year as "2027", or as the end of "5/25/27". */
function isYearWritten(date: string, textKey: string): boolean {
  return [date.slice(0, 4), `/${date.slice(2, 4)}`].some(year =>
    textKey.includes(year),
  );
}

function checkDate(
  date: StatedDate | null,
  textKey: string,
): StatedDate | null {
  if (date === null || !isQuoted(date.quote, textKey) || !isDayQuoted(date)) {
    return null;
  }
  const {time, writtenOn} = date;
  return {
    ...date,
    time: time !== null && isLocalTime(time) ? time : null,
    writtenOn:
      writtenOn !== null &&
      isLocalDate(writtenOn) &&
      isYearWritten(writtenOn, textKey)
        ? writtenOn
        : null,
  };
}

function checkDeadline(
  {date, offset}: StatedDeadline,
  textKey: string,
): StatedDeadline {
  const isOffsetValid =
    offset !== null &&
    isQuoted(offset.quote, textKey) &&
    offset.dayCount >= 0 &&
    offset.dayCount <= MAX_DEADLINE_OFFSET_DAYS;
  return {
    date: checkDate(date, textKey),
    offset: isOffsetValid ? offset : null,
  };
}

function isAmountValid(
  {amountKrw, quote}: StatedAmount,
  textKey: string,
): boolean {
  return amountSchema.allows(amountKrw) && isQuoted(quote, textKey);
}

function truncateTitle(title: string): string {
  // The slice may split a surrogate pair.
  return title
    .trim()
    .slice(0, MAX_TITLE_LENGTH)
    .replace(/\p{Surrogate}$/u, '\ufffd');
}

/** Removes every value that `text` does not contain or that `campaignSchema` would reject. */
export function dropUnsupportedValues(
  campaign: StatedCampaign,
  text: string,
): StatedCampaign {
  const textKey = toSearchKey(text);
  const {benefitValue, sourceUrl} = campaign;

  function checkText(value: string | null, schema = nameSchema): string | null {
    return schema.allows(value) && isQuoted(value, textKey) ? value : null;
  }

  return {
    title: truncateTitle(campaign.title) || truncateTitle(text.split('\n')[0]),
    kind: campaign.kind,
    visitAt: checkDate(campaign.visitAt, textKey),
    visitWindowStart: checkDate(campaign.visitWindowStart, textKey),
    visitWindowEnd: checkDate(campaign.visitWindowEnd, textKey),
    receivedAt: checkDate(campaign.receivedAt, textKey),
    draftDeadline: checkDate(campaign.draftDeadline, textKey),
    publishAt: checkDate(campaign.publishAt, textKey),
    reviewDeadline: checkDeadline(campaign.reviewDeadline, textKey),
    reviewTargets: campaign.reviewTargets
      .slice(0, MAX_EDITABLE_CHILD_COUNT)
      .map(({platform, otherName, deadline}) => ({
        platform,
        otherName:
          platform === 'other' && nameSchema.allows(otherName)
            ? otherName
            : null,
        deadline: checkDeadline(deadline, textKey),
      })),
    fees: campaign.fees
      .filter(fee => isAmountValid(fee, textKey))
      .slice(0, MAX_EDITABLE_CHILD_COUNT)
      .map(fee => ({
        ...fee,
        hasWithholding: fee.hasWithholding && fee.type !== 'reimbursement',
        expectedAt: checkDate(fee.expectedAt, textKey),
      })),
    benefitValue:
      benefitValue && isAmountValid(benefitValue, textKey)
        ? benefitValue
        : null,
    siteName: checkText(campaign.siteName),
    sourceUrl:
      sourceUrl && isQuoted(sourceUrl, textKey) ? parseWebUrl(sourceUrl) : null,
    address: checkText(campaign.address, lineSchema),
    contactPhone: checkText(campaign.contactPhone),
    keywords: [...new Set(campaign.keywords)]
      .slice(0, MAX_KEYWORD_COUNT)
      .flatMap(keyword => checkText(keyword) ?? []),
  };
}
