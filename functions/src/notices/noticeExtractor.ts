import {type} from 'arktype';
import {
  CAMPAIGN_KINDS,
  PAYMENT_TYPES,
  REVIEW_PLATFORMS,
} from '../../../lib/Domain/campaign';

// Every field is required and nullable, because strict structured output has no optional fields.

const statedDateSchema = type({
  '+': 'reject',
  year: 'number.integer | null',
  month: 'number.integer | null',
  day: 'number.integer | null',
  /** 0 is Sunday. */
  weekday: '0 <= number.integer <= 6 | null',
  isMonthEnd: 'boolean',
  monthOffset: '-12 <= number.integer <= 12 | null',
  weekOffset: '-52 <= number.integer <= 52 | null',
  /** Added to the date that the other parts give, or to the day of writing. */
  dayOffset: '-999 <= number.integer <= 999 | null',
  /** `HH:mm`. */
  time: 'string | null',
  /** `YYYY-MM-DD` from the message's own timestamp; `null` means today. */
  writtenOn: 'string | null',
  quote: 'string',
});

const statedOffsetSchema = type({
  '+': 'reject',
  dayCount: 'number.integer',
  base: "'visit' | 'receipt' | 'unspecified'",
  quote: 'string',
});

const statedDeadlineSchema = type({
  '+': 'reject',
  date: statedDateSchema.or('null'),
  offset: statedOffsetSchema.or('null'),
});

const statedTargetSchema = type({
  '+': 'reject',
  platform: type.enumerated(...REVIEW_PLATFORMS),
  otherName: 'string | null',
  deadline: statedDeadlineSchema,
});

const statedAmountSchema = type({
  '+': 'reject',
  amountKrw: 'number.integer',
  quote: 'string',
});

const statedFeeSchema = type({
  '+': 'reject',
  type: type.enumerated(...PAYMENT_TYPES),
  amountKrw: 'number.integer',
  hasWithholding: 'boolean',
  expectedAt: statedDateSchema.or('null'),
  quote: 'string',
});

export const statedCampaignSchema = type({
  '+': 'reject',
  title: 'string',
  kind: type.enumerated(...CAMPAIGN_KINDS),
  visitAt: statedDateSchema.or('null'),
  visitWindowStart: statedDateSchema.or('null'),
  visitWindowEnd: statedDateSchema.or('null'),
  receivedAt: statedDateSchema.or('null'),
  draftDeadline: statedDateSchema.or('null'),
  publishAt: statedDateSchema.or('null'),
  /** Applies to every review target that has no deadline of its own. */
  reviewDeadline: statedDeadlineSchema,
  reviewTargets: statedTargetSchema.array(),
  fees: statedFeeSchema.array(),
  benefitValue: statedAmountSchema.or('null'),
  siteName: 'string | null',
  sourceUrl: 'string | null',
  address: 'string | null',
  contactPhone: 'string | null',
  keywords: 'string[]',
});

export type StatedDate = typeof statedDateSchema.infer;
export type StatedOffset = typeof statedOffsetSchema.infer;
export type StatedDeadline = typeof statedDeadlineSchema.infer;
export type StatedTarget = typeof statedTargetSchema.infer;
export type StatedAmount = typeof statedAmountSchema.infer;
export type StatedFee = typeof statedFeeSchema.infer;
/** What a notice says about one campaign, before any date arithmetic. */
export type StatedCampaign = typeof statedCampaignSchema.infer;

export const UNSTATED_DATE_PARTS: Omit<StatedDate, 'quote'> = {
  year: null,
  month: null,
  day: null,
  weekday: null,
  isMonthEnd: false,
  monthOffset: null,
  weekOffset: null,
  dayOffset: null,
  time: null,
  writtenOn: null,
};

/** Returns the common deadline, then the deadline of each review target. */
export function listStatedDeadlines({
  reviewDeadline,
  reviewTargets,
}: StatedCampaign): StatedDeadline[] {
  return [reviewDeadline, ...reviewTargets.map(target => target.deadline)];
}

export interface NoticeExtractor {
  /** `text` is the result of `normalizeNotice`. Campaigns are in text order. */
  extractCampaigns(text: string): Promise<StatedCampaign[]>;
}

/** An extraction failure whose message holds no notice text and is safe to log. */
export class ExtractionError extends Error {
  name = 'ExtractionError';
}
