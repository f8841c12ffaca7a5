import type {Campaign} from '../campaign';
import {getVisitDate} from '../campaignDates';
import type {LocalDate} from '../dates';
import {isActive} from '../status';

export interface BenefitTotals {
  benefitValueKrw: number;
  expenseKrw: number;
}

/** The date that assigns a campaign's goods and spending to a period. */
export function getActivityDate(campaign: Campaign): LocalDate | null {
  return (
    getVisitDate(campaign) ??
    campaign.receivedAt ??
    campaign.publishAt ??
    campaign.reviewDeadline ??
    campaign.reviewTargets.find(target => target.deadline !== null)?.deadline ??
    campaign.draftDeadline ??
    campaign.visitWindowEnd
  );
}

/** A cancelled campaign provides no goods, but its spending still counts. */
export function sumBenefits(campaigns: readonly Campaign[]): BenefitTotals {
  const totals = {benefitValueKrw: 0, expenseKrw: 0};
  for (const campaign of campaigns) {
    if (isActive(campaign)) {
      totals.benefitValueKrw += campaign.benefitValueKrw ?? 0;
    }
    if (campaign.deletedAt === null) {
      totals.expenseKrw += campaign.expenseKrw ?? 0;
    }
  }
  return totals;
}
