import {createBlankPayment, createBlankReviewTarget} from './blankRecords';
import type {Campaign} from './campaign';

/** Copies the terms of `original` into `blank`, without its dates or progress. */
export function duplicateCampaign(
  original: Campaign,
  blank: Campaign,
  generateId: () => string,
): Campaign {
  const campaignId = blank.id;
  return {
    ...blank,
    title: original.title,
    brand: original.brand,
    kind: original.kind,
    deadlineOffsetDays: original.deadlineOffsetDays,
    siteName: original.siteName,
    address: original.address,
    contactPhone: original.contactPhone,
    benefitValueKrw: original.benefitValueKrw,
    keywords: original.keywords,
    missions: original.missions.map(({text}) => ({text, done: false})),
    notes: original.notes,
    reviewTargets: original.reviewTargets.map(({platform, otherName}) => ({
      ...createBlankReviewTarget({id: generateId(), campaignId, platform}),
      otherName,
    })),
    payments: original.payments.map(({type, amountKrw, hasWithholding}) => ({
      ...createBlankPayment({id: generateId(), campaignId, type, amountKrw}),
      hasWithholding,
    })),
  };
}
