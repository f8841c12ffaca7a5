import {type} from 'arktype';
import {
  amountSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  lineSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
  titleSchema,
  webUrlSchema,
} from './fieldSchemas';
import {
  MAX_DEADLINE_OFFSET_DAYS,
  MAX_KEYWORD_COUNT,
  MAX_MISSION_COUNT,
  MAX_NOTICE_LENGTH,
  MAX_REMOVED_CHILD_COUNT,
  MAX_STORED_CHILD_COUNT,
} from './limits';

export const CAMPAIGN_KINDS = [
  'experience',
  'productSponsor',
  'visitSponsor',
  'articlePublish',
] as const;

export const CAMPAIGN_STATUSES = [
  'selected',
  'scheduled',
  'visited',
  'drafting',
  'posted',
  'settled',
  'cancelled',
] as const;

export const REVIEW_PLATFORMS = ['blog', 'instagram', 'other'] as const;

export const PAYMENT_TYPES = [
  'articleFee',
  'sponsorFee',
  'reimbursement',
  'other',
] as const;

const reviewTargetSchema = type({
  '+': 'reject',
  id: idSchema,
  campaignId: idSchema,
  platform: type.enumerated(...REVIEW_PLATFORMS),
  otherName: nameSchema.or('null'),
  /** `null` inherits the campaign's `reviewDeadline`. */
  deadline: dateSchema.or('null'),
  postedUrl: webUrlSchema.or('null'),
  postedAt: timestampSchema.or('null'),
  updatedAt: timestampSchema,
});

const paymentSchema = type({
  '+': 'reject',
  id: idSchema,
  campaignId: idSchema,
  type: type.enumerated(...PAYMENT_TYPES),
  amountKrw: amountSchema,
  hasWithholding: 'boolean',
  expectedAt: dateSchema.or('null'),
  settled: 'boolean',
  settledAt: dateSchema.or('null'),
  updatedAt: timestampSchema,
});

const removedChildSchema = type({
  '+': 'reject',
  id: idSchema,
  deletedAt: timestampSchema,
});

const missionSchema = type({'+': 'reject', text: lineSchema, done: 'boolean'});

export const campaignSchema = type({
  '+': 'reject',
  id: idSchema,
  userId: idSchema,
  title: titleSchema,
  brand: titleSchema.or('null'),
  kind: type.enumerated(...CAMPAIGN_KINDS),
  /** Always the result of `deriveStatus`. */
  status: type.enumerated(...CAMPAIGN_STATUSES),
  /** The last step that the user confirmed; `status` returns to it after an undo. */
  manualStatus: "'selected' | 'visited' | 'drafting' | 'posted'",
  cancelledAt: timestampSchema.or('null'),
  visitAt: dateTimeSchema.or('null'),
  visitWindowStart: dateSchema.or('null'),
  visitWindowEnd: dateSchema.or('null'),
  receivedAt: dateSchema.or('null'),
  draftDeadline: dateSchema.or('null'),
  draftSubmittedAt: dateSchema.or('null'),
  publishAt: dateSchema.or('null'),
  reviewDeadline: dateSchema.or('null'),
  /** While set, `reviewDeadline` is computed from the visit or receipt date. */
  deadlineOffsetDays: type('number.integer >= 0')
    .atMost(MAX_DEADLINE_OFFSET_DAYS)
    .or('null'),
  siteName: nameSchema.or('null'),
  sourceUrl: webUrlSchema.or('null'),
  address: lineSchema.or('null'),
  contactPhone: nameSchema.or('null'),
  benefitValueKrw: amountSchema.or('null'),
  expenseKrw: amountSchema.or('null'),
  keywords: nameSchema.array().atMostLength(MAX_KEYWORD_COUNT),
  missions: missionSchema.array().atMostLength(MAX_MISSION_COUNT),
  notes: notesSchema.or('null'),
  sourceText: type('string').atMostLength(MAX_NOTICE_LENGTH).or('null'),
  createdBy: "'manual' | 'ai' | 'share'",
  reviewTargets: reviewTargetSchema
    .array()
    .atMostLength(MAX_STORED_CHILD_COUNT),
  payments: paymentSchema.array().atMostLength(MAX_STORED_CHILD_COUNT),
  removedChildren: removedChildSchema
    .array()
    .atMostLength(MAX_REMOVED_CHILD_COUNT),
  createdAt: timestampSchema,
  /** Covers the campaign's own fields; each child has its own `updatedAt`. */
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.or('null'),
});

export type Campaign = typeof campaignSchema.infer;
export type ReviewTarget = typeof reviewTargetSchema.infer;
export type Payment = typeof paymentSchema.infer;
export type RemovedChild = typeof removedChildSchema.infer;
export type CampaignChild = ReviewTarget | Payment;
export type CampaignKind = Campaign['kind'];
export type CampaignStatus = Campaign['status'];
export type ReviewPlatform = ReviewTarget['platform'];
export type PaymentType = Payment['type'];
