import {
  createBlankCampaign,
  createBlankPayment,
  createBlankProfile,
  createBlankReviewTarget,
  createBlankWeddingItem,
} from '../../lib/Domain/blankRecords';
import {deriveStatus} from '../../lib/Domain/status';

export const USER_ID = 'user-1';
/** A Wednesday. */
export const TODAY = '2027-05-12';
export const NOW = Date.parse('2027-05-12T07:00:00+09:00');

let idCount = 0;

export function generateId() {
  idCount += 1;
  return `id-${idCount}`;
}

/** `status` is derived from the other fields. */
export function buildCampaign(overrides = {}) {
  const campaign = {
    ...createBlankCampaign({id: generateId(), userId: USER_ID, createdAt: NOW}),
    title: '황토가마 장어',
    updatedAt: NOW,
    ...overrides,
  };
  const setCampaignId = child => ({...child, campaignId: campaign.id});
  return {
    ...campaign,
    status: deriveStatus(campaign),
    reviewTargets: campaign.reviewTargets.map(setCampaignId),
    payments: campaign.payments.map(setCampaignId),
  };
}

export function buildReviewTarget(overrides = {}) {
  return {
    ...createBlankReviewTarget({
      id: generateId(),
      campaignId: 'campaign-1',
      platform: 'blog',
    }),
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildPostedTarget(overrides = {}) {
  return buildReviewTarget({
    postedUrl: 'https://example.com/review',
    postedAt: NOW,
    ...overrides,
  });
}

export function buildPayment(overrides = {}) {
  return {
    ...createBlankPayment({
      id: generateId(),
      campaignId: 'campaign-1',
      type: 'articleFee',
      amountKrw: 50_000,
    }),
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildWeddingItem(overrides = {}) {
  return {
    ...createBlankWeddingItem({
      id: generateId(),
      userId: USER_ID,
      createdAt: NOW,
    }),
    category: 'venue',
    title: '예식장 투어',
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildProfile(overrides = {}) {
  return {
    ...createBlankProfile({
      id: USER_ID,
      createdAt: NOW,
      language: 'en',
      timezone: 'Asia/Seoul',
    }),
    displayName: 'Reviewer',
    updatedAt: NOW,
    ...overrides,
  };
}
