import type {
  Campaign,
  Payment,
  PaymentType,
  ReviewPlatform,
  ReviewTarget,
} from './campaign';
import type {Timestamp} from './dates';
import type {Profile} from './profile';
import type {WeddingItem} from './weddingItem';

interface RecordIdentity {
  id: string;
  userId: string;
  createdAt: Timestamp;
}

interface ChildIdentity {
  id: string;
  campaignId: string;
}

// The functions in revisions.ts replace this value when a record is saved.
const UNSAVED_UPDATED_AT = 0;

export const DEFAULT_SUMMARY_TIME = '08:00';

export function createBlankCampaign(identity: RecordIdentity): Campaign {
  return {
    ...identity,
    title: '',
    brand: null,
    kind: 'experience',
    status: 'selected',
    manualStatus: 'selected',
    cancelledAt: null,
    visitAt: null,
    visitWindowStart: null,
    visitWindowEnd: null,
    receivedAt: null,
    draftDeadline: null,
    draftSubmittedAt: null,
    publishAt: null,
    reviewDeadline: null,
    deadlineOffsetDays: null,
    siteName: null,
    sourceUrl: null,
    address: null,
    contactPhone: null,
    benefitValueKrw: null,
    expenseKrw: null,
    keywords: [],
    missions: [],
    notes: null,
    sourceText: null,
    createdBy: 'manual',
    reviewTargets: [],
    payments: [],
    removedChildren: [],
    updatedAt: UNSAVED_UPDATED_AT,
    deletedAt: null,
  };
}

export function createBlankReviewTarget(
  fields: ChildIdentity & {platform: ReviewPlatform},
): ReviewTarget {
  return {
    ...fields,
    otherName: null,
    deadline: null,
    postedUrl: null,
    postedAt: null,
    updatedAt: UNSAVED_UPDATED_AT,
  };
}

export function createBlankPayment(
  fields: ChildIdentity & {type: PaymentType; amountKrw: number},
): Payment {
  return {
    ...fields,
    hasWithholding: false,
    expectedAt: null,
    settled: false,
    settledAt: null,
    updatedAt: UNSAVED_UPDATED_AT,
  };
}

export function createBlankWeddingItem(identity: RecordIdentity): WeddingItem {
  return {
    ...identity,
    category: 'custom',
    title: '',
    done: false,
    dueAt: null,
    budgetKrw: null,
    actualCostKrw: null,
    campaignId: null,
    notes: null,
    updatedAt: UNSAVED_UPDATED_AT,
    deletedAt: null,
  };
}

export function createBlankProfile(
  fields: Pick<Profile, 'id' | 'createdAt' | 'language' | 'timezone'>,
): Profile {
  return {
    ...fields,
    displayName: '',
    alimtalkOptIn: false,
    alimtalkConsentedAt: null,
    summaryTime: DEFAULT_SUMMARY_TIME,
    reminderLeadDays: 1,
    weddingEnabled: false,
    weddingDate: null,
    updatedAt: UNSAVED_UPDATED_AT,
  };
}
