import type {
  Campaign,
  Payment,
  ReviewPlatform,
  ReviewTarget,
} from '../campaign';

export interface DraftReviewTarget extends Pick<
  ReviewTarget,
  'platform' | 'otherName' | 'deadline'
> {
  /** The phrase behind `deadline`; `null` when the target inherits `reviewDeadline`. */
  quote: string | null;
}

export interface DraftFee extends Pick<
  Payment,
  'type' | 'amountKrw' | 'expectedAt' | 'hasWithholding'
> {
  quote: string;
  expectedAtQuote: string | null;
}

export type QuotedField =
  | 'visitAt'
  | 'visitWindow'
  | 'receivedAt'
  | 'draftDeadline'
  | 'publishAt'
  | 'reviewDeadline'
  | 'benefitValueKrw';

export type DraftCampaignFields = Pick<
  Campaign,
  | 'title'
  | 'kind'
  | 'visitAt'
  | 'visitWindowStart'
  | 'visitWindowEnd'
  | 'receivedAt'
  | 'draftDeadline'
  | 'publishAt'
  | 'reviewDeadline'
  | 'deadlineOffsetDays'
  | 'benefitValueKrw'
  | 'siteName'
  | 'sourceUrl'
  | 'address'
  | 'contactPhone'
  | 'keywords'
>;

export interface DraftValues extends DraftCampaignFields {
  /** The distinct platforms of `reviewTargets`. */
  platforms: ReviewPlatform[];
  reviewTargets: DraftReviewTarget[];
  fees: DraftFee[];
  /** The phrase behind each value. `reviewDeadline` also covers `deadlineOffsetDays`. */
  quotes: Partial<Record<QuotedField, string>>;
}

/** One campaign proposed from a notice. */
export interface NoticeDraft extends DraftValues {
  /**
   * Set when an inferred date is over 300 days ahead: the same draft resolved
   * into the past. The user must choose one before confirming.
   */
  previousYearValues: DraftValues | null;
}

export interface AnalyseTextRequest {
  text: string;
  timezone: string;
}

export type AnalyseTextResponse =
  | {
      drafts: NoticeDraft[];
      /** Present when the text holds more than MAX_DRAFT_COUNT campaigns. */
      isTruncated?: true;
    }
  | {error: 'unreadable'};
