import type {Campaign, CampaignStatus, ReviewTarget} from './campaign';

/** How the reviewer gets the subject of the review. */
export type Fulfillment = 'visit' | 'delivery' | 'none';

export function getFulfillment(campaign: Campaign): Fulfillment {
  switch (campaign.kind) {
    case 'articlePublish':
      return 'none';
    case 'productSponsor':
      return 'delivery';
    case 'visitSponsor':
      return 'visit';
    case 'experience':
      return hasVisitDetails(campaign) ? 'visit' : 'delivery';
  }
}

function hasVisitDetails(campaign: Campaign): boolean {
  return (
    campaign.visitAt !== null ||
    campaign.visitWindowStart !== null ||
    campaign.visitWindowEnd !== null ||
    campaign.address !== null
  );
}

export function isTargetPosted(target: ReviewTarget): boolean {
  return target.postedUrl !== null;
}

export function deriveStatus(campaign: Campaign): CampaignStatus {
  const {manualStatus, reviewTargets, payments} = campaign;
  if (campaign.cancelledAt !== null) {
    return 'cancelled';
  }

  const isFullyPosted =
    reviewTargets.length > 0
      ? reviewTargets.every(isTargetPosted)
      : manualStatus === 'posted';
  if (isFullyPosted) {
    const isFullySettled =
      payments.length > 0 && payments.every(payment => payment.settled);
    return isFullySettled ? 'settled' : 'posted';
  }

  const hasStartedWriting =
    manualStatus === 'drafting' ||
    manualStatus === 'posted' ||
    reviewTargets.some(isTargetPosted);
  if (hasStartedWriting) {
    return 'drafting';
  }

  const isFulfilled =
    manualStatus === 'visited' || campaign.receivedAt !== null;
  if (isFulfilled && getFulfillment(campaign) !== 'none') {
    return 'visited';
  }
  return campaign.visitAt === null ? 'selected' : 'scheduled';
}

/** True for posted and settled campaigns. */
export function isFinished({status}: Campaign): boolean {
  return status === 'posted' || status === 'settled';
}

/** True unless the campaign is deleted or cancelled. */
export function isActive(campaign: Campaign): boolean {
  return campaign.deletedAt === null && campaign.status !== 'cancelled';
}

/** True while the campaign has work left. */
export function isOpen(campaign: Campaign): boolean {
  return !isFinished(campaign) && isActive(campaign);
}

export function needsVisitBooking(campaign: Campaign): boolean {
  return (
    campaign.status === 'selected' &&
    campaign.deletedAt === null &&
    getFulfillment(campaign) === 'visit'
  );
}
